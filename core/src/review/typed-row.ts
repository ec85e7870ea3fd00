import { object, string, ValidationError, type TestContext } from "yup";
import { measurementFaults, toMeasurement } from "../measurement";
import type { ReadRow } from "../reading";
import type { Measurement } from "../records";
import { testNameField, textField, unitField } from "../schemas";
import { formatNumber, parseTypedNumber, parseTypedValue, type DecimalMark, type TypedValue } from "../typed-numbers";

/** A measurement as it stands in a form's fields. */
export interface TypedMeasurement {
  value: string;
  unit: string;
  refLow: string;
  refHigh: string;
}

export interface TypedRow extends TypedMeasurement {
  name: string;
  /** A date chosen for this row alone. */
  takenOn: string | null;
  /** A biomarker chosen in place of the one that the name matches. */
  biomarkerId: string | null;
  asNew: boolean;
}

export type RowFaults = Partial<Record<keyof TypedRow, string>>;

export function toTypedMeasurement(
  measured: Parameters<typeof toMeasurement>[0],
  decimalMark: DecimalMark,
): TypedMeasurement {
  const { value, valueText, unit, refLow, refHigh } = toMeasurement(measured);
  const typed = (number: number | null) => (number === null ? "" : formatNumber(number, decimalMark));
  return { value: valueText ?? typed(value), unit, refLow: typed(refLow), refHigh: typed(refHigh) };
}

/** The form for a row as it was read, or an empty one. */
export function toTypedRow(read: ReadRow | null, decimalMark: DecimalMark): TypedRow {
  const measurement = toTypedMeasurement(read ?? {}, decimalMark);
  return { ...measurement, name: read?.rawName ?? "", takenOn: null, biomarkerId: null, asNew: false };
}

/** What the fields say. One that is empty or invalid gives null. */
export function parseMeasurement(typed: TypedMeasurement, decimalMark: DecimalMark): Measurement {
  const numberIn = (parsed: TypedValue) => ("value" in parsed ? parsed.value : null);
  const value = parseTypedValue(typed.value, decimalMark);
  return {
    value: numberIn(value),
    valueText: "valueText" in value ? value.valueText : null,
    unit: typed.unit.trim(),
    refLow: numberIn(parseTypedNumber(typed.refLow, decimalMark)),
    refHigh: numberIn(parseTypedNumber(typed.refHigh, decimalMark)),
  };
}

// A message given as a function is not searched for ${placeholders}, which matters since it may quote the user.
const verdict = (context: TestContext, error: string | undefined) =>
  error === undefined || context.createError({ message: () => error });

const errorIn = (parsed: TypedValue) => ("error" in parsed ? parsed.error : undefined);

export function typedMeasurementSchema(decimalMark: DecimalMark) {
  const bound = string().test("bound", (text = "", context) =>
    verdict(context, text.trim() ? errorIn(parseTypedNumber(text, decimalMark)) : undefined),
  );
  return object({
    value: textField(200).test("value", (text = "", context) =>
      verdict(context, errorIn(parseTypedValue(text, decimalMark))),
    ),
    unit: unitField(),
    refLow: bound,
    refHigh: bound.test("order", (refHigh = "", context) => {
      const { refLow = "" }: Partial<TypedMeasurement> = context.parent;
      const range = parseMeasurement({ value: "", unit: "", refLow, refHigh }, decimalMark);
      return verdict(context, measurementFaults(range).refHigh);
    }),
  });
}

export const typedRowSchema = (decimalMark: DecimalMark) =>
  typedMeasurementSchema(decimalMark).shape({ name: testNameField() });

export function rowFaults(schema: ReturnType<typeof typedRowSchema>, typed: TypedRow): RowFaults {
  try {
    schema.validateSync(typed, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
