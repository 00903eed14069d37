import { readFileSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import { LOGO } from "@/constants/logo";
import { DARK_PALETTE } from "@/constants/palette";
import watchTexts from "@dev/watch/watch-texts.json";
import { listNativeSources } from "./list-sources";

const WEAR_DIRECTORY = "wear/src/main";
const PHONE_DIRECTORY = "modules/taival-wear-link/android/src/main";

/** Maps the first capture group of each match to the second. */
function readEntries(filePath: string, pattern: RegExp): Record<string, string> {
  const matches = [...readFileSync(filePath, "utf8").matchAll(pattern)];
  return Object.fromEntries(matches.map(([, key = "", value = ""]) => [key, value]));
}

function listAndroidSources(directory: string): string[] {
  return [".kt", ".xml"].flatMap(listNativeSources).filter((filePath) => filePath.startsWith(directory));
}

function findMatches(directory: string, pattern: RegExp): RegExpExecArray[] {
  return listAndroidSources(directory).flatMap((filePath) => [...readFileSync(filePath, "utf8").matchAll(pattern)]);
}

const readWearColors = () => readEntries(`${WEAR_DIRECTORY}/res/values/colors.xml`, /name="(\w+)">(#\w+)</g);

it.each(listNativeSources(".xml"))("parses %s", async (filePath) => {
  await expect(XML.parseXMLAsync(readFileSync(filePath, "utf8"))).resolves.not.toBeNull();
});

describe.each([
  ["en", "values"],
  ["fi", "values-fi"],
] as const)("the %s texts", (language, valuesDirectory) => {
  it("are the same on Wear OS as on the stand-in", () => {
    const texts = readEntries(`${WEAR_DIRECTORY}/res/${valuesDirectory}/strings.xml`, /name="(\w+)">(.+)</g);

    expect(texts).toEqual(watchTexts[language]);
  });

  it("are the same on Apple Watch as on the stand-in", () => {
    const texts = readEntries(`targets/watch/${language}.lproj/Localizable.strings`, /^"(\w+)" = "(.+)";$/gm);

    expect(texts).toEqual(watchTexts[language]);
  });
});

it("takes the Wear OS colours from the dark palette", () => {
  expect({ ...DARK_PALETTE, launcherBackground: LOGO.backgroundColor }).toMatchObject(readWearColors());
});

it("gives Apple Watch the same colours as Wear OS", () => {
  const { launcherBackground, ...expectedColors } = readWearColors();
  const entries = Object.entries(readEntries("targets/watch/Palette.swift", /let (\w+) = createColor\(0x(\w+)\)/g));

  expect(Object.fromEntries(entries.map(([name, hex]) => [name, `#${hex}`]))).toEqual(expectedColors);
});

it("draws the logo's ridge on the Wear OS icon", () => {
  expect(readFileSync(`${WEAR_DIRECTORY}/res/drawable/launcher_foreground.xml`, "utf8")).toContain(LOGO.ridge.path);
});

it("defines exactly the resources that the Wear OS app refers to", () => {
  const formatName = ([, type, name]: RegExpExecArray) => `${type}/${name}`;
  const valueNames = findMatches(WEAR_DIRECTORY, /<(string|color|style) name="([\w.]+)"/g).map(formatName);
  const fileNames = listAndroidSources(`${WEAR_DIRECTORY}/res`)
    .map((filePath) => `${path.basename(path.dirname(filePath)).split("-")[0]}/${path.basename(filePath, ".xml")}`)
    .filter((name) => !name.startsWith("values/"));
  const references = findMatches(WEAR_DIRECTORY, /(?:\bR\.|@)(string|color|style|drawable|layout|mipmap)[./]([\w.]+)/g);

  // View binding refers to the root layout through a generated class.
  expect(new Set([...references.map(formatName), "layout/trip_screen"])).toEqual(
    new Set([...valueNames, ...fileNames]),
  );
});

it("declares the system library that ambient mode needs on Wear OS", () => {
  const libraries = findMatches(WEAR_DIRECTORY, /<uses-library android:name="([\w.]+)"/g).map(([, name]) => name);

  expect(libraries).toEqual(["com.google.android.wearable"]);
});

it.each([WEAR_DIRECTORY, PHONE_DIRECTORY])("uses the protocol's paths and capabilities in %s", (directory) => {
  const names = findMatches(directory, /\/taival\/\w+|taival_\w+/g).map(([name]) => name);

  expect(names.sort()).toEqual(["/taival/reply", "/taival/request", "taival_phone", "taival_watch"]);
});
