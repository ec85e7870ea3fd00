import { boolean, number, object, string } from "yup";

// No field has a default, so that the same fields can describe a create and an edit.

const blankToNull = (text: unknown) => (text === "" ? null : text);

export const idField = () =>
  string()
    .lowercase()
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Must be a UUID.");

export const textField = (maxLength: number) =>
  string()
    .typeError("Must be text.")
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .test("storable", "Contains a character that cannot be stored.", (text) => !text || !/[\0\p{Cs}]/u.test(text));

export const optionalTextField = (maxLength: number) => textField(maxLength).transform(blankToNull).nullable();

export const choiceField = <Choice extends string>(choices: readonly Choice[]) =>
  string<Choice>().oneOf(choices, `Choose one of: ${choices.join(", ")}.`);

// Strict, since yup would otherwise read the text "1 2" as 12.
export const numberField = () =>
  number()
    .strict()
    .typeError("Must be a number.")
    .test("finite", "Must be a number.", (value) => value == null || Number.isFinite(value));

export const flagField = () => boolean().strict().typeError("Must be true or false.");

export function isCalendarDate(text: string) {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const time = Date.parse(text);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

export const dateField = () =>
  string()
    .trim()
    .transform(blankToNull)
    .test("date", "Must be a real date, written YYYY-MM-DD.", (text) => text == null || isCalendarDate(text));

function isMoment(text: string) {
  const hasZone = /T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(text);
  return hasZone && isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

export const momentField = () =>
  string()
    .transform((text: unknown) => (typeof text === "string" && isMoment(text) ? new Date(text).toISOString() : text))
    .test("moment", "Must be a date and time with its zone, in ISO 8601.", (text) => text == null || isMoment(text));

function isAcceptedByIntl(locale: string | undefined, timeZone?: string) {
  try {
    return Boolean(new Intl.DateTimeFormat(locale, { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneField = () =>
  textField(64).test("zone", "Must be a time zone, such as Europe/Berlin.", (zone) => isAcceptedByIntl("en", zone));

export const localeField = () =>
  textField(64).test("locale", "Must be a locale, such as en-US.", (locale) => isAcceptedByIntl(locale));

const fraction = () => numberField().required();

export const boxField = () =>
  object({ x: fraction(), y: fraction(), width: fraction(), height: fraction(), slope: numberField() }).default(
    undefined,
  );
