import { spawn } from "node:child_process";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import which from "which";
import { prepareExtract } from "./prepare-extract";
import { createSeaShapefile } from "./sea/sea-shapefile";
import { storeRoutingLayers } from "./store-routing-layers";
import { createTilemakerConfig } from "./tilemaker-config";
import { waitForExit } from "./wait-for-exit";

const PROFILE_DIRECTORY = path.join(__dirname, "profile");
const DEBIAN_PACKAGES = { tilemaker: "tilemaker", osmium: "osmium-tool" };

interface BuildOptions {
  inputPath: string;
  outputPath: string;
  /** Defaults to the output's capitalised base name. */
  name?: string;
  /** A WGS 84 shapefile. By default, the sea is derived from the extract's coastline. */
  seaPolygonsPath?: string;
  shouldPrintProgress?: boolean;
}

function assertProgramsInstalled(): void {
  for (const [program, debianPackage] of Object.entries(DEBIAN_PACKAGES)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`${program} must be on PATH. Its Debian package is ${debianPackage}.`);
    }
  }
}

/** Converts an OSM extract to MBTiles. A failed build leaves `outputPath` as it was. */
export async function buildRegion(options: BuildOptions): Promise<void> {
  const { inputPath, outputPath, shouldPrintProgress } = options;
  const name = options.name ?? path.parse(outputPath).name.replace(/^./, (initial) => initial.toUpperCase());
  assertProgramsInstalled();

  // On the output's file system, so that the final rename is atomic.
  await mkdir(path.dirname(outputPath), { recursive: true });
  const workDirectory = await mkdtemp(path.resolve(`${outputPath}.build-`));
  try {
    const { extractPath, bounds } = await prepareExtract(inputPath, workDirectory);
    const seaPolygonsPath = options.seaPolygonsPath
      ? path.resolve(options.seaPolygonsPath)
      : await createSeaShapefile(extractPath, bounds, workDirectory);
    const configPath = path.join(workDirectory, "config.json");
    const tilesPath = path.join(workDirectory, "region.mbtiles");
    await writeFile(configPath, JSON.stringify(createTilemakerConfig({ name, seaPolygonsPath })));

    const tilemaker = spawn(
      "tilemaker",
      [`--input=${extractPath}`, `--output=${tilesPath}`, `--config=${configPath}`, `--bbox=${bounds.join()}`],
      // tilemaker loads process.lua, and Lua its modules, from the working directory.
      { cwd: PROFILE_DIRECTORY, stdio: ["ignore", shouldPrintProgress ? "inherit" : "ignore", "pipe"] },
    );
    await waitForExit(tilemaker);
    await storeRoutingLayers(tilesPath);
    await rename(tilesPath, outputPath);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
