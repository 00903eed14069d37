import { parseTraceDetails } from "../backup-details";
import type { TraceDetails } from "../gpx-content";

const DETAILS: TraceDetails = {
  createdAt: Date.UTC(2026, 8, 12, 10),
  endedAt: Date.UTC(2026, 8, 12, 11),
  distanceM: 4000,
  durationMs: 3_600_000,
  ascentM: 120,
  descentM: 80,
  maxSpeedMps: 1.6,
  altMaxM: 420,
  altMinM: 300,
  pointCount: 720,
  isUnfinished: false,
};

it("parses the details of a trace", () => {
  expect(parseTraceDetails(JSON.stringify(DETAILS))).toEqual(DETAILS);
});

it("rejects an altitude that overflows to infinity", () => {
  expect(parseTraceDetails(JSON.stringify(DETAILS).replace('"altMaxM":420', '"altMaxM":1e999'))).toBeNull();
});
