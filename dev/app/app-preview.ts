import { UnsupportedSchemaError } from "@/storage/app-database";
import type { FeaturePreview } from "@dev/browser/feature-preview";

export const appPreview: FeaturePreview = {
  scenarios: {
    "app-startup-failed": { isFreshInstall: true, startupError: new Error("database or disk is full") },
    "app-newer-data": { isFreshInstall: true, startupError: new UnsupportedSchemaError() },
    // Without its `traceId` parameter, the screen throws while rendering.
    "app-screen-failed": { isFreshInstall: true, screen: { name: "TraceDetail" } },
    "app-tab-failed": {
      isFreshInstall: true,
      tab: "Devices",
      async prepare({ runtime }) {
        runtime.watch.refreshState = () => {
          throw new Error("injected fault in an effect of the Devices screen");
        };
      },
    },
  },
};
