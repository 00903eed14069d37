const NO_BREAK_SPACE = "\u00A0";

export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}
