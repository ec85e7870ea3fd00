// All that screens do to the account and its records.
export { newId } from "@/lib/device/ids";
export type { PickedFile } from "@/lib/sync/ports";
export * from "./account";
export * from "./documents";
export * from "./records";
export * from "./unsent";
