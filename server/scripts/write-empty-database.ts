// Writes the empty PostgreSQL cluster that a new data folder starts from. Run it after changing PGlite's version.
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { PGlite } from "@electric-sql/pglite";
import { EMPTY_DATABASE } from "../src/paths";

const dataDir = await mkdtemp(join(tmpdir(), "empty-database-"));
const client = await PGlite.create({ dataDir, startParams: [...PGlite.defaultStartParams, "-c", "wal_recycle=off"] });
// The templates are two thirds of its files, and serve only to make further databases.
for (const template of ["template0", "template1"]) {
  await client.exec(`alter database ${template} is_template false`);
  await client.exec(`drop database ${template}`);
}
// A fresh log segment compresses to nothing.
await client.exec("select pg_switch_wal()");
await client.close();

// Packed while it is shut down, so that it opens without crash recovery.
const stopped = await PGlite.create({ dataDir, noInitDb: true });
const tar = await (await stopped.dumpDataDir("none")).arrayBuffer();
await writeFile(EMPTY_DATABASE, brotliCompressSync(tar, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } }));
await rm(dataDir, { recursive: true });
