import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, test } from "vitest";
import { PACKAGE_DIR } from "./paths";
import { readSettings, SETTING_NAMES } from "./settings";

test("the defaults keep everything on this machine", () => {
  expect(readSettings({ PORT: "", SMTP_URL: " " })).toMatchObject({
    host: "127.0.0.1",
    port: 4310,
    dataDir: resolve("data"),
    databaseUrl: undefined,
    smtpUrl: undefined,
    s3: undefined,
    trustedProxies: [],
    corsOrigins: [],
    reader: "real",
  });
});

test("case and stray spaces do not matter", () => {
  const settings = readSettings({ ALLOWED_EMAILS: " Ada@Example.com, bo@example.com ", DEFAULT_PLAN: "Premium " });
  expect(settings).toMatchObject({ allowedEmails: ["ada@example.com", "bo@example.com"], defaultPlan: "premium" });
});

test.each([
  [{ PORT: "http" }, "PORT must be a whole number"],
  [{ PORT: "70000", DEFAULT_PLAN: "gold" }, /PORT.*\nDEFAULT_PLAN|DEFAULT_PLAN.*\nPORT/],
  [{ ALLOWED_EMAILS: "ada@example.com, bo" }, "ALLOWED_EMAILS must list e-mail addresses"],
  [{ ALLOWED_EMAILS: " , " }, "ALLOWED_EMAILS"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES"],
  [{ S3_BUCKET: "labs" }, "S3_ENDPOINT is needed with S3_BUCKET"],
  [{ S3_ENDPOINT: "http://127.0.0.1:1" }, "S3_BUCKET is needed"],
  [{ READER: "fixed" }, "only the demo"],
  [{ RUN_JOBS: "false" }, "needs DATABASE_URL"],
])("%j is refused by name", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test("a refused URL is not repeated, since it may hold a password", () => {
  expect(() => readSettings({ DATABASE_URL: "mysql://me:secret@db" })).toThrow(/^DATABASE_URL must be(?!.*secret)/);
});

test("the demo stays on loopback and away from real records", () => {
  const real = { HOST: "0.0.0.0", DATA_DIR: "/srv/labs", DATABASE_URL: "postgres://db/labs", SMTP_URL: "smtp://mail" };
  expect(readSettings(real, { demo: true })).toMatchObject({
    host: "127.0.0.1",
    dataDir: resolve("demo-data"),
    databaseUrl: undefined,
    smtpUrl: undefined,
  });
  expect(() => readSettings({ DEMO_DIR: "./data/" }, { demo: true })).toThrow("must differ");
});

test.each([".env.example", "docs/deployment.md"])("%s names every setting", (file) => {
  const text = readFileSync(join(PACKAGE_DIR, file), "utf8");
  expect(SETTING_NAMES.filter((name) => !text.includes(name))).toEqual([]);
});
