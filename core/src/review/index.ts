export { buildSave } from "./build-save";
export { biomarkersNamed, createNameCompleter, usualUnits, type NameCompletion } from "./completion";
export type { Concern } from "./concerns";
export * from "./dates";
export * from "./draft";
export { documentWithSameFile, titleFromFileName } from "./files";
export { patientMismatch } from "./patient";
export * from "./rows";
export * from "./typed-row";
