import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { truncateName } from "@/domain/text/name";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import { createTracePoint } from "@test/create-trace-point";
import { fc } from "@test/seeded-properties";
import {
  createPointFormatter,
  formatGpxStart,
  formatTrackStart,
  formatWaypoint,
  GPX_END,
  TRACK_END,
} from "../gpx-writer";
import { readGpx } from "./read-gpx";

const WAYPOINT = { name: "Hut", note: "", symbol: "Lodge", lat: 68, lon: 24, altM: 480, createdAt: Date.UTC(2026, 0) };

function writeGpx(pointFields: Partial<TracePoint>[], name = "Trek"): string {
  const points = pointFields.map(createTracePoint);
  return formatTrackStart({ name } as Trace, "standard") + createPointFormatter("standard")(points) + TRACK_END;
}

it("writes the expected document for a trace of two segments", () => {
  const ts = Date.UTC(2026, 8, 12, 10);

  expect(
    writeGpx(
      [
        { altM: 809, ts },
        { segment: 1, ts: ts + 1500 },
      ],
      "Pöyris & <Näkkälä>",
    ),
  ).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Taival" xmlns="http://www.topografix.com/GPX/1/1">
<trk>
<name>Pöyris &amp; &lt;Näkkälä&gt;</name>
<trkseg>
<trkpt lat="68" lon="24"><ele>809</ele><time>2026-09-12T10:00:00.000Z</time></trkpt>
</trkseg>
<trkseg>
<trkpt lat="68" lon="24"><time>2026-09-12T10:00:01.500Z</time></trkpt>
</trkseg>
</trk>
</gpx>
`,
  );
});

it("starts a segment that begins on a new page", () => {
  const formatPoints = createPointFormatter("standard");
  formatPoints([createTracePoint({ segment: 3 })]);

  expect(formatPoints([createTracePoint({ segment: 4 })])).toMatch(/^<\/trkseg>\n<trkseg>\n<trkpt/);
});

it.each([
  [0.0000005, "0.0000005"],
  [-1e-12, "0"],
  [180, "-180"],
  [179.9999999999, "-180"],
  [180.001, "-179.999"],
])("writes the longitude %p as %s", (lon, expectedText) => {
  expect(writeGpx([{ lon }])).toContain(`lon="${expectedText}"`);
});

it.each([Date.parse("0000-01-01T00:00:00Z"), 0, NaN])("omits the corrupt time %p", (ts) => {
  expect(writeGpx([{ ts }])).not.toContain("<time>");
});

it("omits characters that XML cannot represent", () => {
  expect(formatWaypoint({ ...WAYPOINT, note: "a\u0000\u000b\uffffb" })).toContain("<desc>ab</desc>");
});

it("keeps a waypoint through a round trip", () => {
  const waypoint = { ...WAYPOINT, note: "Key under\r\nthe <mat> ]]>" };

  expect(readGpx(formatGpxStart("standard") + formatWaypoint(waypoint) + GPX_END).waypoints).toEqual([waypoint]);
});

it("keeps any name through a round trip", () => {
  const unit = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 1 }),
    fc.constantFrom("&", "<", "]]>", "&#65;", "&lt;"),
  );

  fc.assert(
    fc.property(fc.string({ unit }).map(truncateName), (name) => {
      expect(readGpx(writeGpx([{}], name)).tracks[0]?.name).toBe(name);
    }),
  );
});

it("keeps any point through a round trip, to within a millimetre", () => {
  const arbitraryPoint = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    altM: fc.double({ min: -500, max: 9000, noNaN: true }),
    ts: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2090, 0) }),
  });

  fc.assert(
    fc.property(arbitraryPoint, (point) => {
      const readPoint = readGpx(writeGpx([point])).tracks[0]?.points[0];

      expect(readPoint).toMatchObject({
        lat: expect.closeTo(point.lat, 8),
        altM: expect.closeTo(point.altM, 2.9),
        ts: point.ts,
      });
      expect(normalizeSignedAngleDeg((readPoint?.lon ?? NaN) - point.lon)).toBeCloseTo(0, 8);
    }),
  );
});

it("writes every number as a plain decimal", () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (value) => {
      expect(writeGpx([{ lat: value, altM: value }])).toMatch(/lat="-?\d+(\.\d+)?" lon="24"><ele>-?\d+(\.\d+)?</);
    }),
  );
});
