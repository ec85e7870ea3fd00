import { overlapOf } from "../layout/geometry";
import { isRange } from "../layout/kinds";
import { beside, has, is, mentions, textOf, type Cell, type Line, type Token } from "../layout/model";

export interface Patient {
  name?: string;
  sex?: "male" | "female";
  age?: number;
}

export function cellBelow(cell: Cell, lines: Line[], offset: 1 | -1 = 1): Cell | undefined {
  const at = lines.indexOf(cell.line);
  return [lines[at + offset], lines[at + 2 * offset], lines[at + 3 * offset]]
    .flatMap((line) =>
      line?.page === cell.line.page && Math.abs(line.level - cell.line.level) < 2.6 * cell.size ? line.cells : [],
    )
    .find((other) => overlapOf(other, cell) > 0);
}

/** What a label stands for: the rest of its cell, or the cell to its right, or the one below. */
function answersTo(label: Token, lines: Line[]): Token[][] {
  const { cell } = label;
  const rest = cell.tokens.slice(cell.tokens.indexOf(label) + 1);
  const right = cell.line.cells[cell.line.cells.indexOf(cell) + 1];
  return [rest, right?.tokens ?? [], cellBelow(cell, lines)?.tokens ?? []].filter((tokens) => tokens.length > 0);
}

function personIn(tokens: Token[]): string | undefined {
  const isLabel = (token: Token) => token.cell.text.slice(token.end).trimStart().startsWith(":");
  const end = tokens.findIndex(
    (token) => !is(token, "word", "unit") || token.bracketed || isLabel(token) || /\d/.test(token.text),
  );
  const words = (end < 0 ? tokens : tokens.slice(0, end)).filter((token, at) => at > 0 || !has(token, "honorific"));
  const isCaption =
    words.some((token) => token.text.length > 3 && has(token, "detail", "plainDate", "valueHeading", "patient")) ||
    has(words[0], "detail");
  return words.length > 0 && words.length <= 6 && !isCaption ? textOf(words).replace(/,$/, "") : undefined;
}

function nameIn(tokens: Token[], lines: Line[]): string | undefined {
  const labels = tokens.filter((token) => has(token, "patient") && !beside(token, -1));
  for (const label of labels) {
    const answers = answersTo(label, lines);
    const hasColon = label.cell.text.slice(label.end).trimStart().startsWith(":");
    const name = beside(label, 1) ? hasColon && personIn(answers[0]!) : answers.map(personIn).find(Boolean);
    if (name) return name;
  }
  const titled = tokens.find(
    (token) => has(token, "honorific") && (token.bracketed || (!beside(token, -1) && beside(token, 1))),
  );
  return titled && personIn(titled.cell.tokens);
}

function sexIn(tokens: Token[], lines: Line[]): Patient["sex"] {
  const answers = tokens.filter((token) => has(token, "sexLabel")).flatMap((label) => answersTo(label, lines).flat());
  const spelledOut = tokens.filter(
    (token) => (token.text.length > 3 || token.bracketed) && !token.cell.line.tokens.some(isRange),
  );
  const found = [...answers, ...spelledOut].find((token) => has(token, "male", "female"));
  return found && (mentions([found], "male") ? "male" : "female");
}

function ageIn(tokens: Token[], lines: Line[]): number | undefined {
  const answers = tokens
    .filter((token) => has(token, "ageLabel"))
    .flatMap((label) => answersTo(label, lines).map(([first]) => first!));
  const inYears = tokens.filter((token) => has(beside(token, 1), "years") && token.cell.tokens.length <= 6);
  const age = [...answers, ...inYears].map(({ text }) => /^(\d{1,3})(?:\p{L}*)$/u.exec(text)?.[1]).find(Boolean);
  return age === undefined ? undefined : Number(age);
}

/** Who the report is about. Sex and age serve only to choose between printed ranges. */
export function patientIn(lines: Line[]): Patient {
  const tokens = lines.filter(({ isHeader }) => !isHeader).flatMap((line) => line.tokens);
  return { name: nameIn(tokens, lines), sex: sexIn(tokens, lines), age: ageIn(tokens, lines) };
}
