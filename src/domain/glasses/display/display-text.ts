import { normalizeSearchText } from "@/domain/text/search-text";

export const FONT_HEIGHTS = { small: 24, medium: 38, large: 64 };

export type Font = keyof typeof FONT_HEIGHTS;

/** The baseline's distance from the top of a line, as a fraction of the font's height. */
export const BASELINE_RATIO = 0.79;

/** Advance widths as a fraction of the font's height. Each group takes the width of its widest member. */
const CHARACTER_GROUPS: [characters: string, widthEm: number][] = [
  [" ", 0.2],
  [".,:;'!|ijlI", 0.275],
  ["-/()[]", 0.344],
  ["frt", 0.37],
  ["0123456789", 0.513],
  ["aceksvxyz", 0.522],
  ["bdghnopquEFJL", 0.558],
  ["mwMW@%", 0.843],
];
const DEFAULT_WIDTH_EM = 0.68;
const WIDTHS_EM = new Map(
  CHARACTER_GROUPS.flatMap(([characters, widthEm]) => [...characters].map((character) => [character, widthEm])),
);

/** The maker publishes no pixel widths, and text wider than its estimate would not be erased completely. */
const WIDTH_SAFETY_FACTOR = 1.1;

const ELLIPSIS = "...";

/** The glasses' fonts draw `$` and `&` as blanks. */
const SYMBOL_REPLACEMENTS: Record<string, string> = {
  "—": "--",
  "–": "-",
  "−": "-",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "&": "+",
  $: "S",
};

function transliterateCharacter(character: string): string {
  const lowerCaseText = SYMBOL_REPLACEMENTS[character] ?? normalizeSearchText(character);
  return character === character.toLowerCase() ? lowerCaseText : lowerCaseText.toUpperCase();
}

/** The nearest printable ASCII. Characters that have none, such as those of other scripts, are removed. */
export function transliterateText(text: string): string {
  return text
    .replace(/[^ -~]|[$&]/g, transliterateCharacter)
    .replace(/[^\s -~]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** An upper estimate, in pixels. */
export function measureTextWidth(text: string, font: Font): number {
  const widthEm = [...text].reduce((sum, character) => sum + (WIDTHS_EM.get(character) ?? DEFAULT_WIDTH_EM), 0);
  return Math.ceil(widthEm * FONT_HEIGHTS[font] * WIDTH_SAFETY_FACTOR);
}

export function truncateText(text: string, font: Font, maxWidth: number): string {
  if (measureTextWidth(text, font) <= maxWidth) return text;
  let length = 0;
  while (measureTextWidth(text.slice(0, length + 1) + ELLIPSIS, font) <= maxWidth) length += 1;
  return text.slice(0, length).trimEnd() + ELLIPSIS;
}
