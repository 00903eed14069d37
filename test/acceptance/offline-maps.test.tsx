import { readFileSync } from "node:fs";
import { launchWithTileSource } from "@test/region-fixtures";
import { act, screen } from "@testing-library/react-native";
import { type Bounds, getBoundsCenter } from "@/domain/geo/bounds";
import { createMbtiles } from "@dev/regions/create-mbtiles";
import {
  createFakeTileSource,
  type FakeTileSource,
  replyAsChangedSource,
  replyWithStatus,
} from "@dev/regions/fake-tile-source";
import { installRegion } from "@dev/regions/install-region";
import { HELSINKI_REGION_PATH } from "@dev/regions/install-region-file";
import { createPickedFile } from "@dev/regions/picked-file";
import { PNG_TILE_DATA, VECTOR_TILE_DATA } from "@dev/regions/sample-tiles";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { openTab, pressButton, pressTestId, renderApp, user } from "@test/render-app";

const NUUKSIO_BOUNDS: Bounds = [24.45, 60.26, 24.65, 60.34];

let app: SimulatedApp;
let source: FakeTileSource;

beforeEach(async () => {
  source = createFakeTileSource(VECTOR_TILE_DATA);
  app = await launchWithTileSource(source);
});

async function openOfflineMaps(): Promise<void> {
  await openTab("Map");
  await pressTestId("map-layers");
  await pressTestId("map-offline-maps");
}

async function openDownloadDialog(bounds = NUUKSIO_BOUNDS): Promise<void> {
  await renderApp(app);
  await openTab("Map");
  await act(() =>
    app.adapters.mapRenderer.getProps().onViewportChange({ bounds, center: getBoundsCenter(bounds), zoom: 11 }),
  );
  await pressTestId("map-layers");
  await pressTestId("download-area");
}

/** The server stops answering after one batch. */
async function startInterruptedDownload(): Promise<void> {
  await openDownloadDialog();
  await user.paste(await screen.findByTestId("name-input"), "Nuuksio");
  source.remainingTileCount = 40;
  await pressTestId("start-download");
}

describe("importing", () => {
  async function importBytes(bytes: Uint8Array): Promise<void> {
    app.adapters.regionFiles.nextPickedFile = createPickedFile("helsinki.mbtiles", bytes);
    await renderApp(app);
    await openOfflineMaps();
    await pressButton("Import a map file");
  }

  it("lists the map as routable", async () => {
    await importBytes(readFileSync(HELSINKI_REGION_PATH));

    expect(await screen.findByTestId("region-row", {}, { timeout: 30_000 })).toHaveTextContent(
      /Helsinki\d+ kB · 1.0 × 1.7 kmSearch and routes/,
    );
  });

  it("names the cause when the file is truncated", async () => {
    await importBytes(readFileSync(HELSINKI_REGION_PATH).subarray(0, 9000));

    expect(await screen.findByText(/Couldn’t import helsinki.mbtiles. The file ends unexpectedly/)).toBeOnTheScreen();
  });
});

describe("an installed raster map", () => {
  beforeEach(async () => {
    const bytes = await createMbtiles([{ zoom: 0, x: 0, y: 0, data: PNG_TILE_DATA }], {
      bounds: NUUKSIO_BOUNDS.join(),
    });
    await installRegion(app, "Topo.mbtiles", bytes);
    await renderApp(app);
    await openOfflineMaps();
  });

  it("is listed as not routable", () => {
    expect(screen.getByText("No search or routes")).toBeOnTheScreen();
  });

  it("is shown on the Map tab when tapped", async () => {
    const showBounds = jest.spyOn(app.runtime.map, "showBounds");

    await pressTestId("region-row");

    expect(showBounds).toHaveBeenCalledWith(NUUKSIO_BOUNDS);
    expect(await screen.findByTestId("map-screen")).toBeVisible();
  });

  it("can be renamed", async () => {
    await pressButton("Actions for Topo");
    await pressButton("Rename");
    await user.paste(screen.getByTestId("name-input"), "Nuuksio");
    await pressButton("Save");

    expect(await screen.findByText("Nuuksio")).toBeOnTheScreen();
  });

  it("is deleted after confirmation", async () => {
    await pressButton("Actions for Topo");
    await pressButton("Delete");
    await pressTestId("dialog-confirm");

    expect(await screen.findByText("No offline maps yet")).toBeOnTheScreen();
  });
});

describe("Download this area", () => {
  it("states the size and the tile limit first", async () => {
    await openDownloadDialog();

    expect(await screen.findByLabelText(/Estimated size \d+ kB/)).toBeOnTheScreen();
    expect(screen.getByText(/Tiles: \d+ \(limit 20,000\)/)).toBeOnTheScreen();
  });

  it("asks to zoom in when the area is too large", async () => {
    await openDownloadDialog([20, 60, 31, 70]);

    expect(await screen.findByText(/the limit is 20,000. Zoom in/)).toBeOnTheScreen();
  });

  it("leads to Settings when there is no tile source", async () => {
    await app.runtime.settings.updateSettings({ tileSourceUrl: "" });
    await openDownloadDialog();

    await pressTestId("dialog-confirm");

    expect(await screen.findByText("Map tile source")).toBeOnTheScreen();
  });

  it("can be tried again when the connection returns", async () => {
    app.adapters.network.setOnline(false);
    await openDownloadDialog();
    await screen.findByText("No connection to the map server — try again.");
    app.adapters.network.setOnline(true);

    await pressTestId("dialog-confirm");

    expect(await screen.findByTestId("start-download")).toBeEnabled();
  });

  it("continues when discarding it is not confirmed", async () => {
    await startInterruptedDownload();

    await pressButton("Discard");
    await pressButton("Cancel");

    expect(screen.getByText("Downloading")).toBeOnTheScreen();
  });

  it("leaves no file when it is discarded", async () => {
    await startInterruptedDownload();

    await pressButton("Discard");
    await pressTestId("dialog-confirm");

    expect(screen.queryByTestId("download-progress")).not.toBeOnTheScreen();
    expect(app.adapters.regionFiles.listFiles()).toEqual([]);
  });

  it("is listed as incomplete, and not as a map, while paused", async () => {
    await startInterruptedDownload();
    await pressButton("Hide");
    await openOfflineMaps();

    await pressButton("Pause");

    expect(await screen.findByText("Paused, incomplete")).toBeOnTheScreen();
    expect(screen.queryByTestId("region-row")).not.toBeOnTheScreen();
  });

  describe("after the server's map has changed", () => {
    beforeEach(async () => {
      source.onFault = replyAsChangedSource(source);
      await startInterruptedDownload();
      await screen.findByText(/The server’s map has changed/);
    });

    it("cannot be resumed from the dialog", () => {
      expect(screen.queryByTestId("resume-download")).not.toBeOnTheScreen();
    });

    it("cannot be resumed from Offline maps", async () => {
      await pressTestId("hide-download");
      await openOfflineMaps();

      expect(screen.getByTestId("download-card")).not.toHaveTextContent(/Resume/);
    });
  });

  it("leads to Settings after a refusal", async () => {
    source.onFault = replyWithStatus(403);
    await startInterruptedDownload();

    await pressTestId("download-failure-action");

    expect(await screen.findByText("Map tile source")).toBeOnTheScreen();
    expect(screen.queryByTestId("download-progress")).not.toBeOnTheScreen();
  });

  it("completes when it is resumed after a refusal", async () => {
    source.onFault = replyWithStatus(403);
    await startInterruptedDownload();
    await screen.findByText(/The map server refused access/);
    source.remainingTileCount = Infinity;

    await pressButton("Resume");

    expect(await screen.findByText("Nuuksio is ready to use offline.", {}, { timeout: 30_000 })).toBeOnTheScreen();
  });
});
