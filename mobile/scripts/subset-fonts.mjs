// Cuts the fonts down to what the app shows, from 1.4 MB. Run it after using a solid icon for the first time.
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const mobile = `${import.meta.dirname}/..`;
const output = `${mobile}/assets/fonts`;

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
// Latin, Greek, punctuation and the signs of units. A browser takes other scripts from the system's font.
const LETTERS = /[ -~\xa0-\u017f\u0218-\u021b\u0391-\u03c9\u2010-\u2030\u2070-\u2089€←-↓−≤≥]/u;

async function cut(source, name, text) {
  const font = await readFile(require.resolve(source));
  await writeFile(
    `${output}/${name}.ttf`,
    await subsetFont(font, text, { keepFeatures: ["kern", "tnum"], noHinting: true }),
  );
}

async function readSource() {
  const files = (await readdir(`${mobile}/src`, { recursive: true })).filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  return (await Promise.all(files.map((file) => readFile(`${mobile}/src/${file}`, "utf8")))).join("\n");
}

await mkdir(output, { recursive: true });

const letters = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code)).filter((letter) =>
  LETTERS.test(letter),
);
for (const weight of ["400Regular", "600SemiBold", "700Bold"]) {
  await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, `inter-${weight.slice(0, 3)}`, letters.join(""));
}

const source = await readSource();
const glyphs = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`)).filter(
  ([name]) => name.endsWith("-outline") || source.includes(`"${name}"`),
);
await cut(`${ICONS}/Fonts/Ionicons.ttf`, "ionicons", String.fromCodePoint(...glyphs.map(([, code]) => code)));
await writeFile(`${output}/ionicons.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
