import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { testServer } from "../testing/test-server";

const SCRIPT = `/_expo/static/js/web/entry-${"0a".repeat(16)}.js`;
const WEB_DIR = mkdtempSync(join(tmpdir(), "lab-tracker-web-"));
for (const [path, text] of Object.entries({ "/index.html": "<p>App", [SCRIPT]: "run();".repeat(1000) })) {
  mkdirSync(dirname(WEB_DIR + path), { recursive: true });
  writeFileSync(WEB_DIR + path, text);
}
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const server = await testServer({ environment: { WEB_DIR } });
const get = (path, headers) => fetch(server.running().url + path, { headers });

test.each(["/", "/review/7?page=1.5"])("%s is the app's page, under a strict policy", async (path) => {
  const page = await get(path);
  expect([page.status, await page.text(), page.headers.get("cache-control")]).toEqual([200, "<p>App", "no-cache"]);
  expect(page.headers.get("content-security-policy")).toMatch(/^default-src 'self';(?!.*(script-src|upgrade|http))/);
  expect(page.headers.get("referrer-policy")).toBe("no-referrer");
});

test("a script is compressed, and cached for good", async () => {
  const script = await get(SCRIPT, { "accept-encoding": "gzip" });
  expect([script.headers.get("content-encoding"), (await script.text()).length]).toEqual(["gzip", 6000]);
  expect(script.headers.get("cache-control")).toContain("immutable");
});

test.each(["/assets/gone", "/gone.js", "/api/gone", "/api"])("%s is missing, not the page", async (path) => {
  const answer = await get(path);
  expect([answer.status, (await answer.json()).code]).toEqual([404, "not_found"]);
});

test("it says whether it runs and is ready, and offers no samples outside the demo", async () => {
  const { api } = await server.newAccount();
  expect([(await get("/api/health")).status, (await get("/api/ready")).status]).toEqual([200, 200]);
  expect((await api.send("GET", "/samples")).status).toBe(404);
});

test("other origins are let in only by name, and requests are limited even without a session", async () => {
  const allowedFor = async (origin) =>
    (await get("/api/health", { origin })).headers.get("access-control-allow-origin");
  expect(await allowedFor("http://localhost:8081")).toBeNull();
  await server.restart({ CORS_ORIGINS: "http://localhost:8081", REQUESTS_PER_MINUTE: "3" });
  expect([await allowedFor("http://localhost:8081"), await allowedFor("http://localhost:1")]).toEqual([
    "http://localhost:8081",
    null,
  ]);
  expect((await get("/api/profiles")).status).toBe(401);
  const limited = await get("/api/profiles");
  expect([limited.status, (await limited.json()).code]).toEqual([429, "too_many_requests"]);
});
