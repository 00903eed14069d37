import { createGpx } from "@dev/gpx/sample-gpx";
import type { GpxWaypoint, ParsedPoint, ParsedTrack } from "../gpx-content";
import { createGpxReader } from "../gpx-reader";

export function readGpx(text: string, chunkLength = Infinity) {
  const tracks: (ParsedTrack & { points: ParsedPoint[] })[] = [];
  const waypoints: GpxWaypoint[] = [];
  const points: ParsedPoint[] = [];
  const reader = createGpxReader({
    onPoint: (point) => points.push(point),
    onTrackEnd: (track) => tracks.push({ ...track, points: points.splice(0) }),
    onWaypoint: (waypoint) => waypoints.push(waypoint),
  });
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    reader.write(text.slice(offset, offset + chunkLength));
  }
  reader.end();
  return { tracks, waypoints };
}

export function readTrack(content: string) {
  return readGpx(createGpx(`<trk>${content}</trk>`)).tracks[0];
}

export function readPoint(attributes: string, content = "") {
  return readTrack(`<trkseg><trkpt ${attributes}>${content}</trkpt></trkseg>`)?.points[0];
}

export function catchError(read: () => unknown): unknown {
  try {
    read();
    return null;
  } catch (error) {
    return error;
  }
}
