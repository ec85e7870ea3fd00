import { cellsAround } from "../layout/adjacent-cells";
import { endsInColon, isRange } from "../layout/kinds";
import { beside, has, is, mentions, textOf, type Line, type Token } from "../layout/model";

export interface Patient {
  name?: string;
  sex?: "male" | "female";
  age?: number;
}

const LONGEST_NAME = 6;

/** What a label stands for: the rest of its cell, or the cell to its right, or the one below. */
function answersTo(label: Token, lines: Line[]): Token[][] {
  const { cell } = label;
  const rest = cell.tokens.slice(cell.tokens.indexOf(label) + 1);
  const { right, below } = cellsAround(cell, lines);
  return [rest, right?.tokens ?? [], below?.tokens ?? []].filter((tokens) => tokens.length > 0);
}

function personIn(tokens: Token[]): string | undefined {
  const end = tokens.findIndex(
    (token) => !is(token, "word", "unit") || token.bracketed || endsInColon(token) || /\d/.test(token.text),
  );
  const words = (end < 0 ? tokens : tokens.slice(0, end)).filter((token, at) => at > 0 || !has(token, "honorific"));
  const isCaption =
    words.some((token) => token.text.length > 3 && has(token, "detail", "plainDate", "valueHeading", "patient")) ||
    has(words[0], "detail");
  const name = textOf(words).replace(/,$/, "");
  return name.length > 2 && words.length <= LONGEST_NAME && !isCaption ? name : undefined;
}

function nameIn(tokens: Token[], lines: Line[]): string | undefined {
  const labels = tokens.filter((token) => has(token, "patient") && !is(beside(token, -1), "word"));
  for (const label of labels) {
    const answers = answersTo(label, lines);

    const name = beside(label, 1) ? endsInColon(label) && personIn(answers[0]!) : answers.map(personIn).find(Boolean);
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
