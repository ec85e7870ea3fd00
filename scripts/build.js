// Builds what is missing or out of date: `node scripts/build.js [server] [web]`.
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { root, run, whenChanged } from "./steps.js";

async function bundleServer() {
  const { build } = await import("esbuild");
  const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
  rmSync(join(root, "dist/server"), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: { "lab-tracker": "server/src/cli/main.ts", "reading-process": "reader/src/process/child.ts" },
    outdir: "dist/server",
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: [...Object.keys(dependencies), "#onnxruntime"],
  });
}

// As a dependency, the runtime would download CUDA on every install of this package, so the package carries a copy.
function copyOcrRuntime() {
  const source = dirname(createRequire(join(root, "reader/package.json")).resolve("onnxruntime-node/package.json"));
  const target = join(root, "dist/onnxruntime");
  rmSync(target, { recursive: true, force: true });
  for (const part of ["dist", "bin"]) cpSync(join(source, part), join(target, part), { recursive: true });
  cpSync(join(root, "scripts/onnxruntime-license.txt"), join(target, "LICENSE"));
  writeFileSync(join(target, "package.json"), JSON.stringify({ type: "commonjs", license: "MIT" }));
}

function exportWebApp() {
  run("npm run -s export:web", { cwd: join(root, "mobile"), env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } });
}

const shared = ["package-lock.json", "scripts/build.js", "core/src"];
const targets = process.argv.slice(2);

if (targets.includes("server")) {
  const inputs = [...shared, "reader/src", "server/src"];
  await whenChanged({ label: "Building the server", inputs, output: "dist/server" }, bundleServer);
  const runtime = { label: "Copying the OCR runtime", inputs: ["reader/package.json"], output: "dist/onnxruntime" };
  await whenChanged(runtime, copyOcrRuntime);
}
if (targets.includes("web")) {
  const inputs = [
    ...shared,
    "mobile/src",
    "mobile/assets",
    "mobile/public",
    "mobile/app.json",
    "mobile/scripts",
    "mobile/metro.config.js",
    "mobile/tailwind.config.js",
  ];
  await whenChanged(
    { label: "Building the web app, which takes a minute or two", inputs, output: "mobile/dist" },
    exportWebApp,
  );
}
