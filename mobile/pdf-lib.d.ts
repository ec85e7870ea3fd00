// The package's main entry needs a tslib that Metro resolves wrongly. This build has it inside.
declare module "pdf-lib/dist/pdf-lib.esm.min.js" {
  export * from "pdf-lib";
}
