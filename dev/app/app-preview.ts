import { UnsupportedSchemaError } from "@/storage/app-database";
import type { FeaturePreview } from "@dev/browser/feature-preview";
import { NOTICE_SCENARIOS } from "./notice-scenarios";

export const appPreview: FeaturePreview = {
  scenarios: {
    ...NOTICE_SCENARIOS,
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
