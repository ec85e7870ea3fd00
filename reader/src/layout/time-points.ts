import { familiarity } from "../fields/names";
import { has, is, lineOf, textOf, type Draft, type Token } from "./model";
import { isNaming, nameOf } from "./naming";

const LONGEST_HEADING = 3;
/** How many lines may stand between a heading and its first row, such as a method and a header. */
const HEADING_REACH = 4;

const namesTime = (draft: Draft) =>
  familiarity(nameOf(draft)) === 0 &&
  (draft.name.flat().some((token) => has(token, "timePoint") || is(token, "ratio")) ||
    /^\+?\d+ ?['’′]$|^T\d+$/.test(nameOf(draft)));

/** Rows named only by a time, as in a tolerance test, take the test's name from the heading above them. */
export function nameTimePoints(drafts: Draft[], fragments: Token[][]) {
  const headings = fragments.filter(
    (tokens) =>
      isNaming(tokens) &&
      tokens.filter((token) => !token.bracketed).length <= LONGEST_HEADING &&
      familiarity(textOf(tokens)) > 0,
  );
  let heading: Token[] | undefined;
  let previous = -Infinity;
  for (const draft of drafts) {
    const { index } = lineOf(draft);
    const isOver = ([first]: Token[]) =>
      first!.cell.line.index < index && first!.cell.line.index > Math.max(previous, index - HEADING_REACH);
    heading = namesTime(draft) ? (headings.findLast(isOver) ?? heading) : undefined;
    if (heading) draft.name.unshift(heading);
    previous = index;
  }
}
