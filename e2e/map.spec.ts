import { expect, type Page, test } from "@playwright/test";
import type { GeoJSONSource } from "maplibre-gl";
import type { MapContainer } from "@dev/map/browser-map-view";
import { advanceTime, locateIdleMap, openScenario } from "./preview-page";

const MAP_CENTER = { x: 195, y: 350 };

function locateMap(page: Page) {
  return locateIdleMap(page, "map-screen");
}

/** The names of the features on screen, empty for unnamed ones, in the layers whose id matches `layerIdPattern`. */
function listRenderedNames(page: Page, layerIdPattern: RegExp): Promise<string[]> {
  return locateMap(page).evaluate(
    ({ map }: MapContainer, pattern) =>
      map
        .queryRenderedFeatures({ layers: map.getLayersOrder().filter((id) => pattern.test(id)) })
        .map(({ properties }) => String(properties.name ?? "")),
    layerIdPattern,
  );
}

async function expectRendered(page: Page, ...layerIdPatterns: RegExp[]): Promise<void> {
  for (const pattern of layerIdPatterns) {
    await expect.poll(() => listRenderedNames(page, pattern), `features in ${pattern}`).not.toEqual([]);
  }
}

function isOverlayInView(page: Page, overlayId: string): Promise<boolean> {
  return locateMap(page).evaluate(async ({ map }: MapContainer, id) => {
    const bounds = await map.getSource<GeoJSONSource>(id)?.getBounds();
    return bounds?.toArray().every((corner) => map.getBounds().contains(corner)) ?? false;
  }, overlayId);
}

function travelStraight(page: Page, distanceM: number, bearingDeg: number): Promise<void> {
  return page.evaluate(
    (leg) => {
      window.taival.app.walker.speedMps = 10;
      return window.taival.app.walkStraight(leg.distanceM, leg.bearingDeg);
    },
    { distanceM, bearingDeg },
  );
}

async function dragMap(page: Page): Promise<void> {
  await locateMap(page).hover({ position: { x: 20, y: MAP_CENTER.y } });
  await page.mouse.down();
  await page.mouse.move(370, MAP_CENTER.y, { steps: 4 });
  await page.mouse.up();
}

test("draws the bundled base with its labels on a fresh install", async ({ page }) => {
  await openScenario(page, "map-base");

  await expect.poll(() => listRenderedNames(page, /^base\/city$/)).toContain("Tallinn");
});

test("draws the base while the tile source fails", async ({ page }) => {
  await openScenario(page, "map-tile-source-failing");

  // The base has no feature within the first view, and the drag keeps the camera from returning there.
  await dragMap(page);
  await locateMap(page).evaluate(({ map }: MapContainer) => void map.setZoom(9));

  await expectRendered(page, /^base\/sea$/);
});

test("draws the overlays and a notice while the tile source fails", async ({ page }) => {
  await openScenario(page, "map-tile-source-failing");

  await expectRendered(page, /^activeTraceTail$/, /^position-dot$/);
  await expect(page.getByTestId("map-missing-detail")).toContainText("Map detail isn’t loading");
});

test("draws streets from the tile source", async ({ page }) => {
  await openScenario(page, "map-tile-source");

  await expectRendered(page, /^online\/minor-road$/, /^online\/road-name$/);
});

test("draws an installed region without a network request", async ({ page }) => {
  await openScenario(page, "map-position");

  await expectRendered(page, /^region-.*\/building$/, /^region-.*\/road-name$/);
  expect(await page.evaluate(() => window.taival.app.adapters.network.requests.length)).toBe(0);
});

test("keeps the position on screen while it moves beyond the first view", async ({ page }) => {
  await openScenario(page, "map-position");

  await travelStraight(page, 800, 180);

  await expectRendered(page, /^position-dot$/);
});

test("keeps the whole active trace on screen", async ({ page }) => {
  await openScenario(page, "map-active-trace");

  await travelStraight(page, 500, 270);

  await expectRendered(page, /^activeTraceTail$/, /^position-dot$/);
  await expect.poll(() => isOverlayInView(page, "activeTraceTail")).toBe(true);
});

test("shows the whole stored trace that is picked", async ({ page }) => {
  await openScenario(page, "map-stored-trace");

  await expectRendered(page, /^storedTrace$/, /^traceEnds$/);
  await expect.poll(() => isOverlayInView(page, "storedTrace")).toBe(true);
});

test("stays where it is dragged until following is resumed", async ({ page }) => {
  await openScenario(page, "map-position");

  await dragMap(page);
  await advanceTime(page, 3000);
  await expect.poll(() => listRenderedNames(page, /^position-dot$/)).toEqual([]);

  await page.getByTestId("map-resume").click();
  await expectRendered(page, /^position-dot$/);
});

test("draws a pin where the map is tapped", async ({ page }) => {
  await openScenario(page, "map-base");

  await locateMap(page).click({ position: MAP_CENTER });

  await expectRendered(page, /^droppedPin$/);
  await expect(page.getByTestId("map-pin-card")).toBeVisible();
});

test("moves a pin out from under its card", async ({ page }) => {
  await openScenario(page, "map-position");

  await locateMap(page).click({ position: { x: 300, y: 680 } });

  await expect
    .poll(() =>
      locateMap(page).evaluate(
        ({ map }: MapContainer) =>
          map.queryRenderedFeatures(map.project(map.getCenter()), { layers: ["droppedPin"] }).length,
      ),
    )
    .toBe(1);
});

test("keeps following when a pin is dropped beside its card in landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openScenario(page, "map-base", { panel: "off" });

  await locateMap(page).click({ position: { x: 600, y: 280 } });

  await expectRendered(page, /^droppedPin$/);
  await expect(page.getByTestId("map-show-position")).toBeVisible();
});

test("marks a pin as the destination once it is sent to Navigate", async ({ page }) => {
  await openScenario(page, "map-dropped-pin");

  await page.getByTestId("map-pin-navigate").click();
  await expect(page.getByTestId("selected-destination")).toContainText("Dropped pin");
  await page.getByTestId("tab-Map").click();

  await expectRendered(page, /^destination$/);
});

test("draws a name above the outline that it crosses when a raster region is installed", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openScenario(page, "regions-raster", { panel: "off" });

  const listLayersFromTop = () =>
    locateIdleMap(page, "offline-maps-screen").evaluate(({ map }: MapContainer) => {
      const features = map
        .queryRenderedFeatures()
        .filter(({ layer, properties }) => layer.id === "regionAreas-outline" || properties.name === "Helsinki");
      return [...new Set(features.map(({ layer }) => layer.type))];
    });

  await expect.poll(listLayersFromTop).toEqual(["symbol", "line"]);
});

test("keeps detail and overlays after a theme change", async ({ page }) => {
  await openScenario(page, "map-position");

  await page.emulateMedia({ colorScheme: "dark" });

  await expect
    .poll(() => locateMap(page).evaluate(({ map }: MapContainer) => map.getSprite()[0]?.url))
    .toMatch(/dark$/);
  await expectRendered(page, /^region-.*\/building$/, /^activeTraceTail$/, /^position-course$/);
});
