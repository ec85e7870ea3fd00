import { defineConfig } from "vitest/config";

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: "server/faults/build.ts",
    projects: [
      { test: { ...timeouts, name: "kills", include: ["server/faults/kills.test.ts"] } },
      {
        test: {
          ...timeouts,
          name: "postgres",
          include: ["server/faults/{cluster,outages}.test.ts", "server/src/**/{routes,slices,isolation}.test.ts"],
        },
      },
    ],
  },
});
