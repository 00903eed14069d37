import { appPreview } from "@dev/app/app-preview";
import { dashboardPreview } from "@dev/dashboard/dashboard-preview";
import { glassesPreview } from "@dev/glasses/glasses-preview";
import { gpxPreview } from "@dev/gpx/gpx-preview";
import { mapPreview } from "@dev/map/map-preview";
import { navigationPreview } from "@dev/navigation/navigation-preview";
import { regionsPreview } from "@dev/regions/regions-preview";
import { routingPreview } from "@dev/routing/routing-preview";
import { settingsPreview } from "@dev/settings/settings-preview";
import { tracesPreview } from "@dev/traces/traces-preview";
import { trekPreview } from "@dev/trek/trek-preview";
import { tripPreview } from "@dev/trip/trip-preview";
import { watchPreview } from "@dev/watch/watch-preview";
import type { FeaturePreview, Scenario } from "./feature-preview";

/** Sample data is added, and panel sections are shown, in this order. */
export const FEATURE_PREVIEWS: FeaturePreview[] = [
  regionsPreview,
  mapPreview,
  routingPreview,
  tracesPreview,
  gpxPreview,
  tripPreview,
  navigationPreview,
  glassesPreview,
  watchPreview,
  trekPreview,
  dashboardPreview,
  settingsPreview,
  appPreview,
];

export const SCENARIOS = new Map<string, Scenario>(
  FEATURE_PREVIEWS.flatMap(({ scenarios }) => Object.entries(scenarios)),
);
