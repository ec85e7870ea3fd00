import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,reader,server}/src/**/*.test.ts", "e2e/sync/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
