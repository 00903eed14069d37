export const SAMPLE_START_TIME_MS = Date.UTC(2026, 7, 20, 9, 0, 0);

export function createGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>
`;
}

/** Point `index` of a winding walk north from Pallas, logged once a second. */
export function getSamplePoint(index: number) {
  return {
    lat: 68.046 + index * 1.1e-5,
    lon: 24.062 + 0.006 * Math.sin(index / 300),
    altM: 520 + 90 * Math.sin(index / 900),
    ts: SAMPLE_START_TIME_MS + index * 1000,
  };
}

export function createPointElement(index: number): string {
  const { lat, lon, altM, ts } = getSamplePoint(index);
  const time = new Date(ts).toISOString().replace(".000", "");
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${altM.toFixed(1)}</ele><time>${time}</time></trkpt>\n`;
}

export function createTrackElement(pointCount: number, name = "Pallas to Hetta", firstIndex = 0): string {
  const points = Array.from({ length: pointCount }, (_value, index) => createPointElement(firstIndex + index));
  return `<trk><name>${name}</name><trkseg>\n${points.join("")}</trkseg></trk>`;
}

export function createWaypointElement(name: string, index = 0): string {
  const { lat, lon } = getSamplePoint(index);
  return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`;
}

/** "Hut 1", "Hut 2" and so on, in rows of 200 that go north-east from Helsinki, about 1 km apart. */
export function createWaypointGridElements(waypointCount: number): string {
  const elements = Array.from({ length: waypointCount }, (_value, index) => {
    const [lat, lon] = [60.17 + Math.floor(index / 200) * 0.01, 24.94 + (index % 200) * 0.02];
    return `<wpt lat="${lat.toFixed(2)}" lon="${lon.toFixed(2)}"><name>Hut ${index + 1}</name><sym>Lodge</sym></wpt>\n`;
  });
  return elements.join("");
}
