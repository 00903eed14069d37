import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { resolveExistingPath, runCommand } from "@dev/cli/command-line";
import { createTileServer } from "@dev/regions/tile-server";
import { createRequestListener, LOOPBACK_HOST, startHttpServer } from "./http-tile-server";

const USAGE = "npm run region:serve -- --input AREA.mbtiles [--host ADDRESS] [--port PORT]";

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      input: { type: "string" },
      host: { type: "string", default: LOOPBACK_HOST },
      port: { type: "string", default: "8090" },
    },
  });
  if (!values.input) throw new Error(`--input is required. Usage: ${USAGE}`);

  const tileServer = await createTileServer(await readFile(resolveExistingPath("--input", values.input)));
  const { tileSourceUrl } = await startHttpServer(createRequestListener(tileServer), {
    host: values.host,
    port: Number(values.port),
  });
  console.log(`Tile source: ${tileSourceUrl}`);
});
