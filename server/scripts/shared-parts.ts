import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chmodSync, chownSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import pg from "pg";
import { openPostgres } from "../src/db/postgres";
import { until } from "../src/testing/client";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";
const LOOPBACK = "127.0.0.1";

async function freePorts(count: number) {
  const holders = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(holders.map((holder) => once(holder, "listening")));
  const ports = holders.map((holder) => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map((holder) => once(holder.close(), "close")));
  return ports;
}

const succeeds = (attempt: () => Promise<unknown>) =>
  until(() => attempt().then(Boolean, () => false), { everyMs: 200 });

type Start = (command: string, args: string[], options?: SpawnOptions) => Promise<unknown>;

async function startPostgres(folder: string, start: Start) {
  if (!existsSync(DEBIAN_POSTGRES)) throw new Error("Install PostgreSQL first: apt-get install postgresql");
  const bin = join(DEBIAN_POSTGRES, readdirSync(DEBIAN_POSTGRES).sort().at(-1)!, "bin");
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync("id", [flag, "postgres"]));
  const user = process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);

  const [port] = await freePorts(1);
  const options = { ...user, cwd: folder };
  execFileSync(
    join(bin, "initdb"),
    ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync"],
    options,
  );
  // A zone with odd offsets shows whether any date depends on it.
  await start(
    join(bin, "postgres"),
    ["-D", folder, "-h", LOOPBACK, "-p", `${port}`, "-k", "", "-c", "timezone=Pacific/Chatham"],
    options,
  );

  // The server's user is no superuser, who would pass through row-level security.
  await succeeds(async () => {
    const client = new pg.Client(`postgres://postgres@${LOOPBACK}:${port}/postgres`);
    await client.connect();
    await client.query("create role labs login createdb createrole");
    return client.query("create database labs owner labs").finally(() => client.end());
  });
  const url = `postgres://labs@${LOOPBACK}:${port}/labs`;
  // The first migration makes a role for the whole cluster, which the tests' databases would otherwise race to do.
  const first = openPostgres(url);
  await first.migrate(async () => {}).finally(first.close);
  return { TEST_POSTGRES_URL: url };
}

async function startSeaweed(folder: string, start: Start) {
  const key = randomUUID();
  const identity = { name: "labs", credentials: [{ accessKey: key, secretKey: key }], actions: ["Admin"] };
  writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));
  const listeners = ["s3", "master", "volume", "filer"].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(listeners.length);
  const flags = {
    ...Object.fromEntries(listeners.map((listener, index) => [listener, ports[index]])),
    dir: folder,
    ip: LOOPBACK,
    "ip.bind": LOOPBACK,
    "master.telemetry": false,
    "master.electionTimeout": "1s",
    "master.volumeSizeLimitMB": 512,
    "volume.max": 1000,
    "filer.localSocket": join(folder, "filer.sock"),
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.localSocket": join(folder, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  await start(process.env.WEED_BIN ?? "weed", ["server", ...args], { cwd: folder, killSignal: "SIGKILL" });

  const endpoint = `http://${LOOPBACK}:${ports[0]}`;
  const credentials = { accessKeyId: key, secretAccessKey: key };
  const s3 = new S3({ endpoint, region: "us-east-1", credentials, forcePathStyle: true });
  await succeeds(() => s3.createBucket({ Bucket: "ready" }));
  await succeeds(() => s3.putObject({ Bucket: "ready", Key: "ready", Body: "x".repeat(10_000) }));
  s3.destroy();
  return { TEST_S3_ENDPOINT: endpoint, TEST_S3_KEY: key };
}

/** Runs `work` with PostgreSQL and SeaweedFS on loopback, named in the environment, and then removes them. */
export async function withSharedParts<Outcome>(work: () => Promise<Outcome>) {
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";
  const root = mkdtempSync(join(tmpdir(), "lab-tracker-parts-"));
  chmodSync(root, 0o711);
  const folder = (name: string) => mkdirSync(join(root, name), { recursive: true, mode: 0o700 })!;
  const stops: (() => Promise<unknown>)[] = [];

  const start: Start = async (command, args, options) => {
    const child: ChildProcess = spawn(command, args, { ...options, stdio: "ignore" });
    await once(child, "spawn").catch(() =>
      Promise.reject(new Error(`${command} is not installed. See docs/deployment.md.`)),
    );
    const ended = once(child, "exit");
    stops.push(() => (child.kill(options?.killSignal ?? "SIGQUIT"), ended));
  };

  try {
    const started = await Promise.allSettled([
      startSeaweed(folder("seaweed"), start),
      startPostgres(folder("postgres"), start),
    ]);
    for (const part of started) {
      if (part.status === "rejected") throw part.reason;
      Object.assign(process.env, part.value);
    }
    return await work();
  } finally {
    await Promise.all(stops.map((stop) => stop()));
    rmSync(root, { recursive: true, force: true });
  }
}
