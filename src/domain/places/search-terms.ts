import { normalizeSearchText } from "@/domain/text/search-text";

/** A single letter matches too much of a country to be worth ranking. */
export const MIN_QUERY_LENGTH = 2;

const ASCII_WORDS_PATTERN = /^[a-z\d]+(?: [a-z\d]+)*$/;

/** The words of `text`, in lower case and without diacritics or punctuation. A possessive "s" stays in its word. */
export function splitSearchTerms(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  // Indexing calls this for each name of a region, and Unicode classes are slow on Hermes.
  if (ASCII_WORDS_PATTERN.test(normalizedText)) return normalizedText.split(" ");
  return normalizedText.replace(/['’](?=s\b)/g, "").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** True when each of `terms` starts a word of `name`. */
export function matchesTerms(name: string, terms: string[]): boolean {
  const words = splitSearchTerms(name);
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

/** Without this rule, a street's name would list its houses in place of the street. */
export function isAddressQuery(terms: string[]): boolean {
  return terms.length > 1 && terms.some((term) => /^\d/.test(term));
}

/** Without the staircase and flat that follow a house number, as in "Mannerheimintie 5 A 3". */
export function removeApartmentTerms(terms: string[]): string[] {
  const [, streetAndNumber] = /^(\D+ \d+)[a-z]?(?: (?:[a-z]?\d{1,3}|[a-z]|as|apt))*$/.exec(terms.join(" ")) ?? [];
  return streetAndNumber?.split(" ") ?? terms;
}

/** The settlement and its postcode follow a comma or end the text. They can also precede an address. */
export function splitAtSettlement(text: string): { name: string; settlement: string } {
  const [first = "", ...laterParts] = text.split(",");
  if (laterParts.length === 0) {
    const words = text.trim().split(/\s+/);
    const settlementIndex = /^\d{4,}$/.test(words.at(-2) ?? "") && words.length > 3 ? -2 : -1;
    return { name: words.slice(0, settlementIndex).join(" "), settlement: words.slice(settlementIndex).join(" ") };
  }
  // Skips a part that holds only a postcode.
  const second = laterParts.find((part) => /[^\d\s]/.test(part)) ?? "";
  const isSettlementFirst = !/\d/.test(first) && /\D \d/.test(second.trim());
  return isSettlementFirst ? { name: second, settlement: first } : { name: first, settlement: second };
}
