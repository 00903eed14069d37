import type { Destination } from "@/domain/navigation/destination";

/** Inside the sample Helsinki region. */
export const LIBRARY: Destination = {
  label: "Töölönlahdenkatu 4",
  detail: "00100 Helsinki",
  lat: 60.1737,
  lon: 24.938,
  source: "address",
};

/** Outside the sample Helsinki region. */
export const NATIONAL_PARK: Destination = {
  label: "Nuuksiontie 84",
  detail: "02820 Espoo",
  lat: 60.2936,
  lon: 24.5573,
  source: "address",
};

/** Days away on foot. */
export const DISTANT_HUT: Destination = { label: "Evo", lat: 61.2, lon: 25.1, source: "place", placeKind: "hut" };

/** Oldest first. */
export const SAMPLE_RECENTS: Destination[] = [
  NATIONAL_PARK,
  { label: "Kaisaniemen puisto", lat: 60.1741, lon: 24.9455, source: "place", placeKind: "poi" },
  { label: "Aino Virtanen", detail: "Unioninkatu 29, 00170 Helsinki", lat: 60.17035, lon: 24.9513, source: "contact" },
  LIBRARY,
];
