import { range } from "d3-array";
import { createGpx, createTrackElement } from "@dev/gpx/sample-gpx";
import { IMPORT_LIMITS } from "../import-error";
import { catchError, readGpx, readPoint, readTrack } from "./read-gpx";

const POINT = '<trkpt lat="68" lon="24"/>';
const MIXED_DOCUMENT = createGpx(`<!-- a <comment> -->
  <metadata><link href="https://example.com/?a>b"/></metadata>
  <wpt lat="1" lon="2"><name><![CDATA[<Hut>]]> &amp; sauna</name></wpt>
  ${createTrackElement(3, "Pöyris &#x1F3D4;")}`);

describe("structure", () => {
  it("reads a point's position, altitude and time", () => {
    const point = readPoint('lat="68.4123" lon="-23.5"', "<ele>809.5</ele><time>2026-09-12T10:00:00Z</time>");

    expect(point).toMatchObject({ lat: 68.4123, lon: -23.5, altM: 809.5, ts: Date.UTC(2026, 8, 12, 10) });
  });

  it("does not carry an altitude or time over to the next point", () => {
    const track = readTrack(`<trkpt lat="1" lon="2"><ele>5</ele><time>2026-09-12T10:00:00Z</time></trkpt>${POINT}`);

    expect(track?.points[1]).toMatchObject({ altM: null, ts: null });
  });

  it("numbers segments without counting empty ones", () => {
    const track = readTrack(`<trkseg/><trkseg>${POINT}${POINT}</trkseg><trkseg/><trkseg>${POINT}</trkseg>`);

    expect(track?.points.map(({ segment }) => segment)).toEqual([0, 0, 1]);
  });

  it("reads a route as a track", () => {
    const { tracks } = readGpx(
      createGpx('<rte><name>Plan</name><rtept lat="1" lon="2"><name>Turn</name></rtept></rte>'),
    );

    expect(tracks).toMatchObject([{ name: "Plan", points: [{ lat: 1, lon: 2 }] }]);
  });

  it("reads a name that follows the points", () => {
    expect(readTrack(`<trkseg>${POINT}</trkseg><name>Late</name>`)?.name).toBe("Late");
  });

  it("reads a waypoint", () => {
    const content = "<ele>480</ele><name>Hut</name><cmt>Open all</cmt><desc>Open all year</desc><sym>Lodge</sym>";

    expect(readGpx(createGpx(`<wpt lat="68" lon="24">${content}</wpt>`)).waypoints).toEqual([
      { lat: 68, lon: 24, altM: 480, createdAt: null, name: "Hut", note: "Open all year", symbol: "Lodge" },
    ]);
  });

  it("uses a waypoint's comment when its description is empty", () => {
    const { waypoints } = readGpx(createGpx('<wpt lat="68" lon="24"><cmt>Spring</cmt><desc/></wpt>'));

    expect(waypoints[0]?.note).toBe("Spring");
  });

  it("keeps both a waypoint's comment and its description when they differ", () => {
    const { waypoints } = readGpx(
      createGpx('<wpt lat="68" lon="24"><cmt>Key under the step</cmt><desc>Hut</desc></wpt>'),
    );

    expect(waypoints[0]?.note).toBe("Key under the step\nHut");
  });

  it("ignores namespace prefixes", () => {
    expect(readGpx('<g:gpx xmlns:g="x"><g:wpt lat="1" lon="2"/></g:gpx>').waypoints).toHaveLength(1);
  });

  it("accepts the non-ASCII field names that QGIS writes", () => {
    expect(readTrack(`<extensions><ogr:päivä>1</ogr:päivä></extensions>${POINT}`)?.points).toHaveLength(1);
  });

  it("ignores elements with GPX names inside extensions", () => {
    const point = readPoint('lat="1" lon="2"', "<ele>5</ele><extensions><x:ele>99</x:ele></extensions>");

    expect(point?.altM).toBe(5);
  });

  it.each([
    ["P&#246;yris &amp; &lt;N&#xE4;&gt;", "Pöyris & <Nä>"],
    ["&#127956; &#x1F3D4; &#55356;&#57300;", "🏔 🏔 🏔"],
    ["&amp;#127956;", "&#127956;"],
    ["<![CDATA[A &amp; <B>]]>", "A &amp; <B>"],
    ["Fish & chips", "Fish & chips"],
    ["A <b>long</b> day", "A long day"],
  ])("decodes the name %s", (text, expectedName) => {
    expect(readTrack(`<name>${text}</name>`)?.name).toBe(expectedName);
  });

  it("does not expand entities that the document declares", () => {
    const { tracks } = readGpx('<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><trk><name>&a;</name></trk></gpx>');

    expect(tracks[0]?.name).toBe("&a;");
  });

  it("gives the same result for every chunk length", () => {
    const expected = readGpx(MIXED_DOCUMENT);

    for (const chunkLength of range(1, 100)) expect(readGpx(MIXED_DOCUMENT, chunkLength)).toEqual(expected);
  });
});

describe("refusals", () => {
  it.each([
    ["", "empty"],
    [" \r\n", "empty"],
    ["lat,lon\n68,24", "notGpx"],
    ['<?xml version="1.0"?><kml></kml>', "notGpx"],
    ["<!DOCTYPE html><html><body>Sign in<br></body></html>", "notGpx"],
    ["<gpx><trk></rte></gpx>", "malformed"],
  ])("refuses %j as %s", (text, code) => {
    expect(catchError(() => readGpx(text))).toMatchObject({ code });
  });

  it("reports truncation wherever the document is cut", () => {
    for (const length of range(1, MIXED_DOCUMENT.trimEnd().length)) {
      expect(catchError(() => readGpx(MIXED_DOCUMENT.slice(0, length)))).toMatchObject({ code: "truncated" });
    }
  });

  function createNestedGpx(depth: number): string {
    return createGpx("<a>".repeat(depth - 1) + "</a>".repeat(depth - 1));
  }

  it("accepts nesting at the limit", () => {
    expect(readGpx(createNestedGpx(IMPORT_LIMITS.elementDepth)).tracks).toEqual([]);
  });

  it("refuses deeper nesting", () => {
    expect(() => readGpx(createNestedGpx(IMPORT_LIMITS.elementDepth + 1))).toThrow("elementDepth");
  });

  it.each([
    ["text", "<desc>", "x"],
    ["comment", "<!--", "<a>"],
  ])("stops buffering a %s that does not end", (_kind, start, filler) => {
    const text = `<gpx>${start}${filler.repeat(IMPORT_LIMITS.textLength + 200_000)}`;

    expect(() => readGpx(text, 100_000)).toThrow("textLength");
  });
});
