import type { FeaturePreview } from "@dev/browser/feature-preview";
import { pickBrowserFile } from "./browser-file-picker";
import { loadHelsinkiBytes } from "./helsinki-asset";
import { SAMPLE_TILE_SOURCE_URL, serveHelsinkiTiles, SAMPLE_TILE_ORIGIN } from "./helsinki-region";
import { installRegion } from "./install-region";
import { REGION_FAILURE_SCENARIOS } from "./region-failure-scenarios";
import { REGION_SCENARIOS } from "./region-scenarios";

export const regionsPreview: FeaturePreview = {
  scenarios: { ...REGION_SCENARIOS, ...REGION_FAILURE_SCENARIOS },
  settings: { tileSourceUrl: SAMPLE_TILE_SOURCE_URL },
  configure({ adapters }) {
    adapters.network.servers.set(SAMPLE_TILE_ORIGIN, serveHelsinkiTiles);
  },
  createAdapters: ({ adapters: { regionFiles } }) => ({
    regionFiles: {
      ...regionFiles,
      pickFile: () => (regionFiles.nextPickedFile ? regionFiles.pickFile() : pickBrowserFile()),
    },
  }),
  async addSampleData(app) {
    await installRegion(app, "helsinki.mbtiles", await loadHelsinkiBytes());
  },
};
