import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Settings that name a database and a file store, with the means to look into them and throw them away. */
export interface Storage {
  environment: Record<string, string>;
  storedKeys(): Promise<string[]>;
  remove(): Promise<void>;
}

export async function embeddedStorage(): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "lab-tracker-"));
  return {
    environment: { DATA_DIR },
    storedKeys: async () => (await readdir(join(DATA_DIR, "files"))).sort(),
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
}

/** A new database and bucket on the servers that scripts/test-postgres.ts started, and will throw away. */
export async function sharedStorage(): Promise<Storage> {
  const { TEST_POSTGRES_URL = "", TEST_S3_ENDPOINT = "", TEST_S3_KEY = "" } = process.env;
  const [{ default: pg }, { S3 }] = await Promise.all([import("pg"), import("@aws-sdk/client-s3")]);
  const name = `test${randomUUID().replaceAll("-", "")}`;

  const postgres = new pg.Client(TEST_POSTGRES_URL);
  await postgres.connect();
  await postgres.query(`create database ${name}`).finally(() => postgres.end());
  const credentials = { accessKeyId: TEST_S3_KEY, secretAccessKey: TEST_S3_KEY };
  const s3 = new S3({ endpoint: TEST_S3_ENDPOINT, region: "us-east-1", credentials, forcePathStyle: true });
  await s3.createBucket({ Bucket: name });

  return {
    environment: {
      DATABASE_URL: new URL(name, TEST_POSTGRES_URL).href,
      S3_BUCKET: name,
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_ACCESS_KEY_ID: TEST_S3_KEY,
      S3_SECRET_ACCESS_KEY: TEST_S3_KEY,
    },
    storedKeys: async () => ((await s3.listObjectsV2({ Bucket: name })).Contents ?? []).map(({ Key }) => Key!).sort(),
    remove: async () => s3.destroy(),
  };
}

export const testStorage = () => (process.env.TEST_POSTGRES_URL ? sharedStorage() : embeddedStorage());
