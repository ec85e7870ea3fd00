import { best } from "../weighing";
import { overlapOf, type Rect } from "./geometry";
import { isRange } from "./kinds";
import { beside, is, lineOf, type Column, type Draft, type Line, type Role, type Token } from "./model";

/** How many of the nearest sure rows are asked about a column. */
const NEIGHBOURS = 6;
/** A row further away than this many lines belongs to another table. */
const FARTHEST_NEIGHBOUR = 14;
/** What a heading's word is worth when it is only the nearest, and not directly above. */
const NEAREST_HEADING = 0.5;

export type Votes = Partial<Record<Role, number>>;

/** What the header and the sure rows nearby say that a place on a line holds, each from 0 to 1 for every role. */
export interface ColumnEvidence {
  header: Votes;
  neighbours: Votes;
}

export type ColumnFinder = (place: Rect, line: Line) => ColumnEvidence;

const columnAt = (place: Rect, line: Line) => best(line.columns, (column) => overlapOf(column, place));

/** The heading above a token, or else the nearest. */
export const columnOf = (token: Token) => columnAt(token, token.cell.line);

export const roleAt = (token: Token) => headerRole(columnOf(token));

export const isPrevious = (token: Token) => roleAt(token) === "previous" && overlapOf(columnOf(token)!, token.cell) > 0;

/** A column headed by a date, or by a unit alone, holds values. */
export function headerRole(column: Column | undefined): Role | undefined {
  if (column?.date) return column.role === "previous" ? "previous" : "value";
  return column?.role ?? (column?.unit && column.tokens.length === 1 ? "value" : undefined);
}

function headerVotes(place: Rect, line: Line): Votes {
  const column = columnAt(place, line);
  const role = headerRole(column);
  return column && role ? { [role]: overlapOf(column, place) > 0 ? 1 : NEAREST_HEADING } : {};
}

function roleIn(draft: Draft, token: Token): Role | undefined {
  if (token === draft.value) return "value";
  if (isRange(token)) return "range";
  if (is(token, "unit")) return "unit";
  return is(token, "number") && roleAt(token) !== "value" ? "other" : undefined;
}

/** Columns are never fixed for a page: each line asks its own neighbours, so they may move from section to section. */
export function columnFinder(sureDrafts: Draft[]): ColumnFinder {
  const placesByLine = new Map<Line, { place: Rect; role: Role }[]>();
  for (const draft of sureDrafts) {
    const places = placesByLine.get(lineOf(draft)) ?? [];
    placesByLine.set(lineOf(draft), places);
    places.push(...draft.name.flat().map((place) => ({ place, role: "name" as const })));
    for (const place of draft.fields) {
      const role = roleIn(draft, place);
      // Where value and unit are set flush right together, a value without a unit stands under the units.
      if (role === "unit" && beside(place, -1) === draft.value) places.push({ place, role: "value" });
      if (role) places.push({ place, role });
    }
  }

  const neighboursByLine = new Map<Line, Line[]>();
  function neighboursOf(line: Line): Line[] {
    const distance = (other: Line) => Math.abs(other.index - line.index);
    const neighbours =
      neighboursByLine.get(line) ??
      [...placesByLine.keys()]
        .filter((other) => other !== line && other.columns === line.columns && distance(other) <= FARTHEST_NEIGHBOUR)
        .sort((a, b) => distance(a) - distance(b))
        .slice(0, NEIGHBOURS);
    neighboursByLine.set(line, neighbours);
    return neighbours;
  }

  return (place, line) => {
    const lines = neighboursOf(line);
    const neighbours: Votes = {};
    for (const other of lines) {
      const above = placesByLine.get(other)!.filter((held) => overlapOf(held.place, place) > -line.size / 4);
      for (const role of new Set(above.map((held) => held.role))) {
        neighbours[role] = (neighbours[role] ?? 0) + 1 / lines.length;
      }
    }
    return { header: headerVotes(place, line), neighbours };
  };
}

/** From 0 to 1: how strongly either source speaks for any of these roles. */
export function support({ header, neighbours }: ColumnEvidence, ...roles: Role[]): number {
  return roles.reduce((most, role) => Math.max(most, header[role] ?? 0, neighbours[role] ?? 0), 0);
}
