import { strFromU8 } from "fflate";
import { noticeAtom } from "@/atoms/notice-atoms";
import { transferAtom } from "@/atoms/transfer-atoms";
import { createGpx, createTrackElement } from "@dev/gpx/sample-gpx";
import { exportTrace, importFiles, selectFiles } from "@dev/gpx/transfer-files";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { getOnlyTrace, runBeforeSecondChunk } from "./stored-content";

async function launchWithTrace(element: string, locale = "en-US") {
  const app = await launchApp({ locale });
  await importFiles(app, { "hike.gpx": createGpx(element) });
  app.runtime.gpx.dismissResult();
  return { app, traceId: (await getOnlyTrace(app)).id };
}

async function exportElement(element: string, locale?: string) {
  const { app, traceId } = await launchWithTrace(element, locale);
  return exportTrace(app, traceId);
}

it("names the file after the trace", async () => {
  expect(await exportElement(createTrackElement(2, "Hetta/Pallas"))).toMatchObject({
    name: "Hetta_Pallas.gpx",
    type: "gpx",
  });
});

it("writes no byte order mark", async () => {
  expect((await exportElement(createTrackElement(2))).bytes[0]).toBe("<".charCodeAt(0));
});

it("writes no extensions for a single trace", async () => {
  expect(strFromU8((await exportElement(createTrackElement(2))).bytes)).not.toMatch(/extensions|taival:/);
});

it("writes the same bytes in Finnish as in English", async () => {
  const route = `<rte>${'<rtept lat="68.4123" lon="0.0000005"><ele>-12.5</ele></rtept>'.repeat(2)}</rte>`;

  expect((await exportElement(route, "fi-FI")).bytes).toEqual((await exportElement(route, "en-US")).bytes);
});

it("opens one share sheet after a double tap", async () => {
  const { app, traceId } = await launchWithTrace(createTrackElement(2));

  await Promise.all([app.runtime.gpx.exportTrace(traceId), app.runtime.gpx.exportTrace(traceId)]);

  expect(app.adapters.traceFiles.sharedFiles).toHaveLength(1);
});

it("exports while the summaries of an import are still being built", async () => {
  const { app, traceId } = await launchWithTrace(createTrackElement(2));
  selectFiles(app, { "more.gpx": createGpx(createTrackElement(3)) });
  await new Promise<void>((resolve) => {
    jest.spyOn(app.runtime.traces, "registerTraces").mockImplementation(() => new Promise(() => resolve()));
    void app.runtime.gpx.importPickedFiles();
  });

  await app.runtime.gpx.exportTrace(traceId);

  expect(app.adapters.traceFiles.sharedFiles).toHaveLength(1);
});

it("reports a share sheet that does not open", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { app, traceId } = await launchWithTrace(createTrackElement(2));
  app.adapters.traceFiles.onShare = () => Promise.reject(new Error("no activity"));

  await app.runtime.gpx.exportTrace(traceId);

  expect(app.runtime.store.get(transferAtom)).toEqual({ type: "exportFailure", step: "share", traceId });
});

it("shows a notice when there is nothing to export", async () => {
  const app = await launchApp();

  await app.runtime.gpx.exportAll();

  expect(app.runtime.store.get(noticeAtom)?.message).toBe("There’s nothing to export yet.");
});

describe.each(["exportTrace", "exportAll"] as const)("%s of a long trace", (command) => {
  let app: SimulatedApp;
  let traceId: string;
  beforeEach(async () => {
    ({ app, traceId } = await launchWithTrace(createTrackElement(3000)));
  });

  describe("when a write fails", () => {
    beforeEach(async () => {
      jest.spyOn(console, "warn").mockImplementation();
      app.adapters.traceFiles.freeByteCount = 60_000;
      await app.runtime.gpx[command](traceId);
    });

    it("reports the failure", () => {
      expect(app.runtime.store.get(transferAtom)).toMatchObject({ type: "exportFailure", step: "write" });
    });

    it("deletes the partial file instead of sharing it", () => {
      expect(app.adapters.traceFiles).toMatchObject({ sharedFiles: [], openFileCount: 0 });
    });
  });

  it("shares nothing after cancelling", async () => {
    runBeforeSecondChunk(app, app.runtime.gpx.cancelTransfer);

    await app.runtime.gpx[command](traceId);

    expect(app.adapters.traceFiles).toMatchObject({ sharedFiles: [], openFileCount: 0 });
  });

  it("shows progress up to the end, and then closes the dialog", async () => {
    const { store } = app.runtime;
    const states: unknown[] = [];
    store.sub(transferAtom, () => states.push(store.get(transferAtom)));

    await app.runtime.gpx[command](traceId);

    expect(states.slice(-3)).toMatchObject([{ fraction: 0.95 }, { fraction: 1 }, null]);
  });
});
