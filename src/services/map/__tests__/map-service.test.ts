import { followStateAtom, shownTraceAtom } from "@/atoms/map-atoms";
import { noticeAtom } from "@/atoms/notice-atoms";
import { launchApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";

const TRACE_ID = "ridge";

async function launchWithShownTrace() {
  const app = await launchApp();
  await storeGeneratedTrace(app, { id: TRACE_ID });
  app.runtime.map.showStoredTrace(TRACE_ID);
  await app.advanceTime(1000);
  return app;
}

describe("a shown trace", () => {
  it("is followed", async () => {
    const { runtime } = await launchWithShownTrace();

    expect(runtime.store.get(followStateAtom).mode).toBe("storedTrace");
  });

  it("is redrawn after a trim", async () => {
    const { runtime, advanceTime } = await launchWithShownTrace();

    await runtime.traces.trimTrace(TRACE_ID, { firstSeq: 10, lastSeq: 20 });
    await advanceTime(1000);

    expect(runtime.store.get(shownTraceAtom)?.segments).toMatchObject([[{ seq: 10 }, { seq: 20 }]]);
  });

  it("is replaced by position mode when it is deleted", async () => {
    const { runtime, advanceTime } = await launchWithShownTrace();

    await runtime.traces.deleteTrace(TRACE_ID);
    await advanceTime(1000);

    expect(runtime.store.get(shownTraceAtom)).toBeNull();
    expect(runtime.store.get(followStateAtom).mode).toBe("position");
  });
});

it("shows a notice when a trace cannot be read", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { runtime, advanceTime } = await launchApp();
  jest.spyOn(runtime.traces, "loadDetail").mockRejectedValue(new Error("disk I/O error"));

  runtime.map.showStoredTrace(TRACE_ID);
  await advanceTime(1000);

  expect(runtime.store.get(noticeAtom)?.message).toBe("Couldn’t open the trace. Try again.");
});

it("prepares the assets once for several maps", async () => {
  const { runtime, adapters } = await launchApp();
  const prepareAssets = jest.spyOn(adapters.mapRenderer, "prepareAssets");

  await Promise.all([runtime.map.loadAssets(), runtime.map.loadAssets()]);

  expect(prepareAssets).toHaveBeenCalledTimes(1);
});
