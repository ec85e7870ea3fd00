import { fonts, ICON_FONT } from "./tokens";

/** A browser has to download its fonts, so it gets the subsets that scripts/subset-fonts.mjs makes. */
export const fontFiles = {
  [fonts.regular]: require("../../assets/fonts/inter-400.ttf"),
  [fonts.strong]: require("../../assets/fonts/inter-600.ttf"),
  [fonts.heavy]: require("../../assets/fonts/inter-700.ttf"),
  [ICON_FONT]: require("../../assets/fonts/ionicons.ttf"),
};
