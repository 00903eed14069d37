import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { range as renderRange } from "fontnik";
import { PbfWriter } from "pbf";
import { MAP_FONTS } from "@/domain/map/map-assets";

const RANGE_SIZE = 256;
const CODE_POINT_COUNT = 65_536;

const FONT_PATHS = {
  [MAP_FONTS.regular]: "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
  [MAP_FONTS.bold]: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  [MAP_FONTS.italic]: "@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf",
};

/** Latin, Greek, Cyrillic, Vietnamese and punctuation. */
const RENDERED_RANGE_STARTS = [0x0000, 0x0100, 0x0200, 0x0300, 0x0400, 0x1e00, 0x2000];

/** A `glyphs` message whose only font stack has a name (field 1), a range (field 2) and no glyph. */
function encodeEmptyRange(fontName: string, rangeName: string): Uint8Array {
  const stack = new PbfWriter();
  stack.writeStringField(1, fontName);
  stack.writeStringField(2, rangeName);
  const message = new PbfWriter();
  message.writeBytesField(1, stack.finish());
  return message.finish();
}

/** Files by path. All ranges are written: MapLibre Native never draws a tile whose labels need a missing range. */
export async function buildGlyphs(): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  for (const [fontName, fontPath] of Object.entries(FONT_PATHS)) {
    const font = readFileSync(require.resolve(fontPath));
    for (let start = 0; start < CODE_POINT_COUNT; start += RANGE_SIZE) {
      const end = start + RANGE_SIZE - 1;
      files[`fonts/${fontName}/${start}-${end}.pbf`] = RENDERED_RANGE_STARTS.includes(start)
        ? await promisify(renderRange)({ font, start, end })
        : encodeEmptyRange(fontName, `${start}-${end}`);
    }
  }
  return files;
}
