export const MAX_NAME_LENGTH = 60;

/** One line in Unicode NFC, with single spaces and without control characters. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** The rule for the names of traces, regions and waypoints. Length is counted in code points. */
export function findNameError(text: string): "nameRequired" | "nameTooLong" | null {
  const length = Array.from(normalizeName(text)).length;
  if (length === 0) return "nameRequired";
  return length > MAX_NAME_LENGTH ? "nameTooLong" : null;
}

/** The normalised name. Throws when it is empty or too long. */
export function parseName(text: string): string {
  if (findNameError(text)) {
    throw new RangeError(`name must have 1 to ${MAX_NAME_LENGTH} characters, received ${JSON.stringify(text)}`);
  }
  return normalizeName(text);
}

/** For names that come from a file, where rejecting a long one would help nobody. The result may be empty. */
export function truncateName(text: string): string {
  const name = normalizeName(text);
  return name.length <= MAX_NAME_LENGTH ? name : Array.from(name).slice(0, MAX_NAME_LENGTH).join("").trimEnd();
}
