export * from "./account";
export * from "./biomarker";
export * from "./document";
export * from "./fields";
export * from "./profile";
export * from "./reminder";
export * from "./result";
