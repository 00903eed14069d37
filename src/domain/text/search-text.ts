/** Letters that have no canonical decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ŋ: "n",
  ŧ: "t",
  ı: "i",
};

/** Lower case without diacritics, so that "pfalzer" matches "Pfälzerhütte". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđðþłŋŧı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
