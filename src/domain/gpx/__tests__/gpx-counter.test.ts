import { max } from "d3-array";
import { MIN_TRACE_POINT_COUNT } from "@/domain/traces/trace";
import { createGpx, createTrackElement, createWaypointElement } from "@dev/gpx/sample-gpx";
import { fc } from "@test/seeded-properties";
import { type ContentCounts, createGpxCounter } from "../gpx-counter";
import { readGpx } from "./read-gpx";

const WAYPOINT = createWaypointElement("Hut");

function countContent(text: string, chunkLength = Infinity): ContentCounts {
  const counts = { traceCount: 0, waypointCount: 0, maxPointCount: 0 };
  const countText = createGpxCounter(counts);
  for (let offset = 0; offset < text.length; offset += chunkLength) countText(text.slice(offset, offset + chunkLength));
  return counts;
}

it("counts waypoints, traces and the points of the longest trace", () => {
  const gpx = createGpx(WAYPOINT.repeat(3) + createTrackElement(5) + createTrackElement(2));

  expect(countContent(gpx)).toEqual({ waypointCount: 3, traceCount: 2, maxPointCount: 5 });
});

it("does not count a track of one point as a trace", () => {
  expect(countContent(createGpx(createTrackElement(1))).traceCount).toBe(0);
});

it.each([
  ["a prefix", '<g:wpt lat="1" lon="2"></g:wpt>'],
  ["no end tag", '<wpt lat="1" lon="2"/>'],
  ["spaces in its tags", '<wpt\nlat="1" lon="2" ></wpt >'],
  ["the end of a tag in an attribute", `<wpt a='/>' lat="1" lon="2"></wpt>`],
  ["tags in its CDATA", `<wpt lat="1" lon="2"><desc><![CDATA[</wpt>${WAYPOINT}]]></desc></wpt>`],
  ["waypoints in its extensions", `<wpt lat="1" lon="2"><extensions>${WAYPOINT.repeat(2)}</extensions></wpt>`],
])("counts each waypoint with %s once", (_description, element) => {
  expect(countContent(createGpx(element.repeat(2))).waypointCount).toBe(2);
});

it.each([
  ["a comment", `<!-- ${WAYPOINT} -->`],
  ["CDATA", `<![CDATA[${WAYPOINT}]]>`],
  ["a processing instruction", `<?template ${WAYPOINT} ?>`],
  ["an extension", `<extensions>${WAYPOINT}</extensions>`],
])("ignores a waypoint in %s", (_description, markup) => {
  expect(countContent(createGpx(WAYPOINT + markup + WAYPOINT)).waypointCount).toBe(2);
});

it("ignores a waypoint in an entity's declaration", () => {
  expect(countContent(`<!DOCTYPE gpx [<!ENTITY huts '<gpx>${WAYPOINT}'>]><gpx/>`).waypointCount).toBe(0);
});

it("stops counting at a comment that is too long to buffer", () => {
  const gpx = createGpx(`${WAYPOINT}<!--${WAYPOINT.repeat(5000)}-->${WAYPOINT}`);

  expect(countContent(gpx, 8192).waypointCount).toBe(1);
});

it("agrees with the reader on any well-formed document, in chunks of any length", () => {
  const { content } = fc.letrec<{ content: string; element: string }>((tie) => ({
    content: fc
      .array(
        fc.oneof(
          { maxDepth: 4 },
          fc.constantFrom("\n", "/>", "'", "<!--</wpt><wpt >-->", "<![CDATA[</trkpt>]]>", "<?a <trk>?>"),
          { arbitrary: tie("element"), weight: 8 },
        ),
        { maxLength: 4 },
      )
      .map((nodes) => nodes.join("")),
    element: fc
      .tuple(
        fc.constantFrom("wpt", "g:wpt", "wpts", "trk", "trkseg", "trkpt", "rte", "rtept", "name", "extensions"),
        fc.constantFrom(' lat="1" lon="2"', "\nlat='1' lon='2' a='>'"),
        fc.option(tie("content")),
        fc.constantFrom(">", ">", " >"),
        fc.integer({ min: 1, max: 2 }),
      )
      .map(([name, attributes, children, tagEnd, repeatCount]) => {
        const ending = children === null ? "/>" : `>${children}</${name}${tagEnd}`;
        return `<${name}${attributes}${ending}`.repeat(repeatCount);
      }),
  }));

  fc.assert(
    fc.property(content.map(createGpx), fc.integer({ min: 1, max: 2000 }), (gpx, chunkLength) => {
      const { tracks, waypoints } = readGpx(gpx);

      expect(countContent(gpx, chunkLength)).toEqual({
        waypointCount: waypoints.length,
        traceCount: tracks.filter(({ points }) => points.length >= MIN_TRACE_POINT_COUNT).length,
        maxPointCount: max(tracks, ({ points }) => points.length) ?? 0,
      });
    }),
    { numRuns: 500 },
  );
});
