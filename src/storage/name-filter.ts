import { normalizeSearchText } from "@/domain/text/search-text";

/** Most names have none, and `replace` would make their search four times slower. */
function removeApostrophesInSql(expression: string): string {
  const hasApostrophe = `instr(${expression}, '''') OR instr(${expression}, '’')`;
  return `iif(${hasApostrophe}, replace(replace(${expression}, '''', ''), '’', ''), ${expression})`;
}

/**
 * An SQL condition that holds when `nameExpression` contains every word of `searchText`. `words` are its parameters.
 * Apostrophes are ignored, because keyboards type different ones.
 */
export function createNameFilter(searchText: string, nameExpression: string): { condition: string; words: string[] } {
  const typedWords = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  // An empty word would match every name.
  const words = typedWords.map((word) => word.replace(/['’]/g, "") || word);
  const comparedName = removeApostrophesInSql(nameExpression);
  return { condition: words.map(() => `instr(${comparedName}, ?)`).join(" AND ") || "TRUE", words };
}
