import { parseAngles } from "./parse-angles";
import { parseTm35fin } from "./parse-grids";
import type { ParsedCoordinates } from "./parsed-coordinates";

/** Google Maps' and Apple Maps' parameters, in order of precedence. */
const POSITION_PARAMETERS = ["destination", "daddr", "coordinate", "query", "q"];

/** In a URL a comma always separates, and a third number is the altitude. */
function parseUrlPair(text: string): ParsedCoordinates | null {
  const [, lat, lon] = /^(?:loc:)? ?(-?[\d.]+)(?:,|%2C)[ +]?(-?[\d.]+)(?:,-?[\d.]+)?$/i.exec(text) ?? [];
  return lat && lon ? parseAngles(`${lat}°; ${lon}°`) : null;
}

/** The URL's path and `q` parameter. Null unless `text` begins with a `geo:` URL. */
export function splitGeoUrl(text: string): { path: string; query: string } | null {
  const [url, path = "", queryString] = /^\s*geo:([^;?]*)[^?]*\??(.*)$/i.exec(text) ?? [];
  return url ? { path, query: new URLSearchParams(queryString).get("q") ?? "" } : null;
}

/** RFC 5870, and Android's `geo:0,0?q=lat,lon(label)`. Other text may precede the URL, as in a shared position. */
export function parseGeoUrl(text: string): ParsedCoordinates | null {
  const { path = "", query = "" } = splitGeoUrl(text.slice(Math.max(0, text.search(/geo:/i)))) ?? {};
  const [, queryPair = "", queryLabel] = /^(.*?)\s*(?:\((.*)\))?$/.exec(query) ?? [];

  const queryResult = parseUrlPair(queryPair);
  if (queryResult) return { ...queryResult, ...(queryLabel && { label: queryLabel }) };
  const isPlaceholder = /^[0.]+,[0.]+$/.test(path);
  const pathResult = isPlaceholder ? null : parseUrlPair(path);
  return pathResult && { ...pathResult, ...(query && { label: queryLabel ?? query }) };
}

/** `ll` is a marker, except in Google Maps and beside a destination, where it is the view's centre. */
function parseLlMarker(path: string, parameters: URLSearchParams): ParsedCoordinates | null {
  const hasMarker = !/^[^/]*\bgoogle\./i.test(path) && !parameters.has("daddr");
  return hasMarker ? parseUrlPair(parameters.get("ll") ?? "") : null;
}

function parseGoogleMarker(path: string): ParsedCoordinates | null {
  const [, markerLat = "", markerLon = ""] = /^.*!3d([-\d.]+)!4d([-\d.]+)/.exec(path) ?? [];
  const [, searchText = ""] = /\/maps\/(?:search|place)\/([^/]+)/.exec(path) ?? [];
  return parseUrlPair(`${markerLat},${markerLon}`) ?? parseUrlPair(searchText);
}

/** Other countries' maps use `n` and `e` too, for grids whose numbers overlap those of ETRS-TM35FIN. */
function parseKarttapaikkaMarker(path: string, parameters: URLSearchParams): ParsedCoordinates | null {
  const isFinnishHost = /^[^/]*\.fi(?:\/|$)/i.test(path);
  return isFinnishHost ? parseTm35fin(`N ${parameters.get("n") ?? ""} E ${parameters.get("e") ?? ""}`) : null;
}

/** The marker in a web map's link. Google's `@lat,lon` and OpenStreetMap's `#map` give only the view's centre. */
export function parseMapUrl(text: string): ParsedCoordinates | null {
  const unpunctuatedText = text.replace(/[.,)]{1,2}(?=\s|$)/g, "");
  const [url, path = "", queryString] = /https?:\/\/([^\s?#]*)\??([^\s#]*)/i.exec(unpunctuatedText) ?? [];
  if (!url) return null;

  const parameters = new URLSearchParams(queryString);
  const getParameter = (name: string) => parameters.get(name) ?? "";
  const openStreetMapMarker = parseUrlPair(`${getParameter("mlat")},${getParameter("mlon")}`);
  const karttapaikkaMarker = parseKarttapaikkaMarker(path, parameters);
  const parameterMarker = POSITION_PARAMETERS.map(getParameter).map(parseUrlPair).find(Boolean);
  const marker = parseGoogleMarker(path) ?? openStreetMapMarker ?? karttapaikkaMarker ?? parameterMarker;
  return marker ?? parseLlMarker(path, parameters) ?? { error: "unreadableLink" };
}
