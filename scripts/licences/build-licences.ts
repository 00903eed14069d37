import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { groups, sort } from "d3-array";
import { dependencies } from "../../package.json";
import { type InstalledPackage, listBundledSources, listPackages, PLATFORMS } from "./bundle-contents";
import { unwrapLines } from "./unwrap-lines";

// Writes the content of the Licences screen. It has no versions, so that most upgrades leave it unchanged.

const OUTPUT_PATH = "src/assets/licences/licences.json";
const FONT_PACKAGE_NAMES = ["@expo-google-fonts/inter", "@mdi/font"];
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Manifest {
  license?: string;
  author?: string | { name: string };
}

function readPackage({ name, directory }: InstalledPackage) {
  const { license, author } = JSON.parse(readFileSync(`${directory}/package.json`, "utf8")) as Manifest;
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapLines(readFileSync(`${directory}/${fileName}`, "utf8")));
  const authorName = typeof author === "object" ? author.name : author;
  // A licence file names the copyright holder itself.
  return { name, licenceId: license, author: texts.length === 0 ? authorName : undefined, texts };
}

const installedPackages = [
  ...listPackages(PLATFORMS.flatMap(listBundledSources)),
  ...[...Object.keys(dependencies), ...FONT_PACKAGE_NAMES].map((name) => ({ name, directory: `node_modules/${name}` })),
];
const entries = sort(
  installedPackages,
  ({ name }) => name,
  ({ directory }) => directory,
).map(readPackage);

const packagesByName = new Map(entries.map(({ texts, ...summary }) => [summary.name, summary]));
const licenceFiles = entries.flatMap(({ name, texts }) => texts.map((text) => ({ name, text })));
const licences = groups(licenceFiles, ({ text }) => text).map(([text, files]) => ({
  packageNames: [...new Set(files.map(({ name }) => name))],
  text,
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages: [...packagesByName.values()], licences }, null, 2)}\n`);
