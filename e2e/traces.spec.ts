import { expect, type Locator, type Page, test } from "@playwright/test";
import type { MapContainer } from "@dev/map/browser-map-view";
import { locateIdleMap, openScenario } from "./preview-page";

/** Drags between two fractions of the element's width. */
async function dragAcross(element: Locator, startFraction: number, endFraction: number): Promise<void> {
  // Hovering waits until the element has stopped moving.
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error("element has no bounding box");
  const { mouse } = element.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * startFraction, y);
  await mouse.down();
  await mouse.move(box.x + box.width * endFraction, y, { steps: 12 });
  await mouse.up();
}

/** A chart is drawn only after its width has been measured. A touch before that has no position on its axis. */
function locateChart(page: Page, testId: string): Locator {
  return page.getByTestId(testId).locator("svg");
}

function swipeRow(page: Page, traceId: string): Promise<void> {
  return dragAcross(page.getByTestId(`trace-row-${traceId}`), 0.9, 0.2);
}

test("a swipe reveals Delete, which removes the trace after confirmation", async ({ page }) => {
  await openScenario(page, "traces-list");

  await swipeRow(page, "sample-run");
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("trace-row-sample-run")).toHaveCount(0);
  await expect(page.getByTestId("trace-row-sample-parks")).toBeVisible();
});

test("a swipe reveals Rename, which changes the row's name", async ({ page }) => {
  await openScenario(page, "traces-list");

  await swipeRow(page, "sample-run");
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByTestId("name-input").fill("Evening run");
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("trace-row-sample-run")).toContainText("Evening run");
});

test("swiping a row closes the one that was open", async ({ page }) => {
  await openScenario(page, "traces-list");
  const firstRow = page.getByTestId("trace-row-sample-parks");
  await swipeRow(page, "sample-parks");
  await expect(firstRow).not.toBeInViewport({ ratio: 1 });

  await swipeRow(page, "sample-run");

  await expect(firstRow).toBeInViewport({ ratio: 1 });
});

test("scrolling reaches the oldest of 100 traces without mounting every row", async ({ page }) => {
  await openScenario(page, "traces-many");

  await expect(async () => {
    await page.getByTestId("trace-list").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByTestId("trace-row-walk-100")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await expect(page.getByTestId("trace-row-walk-30")).toHaveCount(0);
});

test("dragging across the profile moves its cursor along the trace", async ({ page }) => {
  await openScenario(page, "traces-detail");

  await dragAcross(locateChart(page, "profile-chart"), 0.2, 0.65);

  await expect(page.getByTestId("profile-readout")).toHaveText(/^\d+ mat 1\.\d\d km$/);
});

test("a tap on the profile draws the cursor on the map", async ({ page }) => {
  await openScenario(page, "traces-detail");
  const mapElement = locateIdleMap(page, "trace-detail");

  await locateChart(page, "profile-chart").click();

  await expect
    .poll(() =>
      mapElement.evaluate(({ map }: MapContainer) => map.queryRenderedFeatures().map(({ layer }) => layer.id)),
    )
    .toContain("cursor");
});

test("dragging the end handle back past a bus ride trims it from the trace", async ({ page }) => {
  await openScenario(page, "traces-trim");

  await dragAcross(locateChart(page, "trim-timeline"), 0.98, 0.7);
  await expect(page.getByTestId("trimmed-distance")).toHaveText(/^0\.6\d$/);
  await page.getByTestId("trim-trace").click();
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("trace-row-scenario-trace").click();

  await expect(page.getByTestId("trace-max-speed")).toHaveText(/^5\.\d$/);
});

for (const [orientation, viewport] of Object.entries({
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
})) {
  test(`a tablet in ${orientation} opens a trace beside the list`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openScenario(page, "traces-list", { device: "tablet", panel: "off" });

    await page.getByTestId("trace-row-sample-run").click();

    await expect(
      page.getByTestId("trace-detail-pane").getByRole("heading", { name: "Kaisaniemi laps" }),
    ).toBeInViewport();
    await expect(page.getByTestId("trace-row-sample-parks")).toBeInViewport({ ratio: 1 });
  });
}
