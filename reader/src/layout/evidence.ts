import { familiarity } from "../fields/names";
import { unitStrength } from "../fields/units";
import { weigh } from "../weighing";
import { columnOf, support, type ColumnFinder } from "./columns";
import {
  BAND_TERMS,
  isCode,
  isFlag,
  isNumeric,
  isPlainWord,
  isRange,
  isTextResult,
  isUnit,
  isValueLabel,
  opensCell,
} from "./kinds";
import { beside, has, is, lineOf, mentions, type Draft, type Token } from "./model";
import { nameOf } from "./naming";
import { standsApart } from "./values";

// What speaks for and against a draft being a result.
const NAME_WEIGHTS = { familiarName: 3, detailName: -5, bandName: -3, sentenceBefore: -3.5 };
const LABORATORY_WEIGHTS = { laboratoryUnit: 2.5, range: 2, verdict: 2.5 };
const VALUE_WEIGHTS = {
  labelledValue: 2.5,
  complete: 1.25,
  flag: 0.5,
  standsApart: 0.5,
  sentenceAfter: -3,
  endsSentence: -3,
  limitAsValue: -3,
  wordedLimit: -4,
  bandTable: -7,
  unknownText: -3,
  wordsWithUnit: -3,
  code: -6,
  postcode: -3,
  dose: -5,
  duration: -7,
};
const PLACE_WEIGHTS = {
  underValueHeading: 1,
  underBothHeadings: 1.25,
  alignedWithSureRows: 2.5,
  valueInName: -1,
  inRemark: -3,
  strayLimit: -2.5,
  /** A bare number on another line than its name. */
  strayNumber: -1,
  /** Outside a column of results, `1000 IU` is a dose. */
  everydayUnit: -3,
  outsideValueColumn: -2.5,
};

/** Below this a draft is no result. */
export const LEAST_EVIDENCE = 3;
/** Below this a result carries a doubt. */
export const FIRM_EVIDENCE = 4.25;

const LONGEST_NAME = 8;
/** So many plain words after a value make a sentence. */
const SENTENCE = 3;
/** In characters. */
const SHORT_LINE = 60;

const clamp = (share: number) => Math.max(0, Math.min(1, share));
const othersOf = ({ value, fields, attached }: Draft) =>
  [...fields, ...attached.flat()].filter((token) => token !== value);

/** Also `4.5:6`, which some forms write for 4.5 to 6. */
const isLimits = (token: Token) => isRange(token) || (is(token, "ratio") && token.text.includes("."));

function nameSigns(draft: Draft) {
  const words = draft.name.flat().filter((token) => !token.bracketed && is(token, "word"));
  const familiarName = familiarity(nameOf(draft));
  const strangeness = 1 - familiarName;
  const lowerCase = words.filter(({ text }) => /^\p{Ll}/u.test(text)).length;
  const isDetail =
    has(words[0], "detail", "remark", "patient") ||
    has(words.at(-1), "detail") ||
    (familiarName === 0 && mentions(words, "method"));
  const isLegend = /: .*=/.test(words[0]?.cell.text ?? "");
  const isSentence = words.length > LONGEST_NAME || isLegend || (lowerCase > 3 && words[0]?.cell === draft.value.cell);
  return {
    familiarName,
    detailName: isDetail ? strangeness : 0,
    bandName: has(words[0], ...BAND_TERMS, "rangeHeading", "previousHeading")
      ? strangeness * (isRange(draft.value) ? 2 : 1)
      : 0,
    sentenceBefore: isSentence ? strangeness : 0,
  };
}

/** The signs that only a laboratory result has. */
export function laboratorySigns(draft: Draft) {
  const { value } = draft;
  const others = othersOf(draft);
  const strengths = [...others, columnOf(value)?.unit].flatMap((token) =>
    isUnit(token) ? unitStrength(token!.text) : [],
  );
  const expectsWords = isTextResult(value) && others.some((token) => isTextResult(token) && token.cell !== value.cell);
  return {
    laboratoryUnit: strengths.length > 0 ? Math.max(...strengths) : 0,
    range: others.some(isLimits) || expectsWords,
    verdict: has(value, "verdict") && standsApart(value),
  };
}

function valueSigns(draft: Draft, hasRange: boolean) {
  const { value, fields, name } = draft;
  const others = othersOf(draft);
  const tail = value.cell.tokens.slice(value.cell.tokens.indexOf(value) + 1);
  const plainTail = tail.filter((token) => isPlainWord(token) && (!token.bracketed || isRange(value)));
  const isUnknown = !isTextResult(value) && !isNumeric(value) && !is(value, "mark");
  const isBand = is(value, "interval") || mentions(others, "usualBand", "otherBand");
  return {
    flag: others.some((token) => isFlag(token) && token.cell.tokens.length <= 3),
    labelledValue: isValueLabel(fields[0]),
    standsApart: standsApart(value),
    sentenceAfter: clamp((plainTail.length - 0.5) / (SENTENCE - 0.5)),
    limitAsValue: isRange(value) && !hasRange && (isBand ? 1 : 0.5),
    // In `below 5` or `HDL < 40 (but > 60)` the limit is advice.
    wordedLimit: isRange(value) && !opensCell(value) && (/\p{L}{2}/u.test(value.text) || plainTail.length > 1),
    endsSentence:
      /\.$/.test(value.cell.text) &&
      value.cell === name[0]![0]!.cell &&
      (value.cell.text.length > SHORT_LINE || /^\p{Ll}{3}/u.test(value.cell.text)),
    bandTable:
      isRange(value) &&
      fields.filter((token) => token !== value && isRange(token) && !columnOf(token)?.date).length > 1,
    unknownText: isUnknown,
    // Words are not measured in units, though garbled digits are.
    wordsWithUnit: isUnknown && others.some(isUnit) && /\p{L}{3}/u.test(value.text),
    code: isCode(value),
    postcode: /^\d{5,6}$/.test(value.text) && !hasRange && !others.some(isUnit) && familiarity(nameOf(draft)) < 1,
    complete: is(value, "number") && isUnit(beside(value, 1)) && isRange(beside(value, 2)),
    dose: mentions([...name.flat(), ...others], "dose"),
    duration: has(beside(value, 1), "daysOrMonths", "years") && beside(value, 1)!.text.length > 1,
  };
}

function placeSigns(draft: Draft, findColumn: ColumnFinder) {
  const { value } = draft;
  const name = draft.name[0]![0]!;
  const [column, nameColumn] = [findColumn(value, lineOf(draft)), findColumn(name, name.cell.line)];
  const underSureValues = column.neighbours.value ?? 0;
  // A long name can run up against its value.
  const isUnderValues = underSureValues > 0.6 || (column.header.value === 1 && has(value, "verdict"));
  const isInColumn =
    standsApart(value) ||
    (isUnderValues &&
      !isPlainWord(beside(value, 1)) &&
      !is(beside(value, 1), "number") &&
      value.cell.tokens.length <= LONGEST_NAME + 3);
  const underValueHeading = isInColumn ? (column.header.value ?? 0) : 0;
  const elsewhere = column.header.other === 1 ? 1 : support(column, "range", "other", "previous", "name") / 2;
  return {
    underValueHeading,
    underBothHeadings: underValueHeading === 1 && nameColumn.header.name,
    alignedWithSureRows: isInColumn
      ? clamp(2 * underSureValues) * Math.max(0.4, clamp(2 * support(nameColumn, "name")))
      : 0,
    outsideValueColumn: value.cell !== name.cell && support(column, "value") === 0 && elsewhere,
    valueInName: !isInColumn && value.cell === name.cell,
  };
}

/** How strongly a draft's name, fields and place say that it is a laboratory result. */
export function evidenceFor(draft: Draft, findColumn: ColumnFinder): number {
  const [name, laboratory, place] = [nameSigns(draft), laboratorySigns(draft), placeSigns(draft, findColumn)];
  // An odd name matters less in a row that is complete.
  const isComplete =
    laboratory.range &&
    laboratory.laboratoryUnit >= 0 &&
    (place.alignedWithSureRows > 0.9 || laboratory.laboratoryUnit > 0);
  const oddness = isComplete && is(draft.value, "number") ? 0.5 : 1;
  const oddName = { ...name, detailName: name.detailName * oddness, sentenceBefore: name.sentenceBefore * oddness };
  const everydayUnit = laboratory.laboratoryUnit < 0 && !laboratory.range && place.underValueHeading < 1;
  const isFull =
    is(draft.value, "number") && (isValueLabel(draft.fields[0]) || (laboratory.range && laboratory.laboratoryUnit > 0));
  const inRemark = lineOf(draft).isRemark && !isFull && place.alignedWithSureRows < 0.5 && !laboratory.verdict;
  const isStray = place.alignedWithSureRows < 0.5 && place.underValueHeading < 1 && !isValueLabel(draft.fields[0]);
  const strayLimit = isStray && isRange(draft.value) && name.familiarName === 0;
  const strayNumber =
    isStray &&
    draft.fields.length === 1 &&
    draft.attached.length === 0 &&
    is(draft.value, "number") &&
    draft.name[0]![0]!.cell.line !== lineOf(draft);
  const valueInName = place.valueInName && !laboratory.range && name.familiarName < 1;
  return (
    weigh(NAME_WEIGHTS, oddName) +
    weigh(LABORATORY_WEIGHTS, laboratory) +
    weigh(VALUE_WEIGHTS, valueSigns(draft, laboratory.range)) +
    weigh(PLACE_WEIGHTS, { ...place, valueInName, everydayUnit, inRemark, strayLimit, strayNumber })
  );
}
