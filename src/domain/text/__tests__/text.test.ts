import { findNameError, parseName, truncateName } from "@/domain/text/name";
import { normalizeSearchText } from "@/domain/text/search-text";

it.each([
  [" \n", "nameRequired"],
  ["a", null],
  ["⛰".repeat(30) + "🏕".repeat(30), null],
  ["a".repeat(61), "nameTooLong"],
])("validates the name %j as %s", (name, expectedError) => {
  expect(findNameError(name)).toBe(expectedError);
});

it("puts a pasted name on one line", () => {
  expect(parseName(" Hetta –\r\n\tPallas ")).toBe("Hetta – Pallas");
});

it("truncates a name without splitting a character", () => {
  expect(truncateName("🏕".repeat(61))).toBe("🏕".repeat(60));
});

it("removes case and diacritics from search text", () => {
  expect(normalizeSearchText("Pfälzerhütte Tromsø")).toBe("pfalzerhutte tromso");
});
