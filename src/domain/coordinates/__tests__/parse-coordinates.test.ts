import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { parseCoordinates } from "@/domain/coordinates/parse-coordinates";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { settingsSchema } from "@/domain/settings/settings";
import { fc } from "@test/seeded-properties";
import { HELSINKI, TORRES_DEL_PAINE } from "./sample-coordinates";

function measureErrorM(text: string, expected: Coordinates): number {
  const result = parseCoordinates(text);
  return result && "coordinates" in result ? getDistanceM(result.coordinates, expected) : Infinity;
}

it.each([
  "60.1699, 24.9384",
  "60.1699,24.9384",
  "  (60.1699 24.9384)\n",
  "60,1699 24,9384",
  "60,1699, 24,9384",
  "60,1699,24,9384",
  "60,1699; 24,9384",
  "60.1699\u00a0N,\u00a024.9384\u00a0E",
  "60,1699 24.9384",
  "N 60,1699 E 24.9384",
  "N 60 10.194 E 24 56,304",
  "N 60,10.194 E 24,56.304",
  "n60.1699 e24.9384",
  "24.9384E 60.1699N",
  "Lat: 60.1699, Lon: 24.9384",
  "Lat: 60.1699; Lon: 24.9384",
  "lon 24.9384 / lat 60.1699",
  "lng=24.9384 lat=60.1699",
  "Latitude 60.1699 N, Longitude 24.9384 E",
  "N 60° 10.194' E 024° 56.304'",
  "N 60°10,194′ E 24°56,304′",
  "60 10.194 24 56.304",
  "60º10.194’ 24º56.304’",
  `60°10'11.6"N 24°56'18.2"E`,
  "60°10'11.6''N, 24°56'18.2''E",
  "60 10 11.6 N 24 56 18.2 E",
  "35V 385611 6672118",
  "UTM zone 35N 385611mE 6672118mN",
  "35 v 6672118 N 385611 E",
  "35V 0385611 6672118",
  "35VLG8561172118",
  "35v lg 85611 72118",
  "N 6672118 E 385611",
  "ETRS-TM35FIN N: 6 672 118, E: 385 611",
  "P 6672118,38 I 385611,32",
  "385611 6672118",
  "6672118,385611",
  "60,16990° P, 24,93840° I",
  "Leveys: 60°10.194' Pituus: 24°56.304'",
  "Coordinates: 60°10′11.6″N 24°56′18.2″E",
  "EUREF-FIN (~WGS84) N 60° 10.194' E 24° 56.304'",
  "ETRS-TM35FIN -tasokoordinaatit N / lat 6672118 E / lon 385611",
  "My position: 35V 385611 E 6672118 N (UTM), ±4 m, 12 Sept 2026 13:00\ngeo:60.16990,24.93840",
  "https://www.google.com/maps/place/Camp/@60.1699,24.9362,17z/data=!3m1!4b1!8m2!3d60.1699!4d24.9384?entry=ttu",
  "https://www.google.com/maps/search/?api=1&query=60.1699%2C24.9384",
  "https://www.google.com/maps/search/60.169900,+24.938400?entry=tts",
  "https://www.google.com/maps/place/60.1699,24.9384",
  "https://maps.google.com/maps?q=loc:60.1699,24.9384",
  "Meet here (https://maps.google.com/?q=60.1699,24.9384).",
  "https://waze.com/ul?ll=60.1699,24.9384&navigate=yes",
  "Dropped Pin https://maps.apple.com/?ll=60.169900,24.938400&q=Dropped%20Pin",
  "https://www.openstreetmap.org/?mlat=60.1699&mlon=24.9384#map=12/60.2/24.9",
  "https://asiointi.maanmittauslaitos.fi/karttapaikka/?share=customMarker&n=6672118.3812&e=385611.3204&zoom=10",
  "geo:60.1699%2C24.9384",
  "geo:60.1699,24.9384",
  "geo:60.1699,24.9384,25;u=10?z=15",
  "geo:0,0?q=60.1699,24.9384(Camp)",
])("reads %j as Helsinki", (text) => {
  expect(measureErrorM(text, HELSINKI)).toBeLessThan(2);
});

it.each([
  "-50.9423, -73.4068",
  "−50,9423 −73,4068",
  "lat -50.9423 lon -73.4068",
  "S 50 56.538 W 73 24.408",
  "-50° 56.538' -73° 24.408'",
  "50,9423° E, 73,4068° L",
  "18F 611930 4355383",
  "18 F 611930.00 m E 4355383.00 m S",
  "18 south 611930 4355383",
])("reads %j as southern and western", (text) => {
  expect(measureErrorM(text, TORRES_DEL_PAINE)).toBeLessThan(2);
});

it("does not take the latitude band L for the Finnish letter for west", () => {
  expect(parseCoordinates("18L 766000 E 8543500")).toEqual({
    coordinates: { lat: expect.closeTo(-13.16, 1), lon: expect.closeTo(-72.55, 1) },
  });
});

it("reads a comma between two angles of equal length as their separator", () => {
  expect(parseCoordinates("46 30,8 22.5")).toEqual({ coordinates: { lat: 46.5, lon: 8.375 } });
});

it("applies a minus sign to the minutes when the degrees are zero", () => {
  expect(parseCoordinates("51 30, -0 30")).toEqual({ coordinates: { lat: 51.5, lon: -0.5 } });
});

it.each([
  ["60,24", "ambiguous"],
  ["68,07 24.05", "ambiguous"],
  ["60 10,24 56 18.2", "ambiguous"],
  ["60.1699", "ambiguous"],
  ["60 10 24", "ambiguous"],
  ["60.10.194 24.56.304", "ambiguous"],
  ["60.1699 N 24.9384 N", "ambiguous"],
  ["-50.9423 S, 73.4068 W", "ambiguous"],
  ["40.7128 - 74.0060", "ambiguous"],
  ["60.1699-24.9384", "ambiguous"],
  ["35V LG 8561 72118", "ambiguous"],
  ["18S 611930 4355383", "ambiguousHemisphere"],
  ["6674919 3385735", "missingZone"],
  ["124.9384, 60.1699", "outOfRange"],
  ["60° 61' N 24° 56' E", "outOfRange"],
  ["35Q 385611 6672118", "outOfRange"],
  ["61V 385611 6672118", "outOfRange"],
  ["geo:91,0", "outOfRange"],
  ["https://maps.google.com/maps?q=Kaivokatu+1&ll=60.2,24.8", "unreadableLink"],
  ["https://maps.apple.com/?daddr=Kaivokatu+1&ll=61.5,23.7", "unreadableLink"],
  ["https://minkarta.lantmateriet.se/plats/3006/v2.0/?e=655800&n=7587300&z=10", "unreadableLink"],
  ["https://maps.app.goo.gl/abc123", "unreadableLink"],
  ["https://www.google.com/maps/@60.1699,24.9384,15z", "unreadableLink"],
])("rejects %j as %s", (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error });
});

it.each([
  "",
  "Mannerheimintie 12",
  "00100",
  "114 55",
  "E18",
  "E75 N",
  "100 N 200 E",
  "N88 W16783",
  "West End 5",
  "Latokartano 3",
  "Long 5",
  "geo:0,0?q=Mikonkatu+5",
])("leaves %j to the address search", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

it("takes the label from a geo URL", () => {
  expect(parseCoordinates("geo:0,0?q=68.4,23.6(P%C3%B6yris+hut)")).toMatchObject({ label: "Pöyris hut" });
});

it("reads back every format that it writes", () => {
  const coordinatesArbitrary = fc.record({
    lat: fc.integer({ min: -890_000, max: 890_000 }).map((value) => value / 10_000),
    lon: fc.integer({ min: -1_800_000, max: 1_799_999 }).map((value) => value / 10_000),
  });
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      fc.constantFrom(...settingsSchema.shape.coordinateFormat.options),
      (coordinates, format) => {
        expect(measureErrorM(formatCoordinates(coordinates, format).text, coordinates)).toBeLessThan(3);
      },
    ),
    { numRuns: 1000 },
  );
});

it("never throws", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789 .,-°'\"NSEWVLG%", "geo:", "?q=") }), (text) => {
      expect(() => parseCoordinates(text)).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});

it("reads an MGRS square whose centre is just outside its zone", () => {
  expect(parseCoordinates("33X TV 933 992")).toEqual({
    coordinates: { lat: expect.closeTo(72, 1), lon: expect.closeTo(9, 1) },
  });
});
