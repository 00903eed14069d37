import type { MapColors } from "./map-colors";

/** `icon` names a Material Community icon. `subclasses` are values of the `poi` layer's attribute. */
function definePoiType<Icon extends string>(icon: Icon, color: keyof MapColors, minZoom: number, subclasses: string[]) {
  return { icon, color, minZoom, subclasses };
}

export type PoiType = ReturnType<typeof definePoiType>;

// Each list is in ascending `minZoom`, which is also descending priority.

/** These win a collision with a peak or a saddle, beside which a hut often stands. */
export const OVERNIGHT_POI_TYPES = [
  definePoiType("home", "shelter", 11, ["alpine_hut", "wilderness_hut"]),
  definePoiType("tent", "natureLabel", 12, ["camp_site"]),
  definePoiType("home-roof", "shelter", 13, ["shelter"]),
];

/** These win a collision with a street name. */
export const LANDMARK_POI_TYPES = [
  definePoiType("water", "waterLabel", 13, ["spring"]),
  definePoiType("waterfall", "waterLabel", 13, ["waterfall"]),
  definePoiType("binoculars", "natureLabel", 14, ["viewpoint"]),
  definePoiType("campfire", "shelter", 14, ["firepit", "bbq"]),
  definePoiType("tunnel", "terrainLabel", 14, ["cave_entrance"]),
  definePoiType("castle", "amenity", 14, ["castle", "ruins"]),
  definePoiType("train", "transport", 14, ["station", "halt"]),
  definePoiType("ferry", "transport", 14, ["ferry_terminal"]),
  definePoiType("hospital", "mountainTrail", 14, ["hospital"]),
];

/** These lose a collision with a street name. */
export const SERVICE_POI_TYPES = [
  definePoiType("cup-water", "waterLabel", 15, ["drinking_water"]),
  definePoiType("table-picnic", "natureLabel", 15, ["picnic_site"]),
  definePoiType("tree", "natureLabel", 15, ["park"]),
  definePoiType("bank", "amenity", 15, ["museum"]),
  definePoiType("star", "amenity", 15, ["attraction"]),
  definePoiType("cart", "amenity", 16, ["supermarket", "convenience"]),
  definePoiType("pill", "amenity", 16, ["pharmacy"]),
  definePoiType("human-male-female", "amenity", 16, ["toilets"]),
  definePoiType("parking", "transport", 16, ["parking"]),
  definePoiType("bed", "amenity", 17, ["hotel", "hostel", "guest_house", "motel", "chalet"]),
  definePoiType("bus", "transport", 17, ["bus_stop", "bus_station"]),
  definePoiType("tram", "transport", 17, ["tram_stop"]),
  definePoiType("silverware-fork-knife", "amenity", 17, ["restaurant", "fast_food"]),
  definePoiType("coffee", "amenity", 17, ["cafe"]),
];
