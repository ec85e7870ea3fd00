import { getCalendars, getLocales } from "expo-localization";

const [preferred] = getLocales();

export const locale = preferred.languageTag;
export const decimalMark: "." | "," = preferred.decimalSeparator === "," ? "," : ".";
export const timeZone = getCalendars()[0].timeZone ?? "UTC";
