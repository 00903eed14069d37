import { parseArgs } from "node:util";
import { resolveArgumentPath, resolveExistingPath, runCommand } from "@dev/cli/command-line";
import { buildRegion } from "./region-builder";

const USAGE =
  "npm run region:build -- --input AREA.osm.pbf --output AREA.mbtiles [--name NAME] [--sea-polygons FILE.shp]";

runCommand(async () => {
  const stringOption = { type: "string" } as const;
  const { values } = parseArgs({
    options: { input: stringOption, output: stringOption, name: stringOption, "sea-polygons": stringOption },
  });
  if (!values.input || !values.output) throw new Error(`--input and --output are required. Usage: ${USAGE}`);
  if (!values.output.endsWith(".mbtiles")) throw new Error(`--output must end in .mbtiles, received ${values.output}`);

  const outputPath = resolveArgumentPath(values.output);
  await buildRegion({
    inputPath: resolveExistingPath("--input", values.input),
    outputPath,
    name: values.name,
    seaPolygonsPath: values["sea-polygons"] && resolveExistingPath("--sea-polygons", values["sea-polygons"]),
    shouldPrintProgress: true,
  });
  console.log(`Wrote ${outputPath}`);
});
