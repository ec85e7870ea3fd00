import { historyOf } from "../history";
import { resultIdForRow } from "../ids";
import type { Records, Result } from "../records";
import { descending, groupBy } from "../sorting";
import type { DecimalMark } from "../typed-numbers";
import {
  guessConcern,
  jumpConcern,
  nearestResult,
  readingConcerns,
  sameDayConcern,
  sameReading,
  type Concern,
} from "./concerns";
import { dateFor, dateKey, sharesDateDoubt, type ReviewSource } from "./dates";
import { addRow, editRow, editRows, type ReviewDraft } from "./draft";
import { createRowParser, type ParsedRow } from "./parse-rows";
import type { TypedRow } from "./typed-row";

export interface ReviewRow extends ParsedRow {
  id: string;
  dateKey: string;
  takenOn: string;
  /** The saved result to hold this one against. */
  nearest: Result | undefined;
  /** Where the same result already stands. */
  duplicate: "saved" | "listed" | null;
  include: boolean;
  concerns: Concern[];
}

export const hasFaults = (row: ParsedRow) => Object.keys(row.faults).length > 0;
export const openConcerns = (row: ReviewRow) => row.concerns.filter(({ settled }) => !settled);

/** Whether this row holds up the Save. */
export const needsCheck = (row: ReviewRow) => row.include && (hasFaults(row) || openConcerns(row).length > 0);

/** An added row in which nothing is typed yet. It is neither listed nor saved. */
export function isBlank({ read, typed }: ParsedRow) {
  return !read && [typed.name, typed.value, typed.unit, typed.refLow, typed.refHigh].every((text) => !text.trim());
}

/** Gives the function that holds a draft's rows against one profile's history, and against each other. */
export function createReviewer(history: Pick<Records, "biomarkers" | "results">, decimalMark: DecimalMark) {
  const parseRow = createRowParser(history.biomarkers, decimalMark);
  const resultsOf = groupBy(history.results, (result) => result.biomarkerId);
  const histories = new Map([...resultsOf].map(([id, results]) => [id, historyOf({ id }, results)]));

  return (source: ReviewSource, draft: ReviewDraft): ReviewRow[] => {
    const documentId = source.rows[0]?.documentId;
    const savedIds = new Set(history.results.filter((result) => result.documentId === documentId).map(({ id }) => id));
    const listedOn = new Map<string, ReviewRow[]>();

    function review(id: string, read: ParsedRow["read"]): ReviewRow {
      const edit = draft.edits[id];
      const parsed = parseRow(id, read, edit);
      const { measurement, typed, seriesKey } = parsed;
      const key = dateKey(read, source);
      const takenOn = typed.takenOn ?? dateFor(key, source, draft);
      const series = histories.get(seriesKey) ?? [];
      const nearest = nearestResult(series, takenOn);
      const saved = series.filter((result) => result.takenOn === takenOn);
      const listed = listedOn.get(`${seriesKey} ${takenOn}`) ?? [];

      let duplicate: ReviewRow["duplicate"] = null;
      if (!hasFaults(parsed) && listed.some((row) => sameReading(row.measurement, measurement))) duplicate = "listed";
      if (saved.some((result) => sameReading(result, measurement))) duplicate = "saved";
      // A reopened line that was saved with a correction no longer equals its result.
      if (savedIds.size > 0 && savedIds.has(resultIdForRow(id))) duplicate = "saved";

      const doubts = (read ? readingConcerns(read, typed, decimalMark) : []).filter(
        ({ field }) => !(field === "date" && read && sharesDateDoubt(read, source)),
      );
      const rivals = listed.filter((row) => row.include && !hasFaults(row)).map((row) => row.measurement);
      const comparisons =
        duplicate || parsed.faults.value
          ? []
          : [
              ...guessConcern(parsed),
              ...jumpConcern(measurement, nearest, decimalMark),
              ...sameDayConcern(measurement, saved, "already saved", decimalMark),
              ...sameDayConcern(measurement, rivals, "also listed here", decimalMark),
            ];
      const concerns = [...doubts, ...comparisons.map((concern) => ({ ...concern, settled: false }))].map((concern) =>
        edit?.confirmed?.includes(concern.key) ? { ...concern, settled: true } : concern,
      );

      const include = !isBlank(parsed) && (edit?.include ?? (!duplicate && (read?.include ?? true)));
      const row = { ...parsed, id, dateKey: key, takenOn, nearest, duplicate, include, concerns };
      listedOn.set(`${seriesKey} ${takenOn}`, [...listed, row]);
      return row;
    }

    return [...source.rows.map((read) => review(read.id, read)), ...draft.addedIds.map((id) => review(id, null))];
  };
}

/** Accepts the concerns that the user was shown on this row, and no later ones. */
export const confirmRow = (draft: ReviewDraft, row: ReviewRow) =>
  editRow(draft, row.id, { confirmed: row.concerns.map(({ key }) => key) });

/** Stores a row's form. A match that was changed holds for the same test on the report's other dates too. */
export function storeRow(draft: ReviewDraft, rows: ReviewRow[], row: ReviewRow, typed: TypedRow) {
  const { biomarkerId, asNew, name } = typed;
  const isRematch = name === row.typed.name && (biomarkerId !== row.typed.biomarkerId || asNew !== row.typed.asNew);
  const isSameTest = (other: ReviewRow) =>
    other.seriesKey === row.seriesKey && other.typed.name === name && other.takenOn !== row.takenOn;
  const followers = isRematch ? rows.filter(isSameTest) : [];
  return editRows(
    editRow(row.read ? draft : addRow(draft, row.id), row.id, typed),
    followers.map(({ id }) => [id, { biomarkerId, asNew }]),
  );
}

/** The rows that "all" means. Duplicates are left out, unless there is nothing else. */
export function includableRows(rows: ReviewRow[]) {
  const fresh = rows.filter((row) => !row.duplicate);
  return fresh.length > 0 ? fresh : rows;
}

export function includeAll(draft: ReviewDraft, rows: ReviewRow[], include: boolean) {
  return editRows(
    draft,
    (include ? includableRows(rows) : rows).map((row) => [row.id, { include }]),
  );
}

export interface RowGroup {
  /** Null for the rows to check first. */
  date: string | null;
  rows: ReviewRow[];
}

/** Doubtful rows, which keep their place once confirmed, then the others by date, newest first. */
export function groupRows(rows: ReviewRow[]): RowGroup[] {
  const isDoubtful = (row: ReviewRow) => hasFaults(row) || (row.concerns.length > 0 && (row.include || !row.duplicate));
  const plain = rows.filter((row) => !isDoubtful(row));
  const byDate = groupBy(plain, (row) => row.takenOn);
  const dated = [...byDate].sort(([a], [b]) => descending(a, b)).map(([date, rows]) => ({ date, rows }));
  return [{ date: null, rows: rows.filter(isDoubtful) }, ...dated].filter((group) => group.rows.length > 0);
}
