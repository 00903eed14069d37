import type { GpxPoint } from "../gpx-content";
import { createTimeFilter } from "../time-filter";

const START_MS = Date.UTC(2026, 8, 12, 9);
const DAY_SEC = 86_400;

/** Times are seconds from an arbitrary start. */
function filterTimes(...tracks: (number | null)[][]): (number | null)[] {
  const points: GpxPoint[] = [];
  const filter = createTimeFilter((point) => points.push(point));
  for (const timesSec of tracks) {
    for (const timeSec of timesSec) {
      filter.addPoint({
        segment: 0,
        lat: 68,
        lon: 24,
        altM: null,
        ts: timeSec === null ? null : START_MS + timeSec * 1000,
      });
    }
    filter.endTrack();
  }
  return points.map(({ ts }) => (ts === null ? null : (ts - START_MS) / 1000));
}

it.each([
  ["ahead of its neighbours", [0, 3600, 2], [0, null, 2]],
  ["behind its neighbours", [0, -3600, 2], [0, null, 2]],
  ["years before the rest", [-7000 * DAY_SEC, 1, 2], [null, 1, 2]],
  ["years after the rest", [0, 1, 7000 * DAY_SEC], [0, 1, null]],
])("discards a single time %s", (_description, timesSec, expectedTimesSec) => {
  expect(filterTimes(timesSec)).toEqual(expectedTimesSec);
});

it.each([
  ["a clock correction", [0, 300, -300, -299]],
  ["a gap of months", [0, 1, 90 * DAY_SEC, 90 * DAY_SEC + 1]],
  ["a last point on the next day", [0, 1, DAY_SEC]],
  ["two swapped seconds", [0, 2, 1, 3]],
  ["a missing time", [0, null, 2]],
  ["a single point", [0]],
])("keeps the times of a track with %s", (_description, timesSec) => {
  expect(filterTimes(timesSec)).toEqual(timesSec);
});

it("does not compare times across tracks", () => {
  expect(filterTimes([0, 3600], [2, 3])).toEqual([0, 3600, 2, 3]);
});
