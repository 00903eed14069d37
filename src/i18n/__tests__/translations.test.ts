import { en } from "@/i18n/locales/en";
import { fi } from "@/i18n/locales/fi";

function listPlaceholders(resource: unknown): unknown {
  if (typeof resource === "string") return [...new Set(resource.match(/{{\w+/g))].sort();
  return Object.fromEntries(Object.entries(resource as object).map(([key, value]) => [key, listPlaceholders(value)]));
}

it("has the same keys and placeholders in Finnish as in English", () => {
  expect(listPlaceholders(fi)).toEqual(listPlaceholders(en));
});

it("has only ASCII labels for the glasses, whose fonts lack other characters", () => {
  expect(JSON.stringify([en.glasses.display, fi.glasses.display])).toMatch(/^[ -~]+$/);
});
