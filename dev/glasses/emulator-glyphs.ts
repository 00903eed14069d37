import { toByteArray } from "base64-js";
import { range } from "d3-array";
import { inflateSync } from "fflate";
import font from "./emulator-font.json";

interface Glyph {
  width: number;
  litPixels: { x: number; y: number; greyLevel: number }[];
}

const SAMPLE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

const encodedGlyphs: Record<string, string> = font.glyphs;
const glyphCache = new Map<string, Glyph>();

function scaleGlyph(character: string, height: number, greyLevel: number): Glyph {
  // The glasses draw a missing character as a space.
  const bitmap = inflateSync(toByteArray(encodedGlyphs[character] ?? font.glyphs[" "]));
  const bitmapWidth = bitmap.length / font.height;
  const scale = height / font.height;
  const width = Math.ceil(bitmapWidth * scale);

  const getSampleIndices = (index: number) => SAMPLE_OFFSETS.map((offset) => Math.floor((index + offset) / scale));
  const sampleColumns = range(width).map(getSampleIndices);
  const sampleRows = range(height).map(getSampleIndices);

  const litPixels = sampleRows.flatMap((rows, y) =>
    sampleColumns.flatMap((columns, x) => {
      const samples = rows.flatMap((row) =>
        columns.map((column) => column < bitmapWidth && bitmap[row * bitmapWidth + column]),
      );
      const coverage = samples.filter((sample) => sample).length / samples.length;
      return coverage > 0 ? [{ x, y, greyLevel: Math.round(coverage * greyLevel) }] : [];
    }),
  );
  return { width, litPixels };
}

export function getGlyph(character: string, height: number, greyLevel: number): Glyph {
  const cacheKey = `${height} ${greyLevel} ${character}`;
  const glyph = glyphCache.get(cacheKey) ?? scaleGlyph(character, height, greyLevel);
  glyphCache.set(cacheKey, glyph);
  return glyph;
}
