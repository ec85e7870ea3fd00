import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const workspace = (name) => [`@lab-tracker/${name}`, `@lab-tracker/${name}/*`, `**/${name}/src/**`];

const forbidImports = (files, group, message) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group: group.flat(), message }] }] },
});

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "data/", "demo-data/", "test-results/", "playwright-report/"]),
  {
    ignores: ["mobile/**"],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: ["mobile/**"],
    extends: [expo],
    settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } },
  },
  { files: ["mobile/**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["mobile/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },

  // Imports go one way: mobile → core, server → reader → core.
  forbidImports(
    ["core/src/**"],
    [workspace("reader"), workspace("server"), workspace("mobile"), "node:*"],
    "core is pure, and runs on the phone and the server.",
  ),
  forbidImports(["reader/src/**"], [workspace("server"), workspace("mobile")], "reader imports only core."),
  forbidImports(["server/src/**"], [workspace("mobile")], "server imports only reader and core."),
  forbidImports(["mobile/src/lib/**"], [workspace("reader"), workspace("server")], "mobile imports only core."),
  forbidImports(
    ["mobile/src/{app,components,hooks}/**"],
    [workspace("reader"), workspace("server"), "axios"],
    "mobile imports only core, and only src/lib makes HTTP calls.",
  ),
);
