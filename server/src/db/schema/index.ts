export * from "./accounts";
export * from "./records";
export * from "./reports";
