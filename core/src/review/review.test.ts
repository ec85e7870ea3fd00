import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { applyChanges, runCommand } from "../commands";
import { saveSchema } from "../schemas";
import {
  addRow,
  buildSave,
  chooseDate,
  confirmRow,
  createReviewer,
  dateQuestions,
  editRow,
  EMPTY_DRAFT,
  groupRows,
  includeAll,
  MAIN_DATE,
  needsCheck,
  redateRows,
  storeRow,
} from ".";

const PROFILE = crypto.randomUUID();
const NOTHING = { profiles: [], documents: [], biomarkers: [], results: [], reminders: [] };
const CONTEXT = { now: "2026-07-01T10:00:00.000Z", wasDeleted: () => false };
const MARCH = "2026-03-12";
const newId = () => crypto.randomUUID();
const run = (records, name, input, context = CONTEXT) =>
  applyChanges(records, runCommand(name, records, input, context));

function report(rows, facts = {}) {
  const documentId = newId();
  const reportDate = "reportDate" in facts ? facts.reportDate : MARCH;
  const usual = { documentId, page: 1, box: { x: 0, y: 0, width: 1, height: 0.1 }, value: null, valueText: null };
  const rest = { unit: "mg/dL", refLow: null, refHigh: null, specimen: "blood", doubts: [], include: true };
  return {
    documentId,
    reportDate,
    reportDateDoubt: null,
    eventDate: reportDate,
    isDatePreset: false,
    rows: rows.map((row) => ({ ...usual, ...rest, id: newId(), testDate: reportDate, ...row })),
    ...facts,
  };
}

const review = (source, draft = EMPTY_DRAFT, records = NOTHING, mark = ".") =>
  createReviewer(records, mark)(source, draft);

function saved(source, draft = EMPTY_DRAFT, before = NOTHING, context = CONTEXT) {
  const records = run(before, "createDocument", {
    id: source.documentId,
    profileId: PROFILE,
    eventDate: source.eventDate,
  });
  const document = records.documents.find(({ id }) => id === source.documentId);
  const target = { profileId: PROFILE, document, eventDate: draft.dates[MAIN_DATE] };
  const save = saveSchema.validateSync(buildSave(review(source, draft, records), target, newId));
  return run(records, "saveResults", save, context);
}

const glucose = (value, more = {}) => ({ rawName: "Glucose", value, ...more });
const edited = (source, edit, index = 0) => editRow(EMPTY_DRAFT, source.rows[index].id, edit);

describe("typing", () => {
  it.each([
    ["6,4", { value: 6.4, valueText: null }],
    [" 6.4 ", { value: 6.4, valueText: null }],
    ["<0,5", { value: null, valueText: "<0,5" }],
    ["−1.2", { value: -1.2, valueText: null }],
  ])("saves %j as it was meant", (value, expected) => {
    const source = report([glucose(90)]);
    expect(saved(source, edited(source, { value })).results).toMatchObject([{ ...expected, editedByUser: true }]);
  });

  it.each([
    [{ value: "" }, { value: "Enter a value." }],
    [{ value: "7,200" }, { value: "7,200 can be read two ways. Type 7200 or 7.200." }],
    [{ refLow: "abc" }, { refLow: "Type a number, such as 6.4." }],
    [{ refLow: "9", refHigh: "3" }, { refHigh: "The high bound is below the low one." }],
    [{ name: " " }, { name: "Enter the test's name." }],
  ])("holds up the Save for %j, and says why", (edit, faults) => {
    const source = report([glucose(90)]);
    const [row] = review(source, edited(source, edit));
    expect(row.faults).toEqual(faults);
    expect(needsCheck(row)).toBe(true);
    expect(needsCheck(review(source, edited(source, { ...edit, include: false }))[0])).toBe(false);
  });

  it("saves an untouched row exactly as it was read, with either decimal mark", () => {
    const number = fc
      .tuple(fc.integer({ min: -1e7, max: 1e7 }), fc.nat(5))
      .map(([digits, places]) => Number(`${digits}e-${places}`));
    const check = (value, mark) => {
      const rows = review(report([glucose(value, { refHigh: value })]), EMPTY_DRAFT, NOTHING, mark);
      expect(rows[0].faults).toEqual({});
      expect(buildSave(rows, { profileId: PROFILE }, newId).rows).toMatchObject([
        { value, refHigh: value, editedByUser: false },
      ]);
    };
    fc.assert(fc.property(number, fc.constantFrom(".", ","), check), { seed: 1, numRuns: 200 });
  });

  it("keeps a printed text that looks like a number", () => {
    const { results } = saved(report([{ rawName: "Protein", valueText: "+1", unit: null }]));
    expect(results).toMatchObject([{ value: null, valueText: "+1", editedByUser: false }]);
  });

  it("does not count a value typed back to what was read as an edit", () => {
    const source = report([glucose(5.8)]);
    expect(saved(source, edited(source, { value: "5,80" })).results[0].editedByUser).toBe(false);
  });

  it("saves an added row, and passes over one left empty", () => {
    const [typed, empty] = [newId(), newId()];
    const draft = editRow(addRow(addRow(EMPTY_DRAFT, typed), empty), typed, { name: "Ferritin", value: "18" });
    expect(saved(report([]), draft).results).toMatchObject([
      { value: 18, takenOn: MARCH, editedByUser: true, box: null },
    ]);
  });
});

describe("doubts", () => {
  const source = report([
    { rawName: "Sodium", value: 140 },
    glucose(1110, { doubts: [{ field: "value", reason: "Blurred." }] }),
  ]);

  it("come first, and keep their place once confirmed", () => {
    const confirmed = review(source, confirmRow(EMPTY_DRAFT, review(source)[1]));
    expect(review(source).map(needsCheck)).toEqual([false, true]);
    expect(confirmed.map(needsCheck)).toEqual([false, false]);
    expect(groupRows(confirmed).map(({ date, rows }) => [date, rows[0].typed.name])).toEqual([
      [null, "Glucose"],
      [MARCH, "Sodium"],
    ]);
  });

  it("are settled by editing the doubted field, and no other", () => {
    expect(needsCheck(review(source, edited(source, { value: "111" }, 1))[1])).toBe(false);
    expect(needsCheck(review(source, edited(source, { unit: "mg/L" }, 1))[1])).toBe(true);
  });
});

describe("against the history", () => {
  const history = saved(report([glucose(5.8), { rawName: "TSH", valueText: "<0.5", unit: "mIU/L" }]));
  const later = (rows) => report(rows, { reportDate: "2026-06-18" });

  it("leaves out duplicates, however the unit or the text is spelled", () => {
    const again = report([glucose(5.8, { unit: "mg/dl" }), { rawName: "TSH", valueText: "< 0,5", unit: "uIU/ml" }]);
    expect(review(again, EMPTY_DRAFT, history)).toMatchObject(Array(2).fill({ duplicate: "saved", include: false }));
    expect(saved(again, edited(again, { include: true }), history).results).toHaveLength(3);
  });

  it("does not bring duplicates back with all the rest", () => {
    const source = report([glucose(5.8), { rawName: "Sodium", value: 140 }]);
    const rows = review(source, EMPTY_DRAFT, history);
    const draft = includeAll(includeAll(EMPTY_DRAFT, rows, false), rows, true);
    expect(review(source, draft, history).map(({ include }) => include)).toEqual([false, true]);
  });

  it("warns of a corrected value for the same day, and drops neither", () => {
    const corrected = report([glucose(5.6)]);
    const [row] = review(corrected, EMPTY_DRAFT, history);
    expect(row).toMatchObject({
      include: true,
      concerns: [{ reason: expect.stringMatching(/^5.8 is already saved/) }],
    });
    expect(saved(corrected, confirmRow(EMPTY_DRAFT, row), history).results.map(({ value }) => value)).toEqual([
      5.8,
      null,
      5.6,
    ]);
  });

  it.each([
    [56, "mg/dL", ["About 10 times larger"]],
    [0.58, "mg/dL", ["About 10 times smaller"]],
    [12, "mg/dL", []],
    [58, "mg/L", []],
  ])("holds %d %s against the previous 5.8 mg/dL", (value, unit, reasons) => {
    const [row] = review(later([glucose(value, { unit })]), EMPTY_DRAFT, history);
    expect(row.nearest.value).toBe(5.8);
    expect(row.concerns.map(({ reason }) => reason.split(" than")[0])).toEqual(reasons);
  });

  it("asks again when a confirmed jump is edited into another", () => {
    const source = later([glucose(56)]);
    const confirmed = confirmRow(EMPTY_DRAFT, review(source, EMPTY_DRAFT, history)[0]);
    expect(needsCheck(review(source, editRow(confirmed, source.rows[0].id, { value: "560" }), history)[0])).toBe(true);
  });

  it("files a row under the biomarker that the user chose, or under a new one", () => {
    const source = later([
      { rawName: "Sugar level", value: 6 },
      { rawName: "Thyrotropin", value: 1, unit: "mIU/L" },
    ]);
    const chosen = history.biomarkers.find(({ name }) => name === "Glucose");
    const draft = editRow(edited(source, { biomarkerId: chosen.id }), source.rows[1].id, { asNew: true });
    const { biomarkers, results } = saved(source, draft, history);
    expect(biomarkers.map(({ name }) => name).sort()).toEqual(["Glucose", "TSH", "Thyrotropin"]);
    expect(results.find(({ value }) => value === 6).biomarkerId).toBe(chosen.id);
  });
});

describe("matches", () => {
  const neutrophils = (value, unit) => ({ rawName: "Neutrophils", value, unit });
  const history = saved(
    report([glucose(5.8), neutrophils(58, "%"), neutrophils(3.9, "10^9/L")], { reportDate: "2020-01-01" }),
  );
  const glucoseId = history.biomarkers.find(({ name }) => name === "Glucose").id;
  const filedUnder = (records, value) => records.results.find((result) => result.value === value).biomarkerId;

  it("shows where a name that fits two biomarkers will go, and asks", () => {
    const source = report([neutrophils(4.1, null)]);
    const [row] = review(source, EMPTY_DRAFT, history);
    expect(needsCheck(row)).toBe(true);
    expect(filedUnder(saved(source, EMPTY_DRAFT, history), 4.1)).toBe(row.biomarker.id);
  });

  it("carries a changed match to the test's other dates, and files every row as it was shown", () => {
    const sugar = (value, more) => ({ rawName: "Sugar level", value, ...more });
    const source = report([sugar(6), sugar(7, { testDate: "2025-01-02" }), sugar(8)]);
    const rows = review(source, EMPTY_DRAFT, history);
    const draft = storeRow(EMPTY_DRAFT, rows, rows[0], { ...rows[0].typed, biomarkerId: glucoseId });
    const after = saved(source, draft, history);
    expect(review(source, draft, history).map(({ biomarker }) => biomarker?.id)).toEqual([
      glucoseId,
      glucoseId,
      undefined,
    ]);
    expect([6, 7, 8].map((value) => filedUnder(after, value) === glucoseId)).toEqual([true, true, false]);
  });
});

describe("within one report", () => {
  it("finds a result listed twice, under either of its names", () => {
    const rows = review(report(["Hb", "Haemoglobin"].map((rawName) => ({ rawName, value: 14, unit: "g/dL" }))));
    expect(rows.map(({ duplicate, include }) => [duplicate, include])).toEqual([
      [null, true],
      ["listed", false],
    ]);
  });

  it("warns of two values for one test and day, but not across units or specimens", () => {
    const rows = [glucose(90), glucose(140), glucose(5, { unit: "mmol/L" }), glucose(20, { specimen: "urine" })];
    expect(review(report(rows)).map(needsCheck)).toEqual([false, true, false, false]);
  });

  it("makes one biomarker of a test on several dates", () => {
    const { biomarkers, results } = saved(report([glucose(90), glucose(95, { testDate: "2025-01-02" })]));
    expect([biomarkers.length, results.length]).toEqual([1, 2]);
  });
});

describe("reopened rows", () => {
  const source = report([glucose(5.8)]);
  const first = saved(source, edited(source, { value: "5.6" }));

  it("know a line that was saved with a correction", () => {
    expect(review(source, EMPTY_DRAFT, first)).toMatchObject([{ duplicate: "saved", include: false }]);
  });

  it("can be saved again after their result was deleted", () => {
    const { id } = first.results[0];
    const again = saved(source, EMPTY_DRAFT, run(first, "deleteResult", { id }), {
      ...CONTEXT,
      wasDeleted: (other) => other === id,
    });
    expect(again.results).toMatchObject([{ value: 5.8 }]);
  });
});

describe("dates", () => {
  const TODAY = "2026-07-01";
  const choicesOf = (source, draft = EMPTY_DRAFT) => dateQuestions(source, draft).map(({ choices }) => choices);

  it("asks nothing when the report and the document agree", () => {
    expect(choicesOf(report([glucose(90)]))).toEqual([]);
  });

  it.each([MARCH, TODAY])("gives the document and its results %s when the user chooses it", (date) => {
    const source = report([glucose(90), glucose(80, { testDate: "2025-01-02" })], { eventDate: TODAY });
    const draft = chooseDate(EMPTY_DRAFT, MAIN_DATE, date);
    const { documents, results } = saved(source, draft);
    expect([choicesOf(source), choicesOf(source, draft)]).toEqual([[[MARCH, TODAY]], []]);
    expect([documents[0].eventDate, ...results.map(({ takenOn }) => takenOn)]).toEqual([date, date, "2025-01-02"]);
  });

  it("asks about a report without a date, unless the user gave one", () => {
    const facts = { reportDate: null, eventDate: TODAY };
    expect(choicesOf(report([glucose(90)], { ...facts, isDatePreset: true }))).toEqual([[TODAY]]);
    expect(choicesOf(report([glucose(90)], facts))).toEqual([]);
  });

  it("asks once about each date that can be read two ways, and not row by row", () => {
    const doubts = [{ field: "date", reason: "Day and month may be swapped." }];
    const rows = [
      glucose(90, { doubts }),
      { rawName: "Sodium", value: 140, doubts },
      glucose(80, { doubts, testDate: "2020-02-03" }),
    ];
    const source = report(rows, { reportDate: "2021-07-04" });
    expect(choicesOf(source)).toEqual([
      ["2021-07-04", "2021-04-07"],
      ["2020-02-03", "2020-03-02"],
    ]);
    expect(review(source).some(needsCheck)).toBe(false);
  });

  it("carries a doubt on the order of day and month, and no other, to the earlier dates", () => {
    const rows = [glucose(90), glucose(80, { testDate: "2020-02-03" }), glucose(85, { testDate: "2020-05-05" })];
    const doubting = (reportDateDoubt) => choicesOf(report(rows, { reportDate: "2021-07-04", reportDateDoubt }));
    expect(doubting("Day or month may come first.").flat()).toEqual([
      "2021-07-04",
      "2021-04-07",
      "2020-02-03",
      "2020-03-02",
    ]);
    expect(doubting("The date has no label.")).toEqual([["2021-07-04"]]);
  });

  it("still doubts a row that has no date on a dated report", () => {
    const row = glucose(80, { testDate: null, doubts: [{ field: "date", reason: "An earlier result." }] });
    expect(review(report([row])).map(needsCheck)).toEqual([true]);
  });

  it("groups by date, newest first, and sets one date for all", () => {
    const source = report([
      glucose(80, { testDate: "2025-01-02" }),
      { rawName: "Sodium", value: 140 },
      { rawName: "Iron", value: 70 },
    ]);
    const draft = edited(source, { takenOn: "2025-06-01" }, 2);
    expect(groupRows(review(source, draft)).map(({ date }) => date)).toEqual([MARCH, "2025-06-01", "2025-01-02"]);
    expect(groupRows(review(source, redateRows(draft, review(source, draft), TODAY))).map(({ date }) => date)).toEqual([
      TODAY,
    ]);
  });
});
