import { existsSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { hasDatabase } from "../db/embedded";
import { SAMPLES_DIR, VERSION } from "../paths";
import { startServer } from "../server";
import { readSettings } from "../settings";
import { Client, rowsToSave } from "../testing/client";
import { fromSource, launch } from "../testing/processes";
import { embeddedStorage } from "../testing/storage";
import { testServer } from "../testing/test-server";
import { backup, plan, restore } from "./operator-commands";

const server = await testServer({ storage: await embeddedStorage() });
const scratch = await embeddedStorage();
const inScratch = (name) => join(scratch.environment.DATA_DIR, name);
const run = (args, environment?, cwd?) => launch([...fromSource(), ...args], environment, cwd).ended;

afterAll(scratch.remove);
afterEach(() => vi.unstubAllEnvs());
vi.spyOn(console, "log").mockImplementation(() => {});

test.concurrent.each([
  [["--version"], 0, VERSION],
  [["--help"], 0, /serve[^]*demo[^]*read[^]*worker[^]*plan[^]*backup[^]*restore/],
  [["backup", "--help"], 0, "Usage: lab-tracker backup FILE"],
  [["plan", "ada@example.com"], 2, "Usage: lab-tracker plan EMAIL"],
  [["sevre"], 2, 'no command "sevre"'],
  [["read", join(SAMPLES_DIR, "earlier-report.pdf")], 0, /Glucose +90/],
])("lab-tracker %j ends with %i", async (args, exitCode, text) => {
  expect(await run(args)).toEqual({ exitCode, output: expect.stringMatching(text) });
});

test("a second server on the same folder, named in a .env file, refuses to start", async () => {
  writeFileSync(inScratch(".env"), `DATA_DIR=${server.environment.DATA_DIR}`);
  const second = await run(["serve"], {}, scratch.environment.DATA_DIR);
  expect(second).toEqual({ exitCode: 1, output: expect.stringMatching(/^Another server is using .*\n$/) });
});

describe("while the server runs", async () => {
  const { api, profileId, email } = await server.newAccount();

  test("plan reaches it through a socket that only its user can open", async () => {
    vi.stubEnv("DATA_DIR", server.environment.DATA_DIR);
    await plan(email.toUpperCase(), "Premium");
    expect((await api.get("/account")).subscription.plan).toBe("premium");
    await expect(plan("nobody@example.com", "premium")).rejects.toThrow("No account has");
    expect(statSync(join(server.environment.DATA_DIR, "control")).mode & 0o777).toBe(0o700);
  });

  test("a backup restores to the same records and files, and a damaged one to nothing", async () => {
    const { id } = await api.upload(profileId);
    await api.save(profileId, rowsToSave(await api.read(id)), id);
    const { fileKeys, pages } = await api.pictured(id);
    const paths = [
      "/account",
      "/results",
      "/biomarkers",
      `/documents/${id}`,
      `/files/${fileKeys[0]}`,
      `/files/${pages[0].key}`,
    ];
    const contents = (client) => Promise.all(paths.map(client.get));
    const before = await contents(api);

    const [file, damaged, DATA_DIR] = [inScratch("backup.zip"), inScratch("damaged.zip"), inScratch("restored")];
    vi.stubEnv("DATA_DIR", server.environment.DATA_DIR);
    await backup(file);
    await expect(backup(file)).rejects.toThrow("exists");
    await expect(restore(file)).rejects.toThrow("already holds a database");
    await api.delete("/account");
    expect(await server.storedKeys()).toEqual([]);

    vi.stubEnv("DATA_DIR", DATA_DIR);
    const bytes = readFileSync(file);
    bytes[bytes.lastIndexOf("%PDF") + 100] ^= 1;
    writeFileSync(damaged, bytes);
    await expect(restore(damaged)).rejects.toThrow("damaged");
    expect(hasDatabase(DATA_DIR)).toBe(false);

    await restore(file);
    await backup(inScratch("while-stopped.zip"));
    expect(existsSync(inScratch("while-stopped.zip"))).toBe(true);
    const restored = await startServer(readSettings({ DATA_DIR, PORT: "0" }));
    onTestFinished(restored.close);
    expect(await contents(new Client(restored.url, api.token))).toEqual(before);
  });
});
