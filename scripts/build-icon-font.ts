import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";
import { ICON_CODE_POINTS } from "@/constants/icon-code-points";

// Writes a font with only the glyphs of `ICON_CODE_POINTS`. The whole icon set takes 1.3 MB.

const FULL_FONT_PATH = require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf");
const OUTPUT_PATH = path.join(__dirname, "../src/assets/fonts/icons.ttf");

async function buildIconFont(): Promise<void> {
  const characters = String.fromCodePoint(...Object.values(ICON_CODE_POINTS));
  writeFileSync(OUTPUT_PATH, await subsetFont(readFileSync(FULL_FONT_PATH), characters, { targetFormat: "sfnt" }));
}

void buildIconFont();
