import { normalizeSearchText } from "@/domain/text/search-text";

/** An SQL condition that holds when `nameExpression` contains every word of `searchText`. `words` are its parameters. */
export function createNameFilter(searchText: string, nameExpression: string): { condition: string; words: string[] } {
  const words = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return { condition: words.map(() => `instr(${nameExpression}, ?)`).join(" AND ") || "TRUE", words };
}
