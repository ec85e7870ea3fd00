export * from "./limits";
export * from "./reading";
