import { familiarity } from "../fields/names";
import { unitStrength } from "../fields/units";
import { weigh } from "../weighing";
import { columnAt, support, type ColumnFinder } from "./columns";
import { overlapOf } from "./geometry";
import { BAND_TERMS, isFlag, isNumeric, isPlainWord, isRange, isTextResult, isValueLabel, opensCell } from "./kinds";
import { beside, has, is, lineOf, mentions, textOf, type Draft, type Token } from "./model";

/** What speaks for and against a draft being a result. */
const WEIGHTS = {
  familiarName: 3,
  laboratoryUnit: 2.5,
  range: 2,
  verdict: 2.5,
  flag: 0.5,
  labelledValue: 1.5,
  underValueHeading: 1,
  alignedWithSureRows: 2.5,
  valueStandsApart: 0.5,

  detailName: -5,
  bandName: -3,
  sentenceBefore: -3,
  sentenceAfter: -3,
  valueInName: -1,
  limitAsValue: -3,
  unknownText: -2.5,
  wordedLimit: -4,
  bandTable: -7,
  outsideValueColumn: -2.5,
  dose: -5,
};

/** Below this a draft is no result. */
export const LEAST_EVIDENCE = 3;
/** Below this a result carries a doubt. */
export const FIRM_EVIDENCE = 4.25;
/** A draft with this much evidence may vouch for its columns. */
export const SURE_EVIDENCE = 5;

const LONGEST_NAME = 8;

export const nameOf = (draft: Draft) => draft.name.map(textOf).join(" ");

function nameSigns(draft: Draft) {
  const words = draft.name.flat().filter((token) => !token.bracketed && is(token, "word"));
  const familiarName = familiarity(nameOf(draft));
  const isUnfamiliar = familiarName < 1;
  const lowerCase = words.filter(({ text }) => /^\p{Ll}/u.test(text)).length;
  const isDetail =
    has(words[0], "detail", "remark", "patient") || has(words.at(-1), "detail") || mentions(words, "method");
  return {
    familiarName,
    detailName: isDetail ? 1 - familiarName : 0,
    bandName: isUnfamiliar && has(words[0], ...BAND_TERMS, "rangeHeading", "previousHeading") ? 1 - familiarName : 0,
    sentenceBefore:
      isUnfamiliar &&
      (words.length > LONGEST_NAME ||
      /: .*=/.test(words[0]?.cell.text ?? "") ||
      (lowerCase > 3 && words[0]!.cell === draft.value.cell)
        ? 1 - familiarName
        : 0),
  };
}

function valueSigns({ value, fields, attached, name }: Draft) {
  const others = [...fields, ...attached.flat()].filter((token) => token !== value);
  const units = others.filter((token) => is(token, "unit"));
  const ranges = fields.filter((token) => token !== value && isRange(token));
  const hasRange = others.some((token) => isRange(token) || (is(token, "ratio") && /\./.test(token.text)));
  const tail = value.cell.tokens.slice(value.cell.tokens.indexOf(value) + 1);
  const isKnownText = isTextResult(value) || isNumeric(value) || is(value, "mark");
  return {
    laboratoryUnit: units.length > 0 ? Math.max(...units.map(({ text }) => unitStrength(text))) : 0,
    range:
      hasRange || (isTextResult(value) && others.some((token) => isTextResult(token) && token.cell !== value.cell)),
    verdict: has(value, "verdict") && opensCell(value),
    flag: others.some((token) => isFlag(token) && token.cell.tokens.length <= 3),
    labelledValue: isValueLabel(fields[0]),
    valueStandsApart: opensCell(value),
    sentenceAfter: Math.min(
      1,
      Math.max(0, tail.filter((token) => isPlainWord(token) && !token.bracketed).length - 0.5) / 2.5,
    ),
    valueInName: !opensCell(value) && name[0]?.[0]?.cell === value.cell && !hasRange,
    limitAsValue:
      isRange(value) && !hasRange && (is(value, "interval") || mentions(others, "usualBand", "otherBand") ? 1 : 0.6),
    unknownText: !isKnownText,
    wordedLimit: isRange(value) && /\p{L}{2}/u.test(value.text) && !opensCell(value),
    bandTable: isRange(value) && ranges.length > 1,
    dose: mentions([...name.flat(), ...others], "dose") || has(beside(value, 2), "dose"),
  };
}

/** How strongly a draft's name, fields and place say that it is a laboratory result. */
export function evidenceFor(draft: Draft, findColumn: ColumnFinder): number {
  const { value } = draft;
  const column = findColumn(value, lineOf(draft));
  const name = draft.name[0]![0]!;
  const nameColumn = findColumn(name, name.cell.line);
  const heading = columnAt(value, lineOf(draft));
  const isUnderOther = heading && overlapOf(heading, value) > 0 && column.header.other;
  const signs = { ...nameSigns(draft), ...valueSigns(draft) };
  // A long name can run up against its value.
  const isApart = opensCell(value) || (column.neighbours.value ?? 0) > 0.6;
  return weigh(WEIGHTS, {
    ...signs,
    // Specific gravity is a "weight" in German.
    detailName: signs.range && (column.neighbours.value ?? 0) > 0.6 ? signs.detailName / 3 : signs.detailName,
    valueInName: signs.valueInName && !isApart,
    underValueHeading: opensCell(value) && column.header.value,
    alignedWithSureRows:
      isApart &&
      Math.min(1, 2 * (column.neighbours.value ?? 0)) * Math.max(0.4, Math.min(1, 2 * support(nameColumn, "name"))),
    outsideValueColumn:
      support(column, "value") === 0 && (isUnderOther ? 1 : support(column, "range", "other", "previous", "name") / 2),
  });
}
