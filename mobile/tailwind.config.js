const { colors, fonts, sizes, typeScale } = require("./src/lib/tokens");

const px = (length) => `${length}px`;
const mapValues = (table, change) => Object.fromEntries(Object.entries(table).map(([name, v]) => [name, change(v)]));

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontSize: mapValues(typeScale, ({ size, line, spacing }) => [
      px(size),
      { lineHeight: px(line), letterSpacing: px(spacing) },
    ]),
    extend: {
      // Phones take the first family. A browser needs the rest for scripts that Inter lacks.
      fontFamily: mapValues(fonts, (family) => [family, "system-ui", "sans-serif"]),
      spacing: { gutter: px(sizes.gutter), touch: px(sizes.touch) },
      maxWidth: { column: px(sizes.column) },
      borderRadius: { card: px(sizes.radius) },
    },
  },
};
