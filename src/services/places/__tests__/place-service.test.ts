import { range } from "d3-array";
import { type Coordinates, offsetCoordinates } from "@/domain/geo/coordinates";
import type { PlaceKind } from "@/domain/places/place";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import { installRegion } from "@dev/regions/install-region";
import { installRegionFile } from "@dev/regions/install-region-file";
import { createVectorTiles, type PointFeature } from "@dev/regions/sample-tiles";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { HELSINKI_START } from "@dev/simulation/walker";
import { fc } from "@test/seeded-properties";

let app: SimulatedApp;

function searchPlaces(text: string, near: Coordinates | null = HELSINKI_START) {
  return app.runtime.places.searchPlaces(text, near);
}

async function searchLabels(text: string, near?: Coordinates | null): Promise<string[]> {
  return (await searchPlaces(text, near)).map((place) => place.label);
}

describe("in the Helsinki region", () => {
  beforeAll(async () => {
    app = await launchApp();
    await installRegionFile(app);
  });

  it.each(["Eteläesplanadi", "etelaespl", "ETELÄESPL", " Etela\u0308espl "])("finds a street from %j", async (text) => {
    expect((await searchPlaces(text))[0]).toMatchObject({ label: "Eteläesplanadi", kind: "street" });
  });

  it("matches the words of a name in any order", async () => {
    expect(await searchLabels("cathedral hels")).toContain("Helsinki Cathedral");
  });

  it("gives a place's position", async () => {
    expect((await searchPlaces("Ateneum"))[0]).toMatchObject({
      lat: expect.closeTo(60.17, 3),
      lon: expect.closeTo(24.944, 3),
    });
  });

  it.each([
    "Mannerheimintie 1",
    "1 Mannerheimintie",
    "Mannerheimintie 1 Helsinki",
    "Mannerheimintie 1 00100 Helsinki",
    "Helsinki, Mannerheimintie 1",
    "Mannerheimintie 1 F 93",
    "Mannerheimintie 1 as. 93, Helsinki",
    "Mannerheimintie 1, 00100, Helsinki",
    "Mannerheimintie 1, 00100 Helsinki, Finland",
  ])("finds an address from %j", async (text) => {
    expect((await searchPlaces(text))[0]).toMatchObject({ label: "Mannerheimintie 1", kind: "address" });
  });

  it.each([
    ["Aleksanterinkatu 5 B", "Aleksanterinkatu 5"],
    ["Bulevardi 1 B 12", "Bulevardi 1"],
  ])("does not take %j for a building with a longer number", async (text, expectedLabel) => {
    expect((await searchLabels(text))[0]).toBe(expectedLabel);
  });

  it.each(["Mannerheimintie 1, Mikkeli", "Mannerheimintie 1 A 3 Mikkeli", "Mannerheimintie 1, 50100"])(
    "does not offer an address for %j",
    async (text) => {
      expect(await searchPlaces(text)).toEqual([]);
    },
  );

  it("does not take a country after a town for a place in it", async () => {
    expect(await searchLabels("Helsinki, Finland")).not.toContain("Finland Amber Shop");
  });

  it("lists a street once, and not its houses", async () => {
    const kinds = (await searchPlaces("Mannerheimintie")).map((place) => place.kind);

    expect(kinds.filter((kind) => kind !== "poi")).toEqual(["street"]);
  });

  it("returns at most 10 matches", async () => {
    expect(await searchPlaces("ka")).toHaveLength(10);
  });

  it.each(["", " ", "k", "*", '"'])("finds nothing for %j", async (text) => {
    expect(await searchPlaces(text)).toEqual([]);
  });

  it("treats query syntax as plain text", async () => {
    const logWarning = jest.spyOn(console, "warn");
    const fragments = fc.constantFrom(
      "ka",
      " ",
      '"',
      "'",
      "*",
      "-",
      "(",
      ")",
      ":",
      "^",
      " OR ",
      " NOT ",
      " NEAR ",
      "%",
      "\0",
    );

    for (const parts of fc.sample(fc.array(fragments))) await searchPlaces(parts.join(""));

    expect(logWarning).not.toHaveBeenCalled();
  });
});

describe("in regions of synthetic points", () => {
  beforeEach(async () => {
    app = await launchApp();
  });

  function createPoint(name: string, distanceM: number, layerName = "mountain_peak", properties = {}): PointFeature {
    return { ...offsetCoordinates(HELSINKI_START, distanceM, 0), layerName, properties: { name, ...properties } };
  }

  async function installPoints(...points: PointFeature[]) {
    return installRegion(app, "Points.mbtiles", await createMbtiles(createVectorTiles(points)));
  }

  it.each<[string, Record<string, string>, PlaceKind]>([
    ["place", { class: "village" }, "settlement"],
    ["mountain_peak", { class: "saddle" }, "peak"],
    ["poi", { class: "lodging", subclass: "wilderness_hut" }, "hut"],
    ["poi", { class: "spring", subclass: "spring" }, "water"],
    ["water_name", { class: "lake" }, "water"],
    ["poi", { class: "lodging", subclass: "hotel" }, "poi"],
  ])("gives a feature in %s with %j the kind %s", async (layerName, properties, expectedKind) => {
    await installPoints(createPoint("Pallas", 0, layerName, properties));

    expect(await searchPlaces("pallas")).toMatchObject([{ kind: expectedKind }]);
  });

  it.each([
    ["Großglockner", "grossgl"],
    ["Galdhøpiggen", "galdhop"],
    ["Эльбрус", "эльб"],
    ["Arthur’s Seat", "arthurs seat"],
    ["Col de l’Iseran", "iseran"],
    ["富士山", "富士"],
  ])("finds %s from %j", async (name, text) => {
    await installPoints(createPoint(name, 0));

    expect(await searchLabels(text)).toEqual([name]);
  });

  it("ranks equal matches by distance, across regions", async () => {
    await installPoints(createPoint("Saana far", 9000), createPoint("Saana near", 1000));
    await installPoints(createPoint("Saana middle", 5000));

    expect(await searchLabels("saana")).toEqual(["Saana near", "Saana middle", "Saana far"]);
  });

  it.each([HELSINKI_START, null])(
    "ranks a whole name above a prefix, and that above a later word, near %j",
    async (near) => {
      await installPoints(createPoint("Pikku Saana", 0), createPoint("Saanajärvi", 500), createPoint("Saana", 5000));

      expect(await searchLabels("saana", near)).toEqual(["Saana", "Saanajärvi", "Pikku Saana"]);
    },
  );

  it("ranks a distant town above a nearer shop of the same name", async () => {
    await installPoints(
      createPoint("Inari", 2000, "poi", { class: "shop" }),
      createPoint("Inari", 15_000, "place", { class: "town" }),
    );

    expect(await searchPlaces("inari")).toMatchObject([{ kind: "settlement" }, { kind: "poi" }]);
  });

  it("finds the nearest of thousands of matches", async () => {
    await installPoints(...range(2500).map((index) => createPoint(`Vaara ${index}`, (2499 - index) * 10)));

    expect((await searchLabels("vaara"))[0]).toBe("Vaara 2499");
  });

  it("measures distance across the antimeridian", async () => {
    await installPoints(
      { ...createPoint("Uluiqalau west", 0), lat: -17, lon: 179 },
      { ...createPoint("Uluiqalau east", 0), lat: -17, lon: -179.9 },
    );

    expect((await searchLabels("uluiq", { lat: -17, lon: 179.9 }))[0]).toBe("Uluiqalau east");
  });

  it("keeps distant places with one name apart", async () => {
    await installPoints(createPoint("Pyhätunturi", 0), createPoint("Pyhätunturi", 5000));

    expect(await searchPlaces("pyhatunturi")).toHaveLength(2);
  });

  it("lists a place once when two regions overlap", async () => {
    await installPoints(createPoint("Halti", 0));
    await installPoints(createPoint("Halti", 0));

    expect(await searchPlaces("halti")).toHaveLength(1);
  });

  it.each([
    ["fi-FI", "kebne", "Kebnekaisen huippu"],
    ["en-GB", "kebne", "Kebnekaise"],
    ["en-GB", "huippu", "Kebnekaisen huippu"],
  ])("in locale %s, labels the match for %j as %s", async (locale, text, expectedLabel) => {
    app = await launchApp({ locale });
    await installPoints(createPoint("Kebnekaise", 0, "mountain_peak", { "name:fi": "Kebnekaisen huippu" }));

    expect(await searchLabels(text)).toEqual([expectedLabel]);
  });

  it("still finds a place after a relaunch", async () => {
    await installPoints(createPoint("Halti", 0));
    app = await app.relaunchApp();

    expect(await searchLabels("halti")).toEqual(["Halti"]);
  });

  it("no longer finds the places of a deleted region", async () => {
    const region = await installPoints(createPoint("Halti", 0));
    await app.runtime.regions.deleteRegion(region.id);

    expect(await searchPlaces("halti")).toEqual([]);
  });
});
