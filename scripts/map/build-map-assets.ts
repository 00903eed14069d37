import { writeFileSync } from "node:fs";
import path from "node:path";
import { zipSync } from "fflate";
import { buildBaseTiles } from "./base-tiles";
import { buildGlyphs } from "./glyphs";
import { buildSprites } from "./sprites";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/assets/map");

/** A fixed date makes the archive reproducible. Zip stores local time. */
const ARCHIVE_DATE = new Date(2026, 0, 1);

function writeAsset(fileName: string, bytes: Uint8Array): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(`${fileName}: ${(bytes.length / 1e6).toFixed(2)} MB`);
}

async function buildMapAssets(): Promise<void> {
  writeAsset("base.mbtiles", await buildBaseTiles());
  // Entries are not compressed: the app package compresses them, and the phone then has nothing to inflate in JS.
  const resources = { ...(await buildGlyphs()), ...buildSprites() };
  writeAsset("style-resources.zip", zipSync(resources, { level: 0, mtime: ARCHIVE_DATE }));
}

void buildMapAssets();
