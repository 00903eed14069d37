import { writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { fromByteArray } from "base64-js";
import { range } from "d3-array";
import { deflateSync } from "fflate";

// Rasterises printable ASCII from Inter for the glasses emulator, which has no font renderer in plain Node.

const OUTPUT_PATH = path.join(__dirname, "../dev/glasses/emulator-font.json");
const FONT_PATH = require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

const HEIGHT = 64;
const CANVAS_WIDTH = 80;
const BASELINE_Y = 51;
const FONT_SIZE = 52;
const SIDE_BEARING = 2;

/** The advance widths of the glasses' own font at this height. */
const DIGIT_WIDTH = 33;
const SPACE_WIDTH = 13;

function getAdvanceWidth(character: string, inkWidth: number): number {
  if (character === " ") return SPACE_WIDTH;
  return /\d/.test(character) ? DIGIT_WIDTH : inkWidth + 2 * SIDE_BEARING;
}

/** One byte per pixel, 0 or 1, row by row, then deflated and base64-encoded. */
function rasterizeGlyph(character: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="${HEIGHT}">
    <text x="12" y="${BASELINE_Y}" font-size="${FONT_SIZE}">&#${character.charCodeAt(0)};</text></svg>`;
  const { pixels } = new Resvg(svg, { font: { fontFiles: [FONT_PATH], loadSystemFonts: false } }).render();
  const hasInk = (x: number, y: number) => (pixels[(y * CANVAS_WIDTH + x) * 4 + 3] ?? 0) >= 128;

  const inkColumns = range(CANVAS_WIDTH).filter((x) => range(HEIGHT).some((y) => hasInk(x, y)));
  const inkLeft = inkColumns[0] ?? 0;
  const inkWidth = (inkColumns.at(-1) ?? 0) - inkLeft + 1;
  const width = getAdvanceWidth(character, inkWidth);
  const left = inkLeft - Math.floor((width - inkWidth) / 2);
  const bitmap = range(HEIGHT).flatMap((y) => range(width).map((x) => Number(hasInk(left + x, y))));
  return fromByteArray(deflateSync(Uint8Array.from(bitmap), { level: 9 }));
}

const characters = range(0x20, 0x7f).map((code) => String.fromCharCode(code));
const glyphs = Object.fromEntries(characters.map((character) => [character, rasterizeGlyph(character)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ height: HEIGHT, glyphs }, null, 2)}\n`);
