import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { ICON_CODE_POINTS } from "@/constants/icon-code-points";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");
const FONT_PATH = path.join(SOURCE_DIRECTORY, "assets/fonts/icons.ttf");

function hasGlyph(codePoint: number): boolean {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="16" height="16"><text y="14">&#${codePoint};</text></svg>`;
  const { pixels } = new Resvg(svg, { font: { fontFiles: [FONT_PATH], loadSystemFonts: false } }).render();
  return pixels.some((value) => value > 0);
}

it("has a glyph for each listed icon", () => {
  const missingIcons = Object.entries(ICON_CODE_POINTS).filter(([, codePoint]) => !hasGlyph(codePoint));

  expect(missingIcons).toEqual([]);
});

it("has no glyph for an unlisted icon", () => {
  const abacusCodePoint = 0xf16e0;

  expect(hasGlyph(abacusCodePoint)).toBe(false);
});

it("lists only icons that the source names", () => {
  const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/__tests__|icon-code-points/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8"))
    .join("\n");

  expect(Object.keys(ICON_CODE_POINTS).filter((name) => !sourceText.includes(`"${name}"`))).toEqual([]);
});
