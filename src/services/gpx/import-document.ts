import { getBaseName } from "@/domain/gpx/file-names";
import type { GpxWaypoint, ParsedPoint, ParsedTrack } from "@/domain/gpx/gpx-content";
import { createGpxReader } from "@/domain/gpx/gpx-reader";
import { createTextDecoder } from "@/domain/gpx/text-decoder";
import { createTimeFilter } from "@/domain/gpx/time-filter";
import { truncateName } from "@/domain/text/name";
import { i18n } from "@/i18n";
import type { ByteStream } from "./file-reader";
import type { ImportBatch } from "./import-batch";
import type { StagedTrace } from "./staged-trace";

function getDefaultTraceName(path: string): string {
  return truncateName(getBaseName(path).replace(/\.gpx$/i, "")) || i18n.t("gpx.unnamedTrace");
}

/** Adds the content of one GPX document to `batch`. */
export async function importDocument(batch: ImportBatch, path: string, slices: ByteStream): Promise<void> {
  await batch.startDocument();
  const defaultName = getDefaultTraceName(path);
  const endedTracks: { stagedTrace: StagedTrace; track: ParsedTrack }[] = [];
  const waypoints: GpxWaypoint[] = [];
  let currentTrace = batch.startTrace();
  const decodeText = createTextDecoder();

  const timeFilter = createTimeFilter((point: ParsedPoint) => currentTrace.addPoint(point));
  const reader = createGpxReader({
    onPoint: timeFilter.addPoint,
    onWaypoint: (waypoint) => waypoints.push(waypoint),
    onTrackEnd({ name, details }) {
      timeFilter.endTrack();
      endedTracks.push({ stagedTrace: currentTrace, track: { name: truncateName(name) || defaultName, details } });
      currentTrace = batch.startTrace();
    },
  });

  // The reader's callbacks are synchronous, so what they collect is stored between slices.
  async function storeParsedContent(): Promise<void> {
    for (const { stagedTrace, track } of endedTracks.splice(0)) await batch.addTrace(stagedTrace, track);
    await currentTrace.storeFullPages();
    await batch.addWaypoints(waypoints.splice(0));
  }

  for await (const slice of slices) {
    reader.write(decodeText(slice));
    await storeParsedContent();
  }
  reader.end();
  await storeParsedContent();
}
