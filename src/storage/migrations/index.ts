import { CREATE_TRACES } from "./001-traces";
import { CREATE_TRIP } from "./002-trip";
import { CREATE_TRACE_SUMMARIES } from "./003-trace-summaries";
import { CREATE_WAYPOINTS } from "./004-waypoints";
import { CREATE_IMPORTS } from "./005-imports";
import { CREATE_REGIONS } from "./006-regions";
import { CREATE_REGION_DOWNLOADS } from "./007-region-downloads";
import { CREATE_NAVIGATION } from "./008-navigation";
import { ADD_WAYPOINT_SEARCH } from "./009-waypoint-search";
import { INDEX_WAYPOINT_DUPLICATES } from "./010-waypoint-duplicates";
import { CREATE_FIX_KEYS } from "./011-fix-keys";

/** `PRAGMA user_version` is the number of migrations applied. A released migration is never edited: append one. */
export const MIGRATIONS: readonly string[] = [
  CREATE_TRACES,
  CREATE_TRIP,
  CREATE_TRACE_SUMMARIES,
  CREATE_WAYPOINTS,
  CREATE_IMPORTS,
  CREATE_REGIONS,
  CREATE_REGION_DOWNLOADS,
  CREATE_NAVIGATION,
  ADD_WAYPOINT_SEARCH,
  INDEX_WAYPOINT_DUPLICATES,
  CREATE_FIX_KEYS,
];
