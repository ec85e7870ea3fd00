import fc from "fast-check";
import { expect, test } from "vitest";
import { nextDueAt } from "./repeats";

function series(anchorAt, timeZone, repeat, count, repeatMonths = null) {
  let dueAt = anchorAt;
  return Array.from({ length: count }, () => (dueAt = nextDueAt({ dueAt, anchorAt, timeZone, repeat, repeatMonths })));
}

const local = (timeZone) => (moment) => new Date(moment).toLocaleString("sv", { timeZone }).slice(0, 16);

test("weekly keeps the clock time over a change to summer time", () => {
  expect(series("2027-03-22T07:00:00Z", "Europe/Berlin", "weekly", 1).map(local("Europe/Berlin"))).toEqual([
    "2027-03-29 08:00",
  ]);
});

test("a skipped hour shifts only its own occurrence", () => {
  expect(series("2027-03-21T01:30:00Z", "Europe/Berlin", "weekly", 2).map(local("Europe/Berlin"))).toEqual([
    "2027-03-28 03:30",
    "2027-04-04 02:30",
  ]);
});

test("monthly from 31 January returns to the 31st", () => {
  const zone = "Pacific/Auckland";
  expect(series("2027-01-30T19:00:00Z", zone, "monthly", 3).map(local(zone))).toEqual([
    "2027-02-28 08:00",
    "2027-03-31 08:00",
    "2027-04-30 08:00",
  ]);
});

test("every N months steps by N, and no repeat has no successor", () => {
  expect(series("2027-11-30T09:00:00Z", "UTC", "months_n", 2, 3)).toEqual([
    "2028-02-29T09:00:00.000Z",
    "2028-05-30T09:00:00.000Z",
  ]);
  expect(series("2027-11-30T09:00:00Z", "UTC", "none", 1)).toEqual([null]);
});

test("occurrences always move forward", () => {
  const anchors = fc.date({ min: new Date("2020-01-01"), max: new Date("2035-01-01"), noInvalidDate: true });
  const zones = fc.constantFrom("America/Los_Angeles", "America/Santiago", "Asia/Kolkata", "Australia/Lord_Howe");
  fc.assert(
    fc.property(anchors, zones, fc.constantFrom("weekly", "monthly"), (anchor, zone, repeat) => {
      const moments = [anchor.toISOString(), ...series(anchor.toISOString(), zone, repeat, 14)];
      expect([...new Set(moments)].sort()).toEqual(moments);
    }),
    { seed: 1, numRuns: 40 },
  );
});
