const preset = require("jest-expo/jest-preset");

const UNTRANSPILED = "react-native|@react-native|expo|@expo|@shopify|standard-navigation|nativewind|uuid|d3-|internmap";

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testMatch: ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "\\.css$": "<rootDir>/test/empty.ts", "^@test/(.*)$": "<rootDir>/test/$1" },
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, ...preset.transformIgnorePatterns.slice(1)],
  testTimeout: 120_000,
};
