import { parsePointDetails, parseTraceDetails } from "./backup-details";
import type { GpxWaypoint, ParsedPoint, ParsedTrack } from "./gpx-content";
import { type ElementRule, findChildRule, GPX_ELEMENT, removePrefix, SKIPPED_ELEMENT } from "./gpx-elements";
import { assertWithinLimit, ImportError } from "./import-error";
import { parseAltitude, parseLatitude, parseLongitude, parseTime } from "./parse-values";
import { createXmlStream, type TextSink, type XmlAttributes } from "./xml-stream";

interface GpxHandlers {
  /** `segment` counts from 0 within the track and skips empty segments. */
  onPoint: (point: ParsedPoint) => void;
  /** Follows the points of each track or route. */
  onTrackEnd: (track: ParsedTrack) => void;
  onWaypoint: (waypoint: GpxWaypoint) => void;
}

/** Many programs write the same text as both `cmt` and `desc`. */
function joinNotes(first: string, second: string): string {
  if (second.startsWith(first)) return second;
  return first.startsWith(second) ? first : `${first}\n${second}`;
}

/** Reads GPX 1.0 and 1.1 text in chunks of any size. It keeps no point. `write` and `end` throw `ImportError`. */
export function createGpxReader({ onPoint, onTrackEnd, onWaypoint }: GpxHandlers): TextSink {
  /** A stack of `depth` rules. It is indexed because `push` and `pop` are slow on Hermes. */
  const openRules: ElementRule[] = [];
  let depth = 0;
  let hasRoot = false;
  let hasDecimalCommas = false;
  let track: ParsedTrack = { name: "", details: null };
  let segment = 0;
  let isSegmentEmpty = true;
  let point: ParsedPoint = { segment, lat: 0, lon: 0, altM: null, ts: null, details: null };
  let labels = { name: "", note: "", symbol: "" };

  function openRoot(name: string): ElementRule {
    if (name !== "gpx") throw new ImportError(hasRoot ? "malformed" : "notGpx", `root must be gpx, received ${name}`);
    hasRoot = true;
    return GPX_ELEMENT;
  }

  function startPoint({ lat = "", lon = "" }: XmlAttributes): void {
    point = { segment, lat: parseLatitude(lat), lon: parseLongitude(lon), altM: null, ts: null, details: null };
    hasDecimalCommas ||= lat.includes(",");
  }

  function openElement(name: string, getAttributes: () => XmlAttributes): boolean {
    const parentRule = openRules[depth - 1];
    const rule = parentRule ? findChildRule(parentRule, name) : openRoot(removePrefix(name));
    openRules[depth] = rule;
    depth += 1;
    if (rule.kind === "point") {
      startPoint(getAttributes());
    } else if (rule.kind === "waypoint") {
      startPoint(getAttributes());
      labels = { name: "", note: "", symbol: "" };
    } else if (rule === SKIPPED_ELEMENT) {
      assertWithinLimit("elementDepth", depth);
    }
    return rule.hasText;
  }

  function closeElement(text: string): void {
    depth -= 1;
    switch (openRules[depth]?.kind) {
      case "altitude":
        point.altM = parseAltitude(text, hasDecimalCommas);
        break;
      case "time":
        point.ts = parseTime(text);
        break;
      case "point":
        isSegmentEmpty = false;
        onPoint(point);
        break;
      case "pointDetails":
        point.details = parsePointDetails(text);
        break;
      case "segment":
        if (!isSegmentEmpty) segment += 1;
        isSegmentEmpty = true;
        break;
      case "trackName":
        track.name = text;
        break;
      case "traceDetails":
        track.details = parseTraceDetails(text);
        break;
      case "track":
        onTrackEnd(track);
        track = { name: "", details: null };
        segment = 0;
        isSegmentEmpty = true;
        break;
      case "name":
        labels.name = text;
        break;
      case "note":
        labels.note = joinNotes(labels.note, text.trim());
        break;
      case "symbol":
        labels.symbol = text.trim();
        break;
      case "waypoint":
        onWaypoint({ ...labels, lat: point.lat, lon: point.lon, altM: point.altM, createdAt: point.ts });
        break;
      default:
    }
  }

  const xmlStream = createXmlStream({ openElement, closeElement });
  return {
    write: xmlStream.write,
    end() {
      xmlStream.end();
      if (!hasRoot) throw new ImportError("truncated", "the file ends before its root element");
    },
  };
}
