/** A shorter line, such as a title, ends in an intentional line break. */
const MIN_WRAPPED_LINE_LENGTH = 45;

const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}$/;
/** An empty line, a list item or a copyright notice. */
const BLOCK_START_PATTERN = /^($|[-*] |copyright (\(c\)|©|\d))/i;

function isHardWrapped(line: string, nextLine = ""): boolean {
  const isHeading = line.startsWith("#");
  return line.length >= MIN_WRAPPED_LINE_LENGTH && !isHeading && !BLOCK_START_PATTERN.test(nextLine);
}

/** Removes hard wrapping, indentation and horizontal rules, so that `text` can wrap at any width. No word changes. */
export function unwrapLines(text: string): string {
  const lines = text.split("\n").map((line) => line.trim().replace(HORIZONTAL_RULE_PATTERN, ""));
  return lines
    .map((line, index) => line + (isHardWrapped(line, lines[index + 1]) ? " " : "\n"))
    .join("")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
