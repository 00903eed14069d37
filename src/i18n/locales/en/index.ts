import common from "./common.json";
import dashboard from "./dashboard.json";
import glasses from "./glasses.json";
import gpx from "./gpx.json";
import map from "./map.json";
import navigation from "./navigation.json";
import regions from "./regions.json";
import routing from "./routing.json";
import settings from "./settings.json";
import traces from "./traces.json";
import trek from "./trek.json";
import trip from "./trip.json";
import watch from "./watch.json";

export const en = {
  common,
  dashboard,
  glasses,
  gpx,
  map,
  navigation,
  regions,
  routing,
  settings,
  traces,
  trek,
  trip,
  watch,
};
