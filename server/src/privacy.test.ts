import { expect, onTestFinished, test } from "vitest";
import { createLog } from "./log";
import { rowsToSave, sample } from "./testing/client";
import { fromSource, launch } from "./testing/processes";
import { embeddedStorage } from "./testing/storage";

const WATCHER = new URL("testing/watch-network.js", import.meta.url).href;

test("the core job, on a photo and a locked PDF, opens no connection and logs no health data", async () => {
  const { environment, remove } = await embeddedStorage();
  const server = launch(["--import", WATCHER, ...fromSource(), "serve"], { ...environment, LOG_LEVEL: "info" });
  onTestFinished(() => server.stop().then(remove));
  const api = await server.signIn("quentin@example.com");
  const { id: profileId } = await api.addProfile("Quentin Zephyr");
  const secrets = ["quentin", "Zephyr", "Thyroid trouble", "wrong-guess", api.token];

  const photo = await api.upload(profileId, [sample("photo-report.jpg")], { title: "Thyroid trouble" });
  const locked = await api.upload(profileId, [sample("locked-report.pdf")]);
  await api.send("POST", `/documents/${locked.id}/unlock`, { password: "wrong-guess" });
  await api.post(`/documents/${locked.id}/unlock`, { password: "sample" });
  for (const { id } of [photo, locked]) {
    const document = await api.read(id);
    expect(document.rows.length).toBeGreaterThan(10);
    await api.save(profileId, rowsToSave(document), id);
    await api.get(`/files/${document.fileKeys[0]}`);
    const names = document.rows.map(({ rawName }) => rawName).filter((name) => name.length > 4);
    secrets.push(...names, document.fileKeys[0], document.reportDate, document.patientName ?? id);
  }
  await api.get("/export");
  await api.send("GET", "/Zephyr?Zephyr");

  const { exitCode, output } = await server.stop();
  expect(exitCode).toBe(0);
  expect(output.match(/watching a process/g).length).toBeGreaterThan(2);
  expect(output).toContain('"route":"/api/results/save"');
  expect(output).not.toContain("network:");
  const logged = output.replace(/^Sign-in code for .*$/m, "");
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
}, 120_000);

test("the watcher does notice a connection", async () => {
  const script =
    'const s = net.createServer().listen(0, "127.0.0.1", () => fetch(`http://127.0.0.1:${s.address().port}`)).on("connection", () => process.exit())';
  const { output } = await launch(["--import", WATCHER, "-e", `const net = require("net"); ${script}`]).ended;
  expect(output).toContain("network: connect 127.0.0.1");
});

test("an error is logged without its message, which can quote a query's values", () => {
  let logged = "";
  const cause = Object.assign(new Error("Key (name)=(Ferritin) exists"), { code: "23505", detail: "Ferritin" });
  const err = Object.assign(new Error("Failed query\n    at Ferritin:18", { cause }), { params: ["Ferritin"] });
  createLog("warn", { write: (line) => (logged += line) }).error({ err }, "Failed");
  expect(logged).not.toContain("Ferritin");
  expect(logged).toMatch(/privacy\.test\.ts.*23505/);
});
