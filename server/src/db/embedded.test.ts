import fs from "node:fs";
import { statfs } from "node:fs/promises";
import { join } from "node:path";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { formOf, sample } from "../testing/client";
import { embeddedStorage } from "../testing/storage";
import { testServer } from "../testing/test-server";
import { openEmbedded } from "./embedded";

vi.mock("node:fs/promises", async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const server = await testServer({ storage: await embeddedStorage() });
const { DATA_DIR } = server.environment;
const rename = (api, id, name) => api.send("PATCH", `/profiles/${id}`, { name });

afterEach(() => {
  vi.restoreAllMocks();
  statfs.mockReset();
});

test("every commit is synced to disk before it is acknowledged", async () => {
  const { api, profileId } = await server.newAccount();
  const fsync = vi.spyOn(fs, "fsyncSync");
  for (let commit = 1; commit <= 20; commit++) {
    fsync.mockClear();
    await rename(api, profileId, `Name ${commit}`);
    expect(fsync).toHaveBeenCalled();
  }
});

test("a folder that is in use is refused", async () => {
  await expect(openEmbedded(DATA_DIR)).rejects.toThrow("Another server is using");
});

test("maintenance keeps rewritten rows from piling up", async () => {
  await server.sql("create table churn as select repeat('x', 1000) as text from generate_series(1, 500)");
  const sizes = [];
  for (let round = 0; round < 6; round++) {
    await server.sql("update churn set text = text");
    await server.running().services.database.embedded.maintain();
    sizes.push((await server.sql("select pg_relation_size('churn')::int as size"))[0].size);
  }
  expect(Math.max(...sizes)).toBeLessThan(sizes[0] * 1.2);
});

describe("a full disk", () => {
  test("refuses new data with a clear error, still lets records be read and deleted, and recovers", async () => {
    const { api, profileId } = await server.newAccount();
    const [kept, doomed] = [await api.addDocument(profileId), await api.addDocument(profileId)];
    statfs.mockResolvedValue({ bavail: 10, bsize: 4096 });
    const upload = await api.send("POST", `/documents/${kept.id}/files`, formOf(sample("prescription.pdf")));
    expect(upload).toMatchObject({ status: 507, body: { code: "disk_full" } });
    expect([(await rename(api, profileId, "Bo")).status, (await api.send("GET", "/ready")).status]).toEqual([507, 507]);
    await api.delete(`/documents/${doomed.id}`);
    expect(await api.get("/documents")).toHaveLength(1);
    statfs.mockReset();
    expect((await rename(api, profileId, "Bo")).status).toBe(200);
  });

  test("that stops the database's log loses nothing acknowledged, and the database starts again by itself", async () => {
    const { api, profileId } = await server.newAccount();
    await rename(api, profileId, "Kept");
    const write = vi.spyOn(fs, "writeSync").mockImplementation(() => {
      throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
    });
    expect([503, 507]).toContain((await rename(api, profileId, "Refused")).status);
    write.mockRestore();
    await expect.poll(() => api.get("/profiles"), { timeout: 30_000 }).toMatchObject([{ name: "Kept" }]);
    expect((await rename(api, profileId, "Again")).status).toBe(200);
    await server.restart();
    expect(await api.get("/profiles")).toMatchObject([{ name: "Again" }]);
  });
});

test("a database that a crash left half made is made again, and a newer release's is refused", async () => {
  const { environment, remove } = await embeddedStorage();
  fs.mkdirSync(join(environment.DATA_DIR, "database"));
  for (const file of ["database/PG_VERSION", "database-unfinished"])
    fs.writeFileSync(join(environment.DATA_DIR, file), "");
  const database = await openEmbedded(environment.DATA_DIR);
  onTestFinished(() => database.close().then(remove));
  await database.migrate(async () => {});
  await database.use(({ executeSql }) =>
    executeSql("insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 9e15)"),
  );
  await expect(database.migrate(async () => {})).rejects.toThrow("newer release");
});
