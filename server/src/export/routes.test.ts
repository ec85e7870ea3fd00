import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { unavailable } from "../errors";
import { sample, typedRow } from "../testing/client";
import { testServer } from "../testing/test-server";

const server = await testServer();
const exported = async (api) => unzipSync(await api.get("/export"));

test("the export holds every profile's originals, under names that stay inside it", async () => {
  const { api, profileId } = await server.newAccount();
  const other = await api.addProfile("../CON");
  const [earlier, prescription] = [sample("earlier-report.pdf"), sample("prescription.pdf")];
  await api.upload(profileId, [earlier], { title: "../../x" });
  await api.upload(profileId, [prescription], { title: "X" });
  const locked = await api.upload(other.id, [sample("locked-report.pdf")], { title: "Schilddrüse" });
  await api.post(`/documents/${locked.id}/unlock`, { password: "sample" });
  await api.read(locked.id);

  const files = await exported(api);
  expect(Object.keys(files).sort()).toEqual([
    "originals/Ada/2026-03-12 X (2).pdf",
    "originals/Ada/2026-03-12 x.pdf",
    "originals/CON_/2026-03-12 Schilddrüse (unlocked).pdf",
    "originals/CON_/2026-03-12 Schilddrüse.pdf",
    "records.json",
    "results.csv",
  ]);
  expect(Buffer.from(files["originals/Ada/2026-03-12 x.pdf"])).toEqual(earlier);
  const records = JSON.parse(strFromU8(files["records.json"]));
  expect(records).toMatchObject({
    formatVersion: 1,
    profiles: await api.get("/profiles"),
    account: await api.get("/account"),
  });
  expect([records.documents.length, records.extractedRows.length, records.originals.length]).toEqual([3, 16, 4]);
});

test("the CSV keeps numbers as numbers, and text as text", async () => {
  const { api, profileId } = await server.newAccount();
  const { id } = await api.addDocument(profileId, { title: "=SUM(A1)" });
  const on = (takenOn, more) => ({ takenOn, unit: "", ...more });
  const rows = [
    typedRow("Xa", -3.2, on("2025-03-01", { refLow: -3, refHigh: 3, unit: "µmol/L" })),
    typedRow("Xb", 1e-7, on("2025-03-02")),
    typedRow("@Xc", null, on("2025-03-03", { valueText: "2-4" })),
    typedRow('Xd, "free";=1', null, on("2025-03-04", { valueText: "+++" })),
  ];
  await api.save(profileId, rows.toReversed(), id);
  expect(
    Buffer.from((await exported(api))["results.csv"])
      .toString()
      .split("\r\n"),
  ).toEqual([
    "\uFEFFProfile,Date,Test,Value,Text value,Unit,Reference low,Reference high,Status,Specimen,LOINC,Document,Edited by user",
    "Ada,2025-03-01,Xa,-3.2,,µmol/L,-3,3,low,blood,,'=SUM(A1),yes",
    "Ada,2025-03-02,Xb,0.0000001,,,,,unknown,blood,,'=SUM(A1),yes",
    "Ada,2025-03-03,'@Xc,,'2-4,,,,unknown,blood,,'=SUM(A1),yes",
    `Ada,2025-03-04,"Xd, ""free"";'=1",,'+++,,,,unknown,blood,,'=SUM(A1),yes`,
    "",
  ]);
});

test("a store that is down gives an error, and one that fails midway never passes for a whole export", async () => {
  const { api, profileId } = await server.newAccount();
  await api.pictured((await api.upload(profileId)).id);
  await api.waitFor((await api.upload(profileId)).id, ({ pages }) => pages.length);
  const { store } = server.running().services;
  const { open } = store;
  const failing = vi.spyOn(store, "open").mockRejectedValue(unavailable("file store", undefined));
  expect((await api.send("GET", "/export")).status).toBe(503);
  failing.mockImplementationOnce(open).mockImplementationOnce(open);
  await expect(api.get("/export")).rejects.toThrow();
  failing.mockRestore();
});
