import { fc } from "@test/seeded-properties";
import { measureTextWidth, transliterateText, truncateText } from "../display-text";

describe("transliterateText", () => {
  it.each([
    ["Äkäslompolo–Ylläs", "Akaslompolo-Yllas"],
    ["Čáhppesjávri", "Cahppesjavri"],
    ["Straße", "Strasse"],
    ["Østerdalen", "Osterdalen"],
    ["\u2212430", "-430"],
    ["2\u00a0108", "2 108"],
    ["2\u202f108", "2 108"],
    ["—", "--"],
    ["B&B", "B+B"],
    ["first\nsecond", "first second"],
    ["Route 富士山 5", "Route 5"],
  ])("converts %j to %j", (text, expectedText) => {
    expect(transliterateText(text)).toBe(expectedText);
  });

  it("returns printable ASCII for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        expect(transliterateText(text)).toMatch(/^[ -~]*$/);
      }),
    );
  });
});

describe("measureTextWidth", () => {
  it("reserves 10 % more than the 88 pixels of four digits and a point", () => {
    expect(measureTextWidth("12.84", "medium")).toBe(98);
  });
});

describe("truncateText", () => {
  const width = measureTextWidth("Mikonkatu", "small");

  it("keeps text that fits exactly", () => {
    expect(truncateText("Mikonkatu", "small", width)).toBe("Mikonkatu");
  });

  it("ends wider text in an ellipsis", () => {
    expect(truncateText("Mikonkatu", "small", width - 1)).toBe("Mikonka...");
  });
});
