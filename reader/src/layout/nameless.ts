import { sameUnit } from "@lab-tracker/core";
import { testsFor } from "../fields/names";
import { isUsualUnit } from "../fields/units";
import type { ColumnFinder } from "./columns";
import { isRange, isUnit } from "./kinds";
import { is, lineOf, type Draft, type Token } from "./model";
import { nameOf } from "./naming";

/** Whether a unit on the next line could be the draft's result over again. */
function mayRestate(draft: Draft, unit: Token): boolean {
  const tests = testsFor(nameOf(draft));
  const isOther = draft.fields.some((token) => isUnit(token) && !sameUnit(token.text, unit.text));
  return (
    lineOf(draft).index === unit.cell.line.index - 1 && isOther && (tests.length === 0 || isUsualUnit(unit.text, tests))
  );
}

/** Rows of a table whose name OCR missed. Each has its value for a name, and goes to the user with a doubt. */
export function namelessDrafts(fragments: Token[][], drafts: Draft[], findColumn: ColumnFinder): Draft[] {
  return fragments.flatMap((fields) => {
    const [value, unit] = [fields[0]!, fields.find(isUnit)];
    const { line } = value.cell;
    if (
      line.page.source !== "ocr" ||
      value !== line.tokens[0] ||
      !is(value, "number") ||
      !unit ||
      !fields.some(isRange)
    )
      return [];
    const isInTable = (findColumn(value, line).neighbours.value ?? 0) > 0.5;
    return isInTable && !drafts.some((draft) => mayRestate(draft, unit))
      ? [{ name: [[value]], value, fields, attached: [] }]
      : [];
  });
}

export const isNameless = ({ name, value }: Draft) => name[0]?.[0] === value;
