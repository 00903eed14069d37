import { toByteArray } from "base64-js";
import { inflateSync } from "fflate";
import font from "./emulator-font.json";

/** `coverage` has one value from 0 to 1 per pixel, row by row. */
interface Glyph {
  width: number;
  coverage: number[];
}

const SAMPLE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

const encodedGlyphs: Record<string, string> = font.glyphs;
const glyphCache = new Map<string, Glyph>();

function scaleGlyph(character: string, height: number): Glyph {
  // The glasses draw a missing character as a space.
  const bitmap = inflateSync(toByteArray(encodedGlyphs[character] ?? font.glyphs[" "]));
  const bitmapWidth = bitmap.length / font.height;
  const scale = height / font.height;
  const width = Math.floor(bitmapWidth * scale);

  function getCoverage(x: number, y: number): number {
    const samples = SAMPLE_OFFSETS.flatMap((offsetY) => {
      const rowIndex = Math.floor((y + offsetY) / scale) * bitmapWidth;
      return SAMPLE_OFFSETS.map((offsetX) => bitmap[rowIndex + Math.floor((x + offsetX) / scale)]);
    });
    return samples.filter(Boolean).length / samples.length;
  }

  const coverage = Array.from({ length: width * height }, (_, index) =>
    getCoverage(index % width, Math.floor(index / width)),
  );
  return { width, coverage };
}

export function getGlyph(character: string, height: number): Glyph {
  const cacheKey = `${height}${character}`;
  const glyph = glyphCache.get(cacheKey) ?? scaleGlyph(character, height);
  glyphCache.set(cacheKey, glyph);
  return glyph;
}
