import { glassesStateAtom } from "@/atoms/glasses-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import type { GlassesEmulator } from "@dev/glasses/glasses-emulator";
import { launchWithGlasses } from "./launch-with-glasses";

/** During a trip, the duration changes the display every second. */
async function launchWithTrip(emulatorOptions?: Partial<GlassesEmulator>) {
  const setup = await launchWithGlasses(emulatorOptions);
  await setup.app.runtime.trip.runCommand("start");
  return setup;
}

/** Compares the picture with that of glasses whose link had no fault. */
async function expectFaultFreePicture({ picture }: GlassesEmulator, tripDurationMs: number): Promise<void> {
  const { app, emulator } = await launchWithTrip();
  await app.advanceTime(tripDurationMs);

  expect(picture.getTexts()).toEqual(emulator.picture.getTexts());
  expect(Buffer.compare(picture.pixels, emulator.picture.pixels)).toBe(0);
}

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());

it("sends only commands that the glasses accept", async () => {
  const { app, emulator } = await launchWithTrip();

  await app.walkStraight(30);

  expect(emulator.state).toMatchObject({ isDisplayOn: true, errorCount: 0 });
});

describe("chunking", () => {
  it.each([
    [23, 20],
    [185, 182],
    [517, 253],
  ])("fills chunks at an MTU of %d to %d bytes", async (mtu, expectedChunkSize) => {
    const { app, transport, emulator } = await launchWithGlasses({ mtu });
    const transformChunk = jest.spyOn(emulator, "transformChunk");

    transport.dropLink();
    await app.walkStraight(10, 120);

    expect(Math.max(...transformChunk.mock.calls.map(([chunk]) => chunk.length))).toBe(expectedChunkSize);
  });

  it("draws the same picture when frames span chunks", async () => {
    const { app, emulator } = await launchWithTrip({ mtu: 23 });

    await app.advanceTime(5000);

    await expectFaultFreePicture(emulator, 5000);
  });
});

describe("flow control", () => {
  /** The glasses request a pause on the first of a refresh's 20-byte chunks. */
  async function launchWithPausedRefresh() {
    const setup = await launchWithGlasses({ mtu: 23 });
    const { app, emulator } = setup;
    jest.spyOn(emulator, "transformChunk").mockImplementationOnce((chunk) => {
      emulator.setFlowControl(true);
      return chunk;
    });
    emulator.receivedByteCount = 0;
    await app.runtime.settings.updateSettings({ speedUnit: "mph" });
    await app.advanceTime(1000);
    return setup;
  }

  it.each([
    [999, 20],
    [1000, 40],
  ])("after %d ms without a resume notification, has sent %d bytes", async (elapsedMs, expectedByteCount) => {
    const { app, emulator } = await launchWithPausedRefresh();

    await app.advanceTime(elapsedMs);

    expect(emulator.receivedByteCount).toBe(expectedByteCount);
  });

  it("completes the interrupted refresh on the resume notification", async () => {
    const { app, emulator, getText } = await launchWithPausedRefresh();

    emulator.setFlowControl(false);
    await app.adapters.clock.yieldToEventLoop();

    expect(getText()).toContain("0.0 mph 0.00 mi");
  });

  it("restores the picture after the receive queue has overflowed", async () => {
    const { app, emulator } = await launchWithTrip({ mtu: 23 });

    emulator.setFlowControl(true);
    await app.advanceTime(90_000);
    emulator.setFlowControl(false);
    await app.advanceTime(3000);

    await expectFaultFreePicture(emulator, 93_000);
  });
});

describe("error recovery", () => {
  it.each([
    ["a corrupt flush frame", (chunk: Uint8Array) => chunk.with(-1, 0)],
    ["an erase command that the glasses reject", (chunk: Uint8Array) => chunk.with(7, 0x99)],
  ])("restores the picture after %s", async (_name, corruptChunk) => {
    const { app, emulator } = await launchWithTrip();
    jest.spyOn(emulator, "transformChunk").mockImplementationOnce(corruptChunk);

    await app.advanceTime(4000);

    expect(emulator.state.errorCount).toBeGreaterThan(0);
    await expectFaultFreePicture(emulator, 4000);
  });

  it.each([
    [4999, "connected"],
    [5000, "disconnected"],
  ])("after %d ms without a write acknowledgement, the link is %s", async (elapsedMs, expectedState) => {
    const { app, store, emulator } = await launchWithGlasses();
    emulator.writeDelayMs = Infinity;
    app.runtime.glasses.setBrightness(3);
    await app.advanceTime(1000);

    await app.advanceTime(elapsedMs);

    expect(store.get(glassesStateAtom)).toBe(expectedState);
  });
});

describe("a slow link", () => {
  it("skips refreshes instead of queueing them", async () => {
    const { app, emulator, getText } = await launchWithTrip();
    emulator.writeDelayMs = 3000;

    await app.advanceTime(129_000);

    // The duration is 0:02:09, so this is at most 9 s old.
    expect(getText()).toContain("0:02 :0");
  });

  it.each([4000, Infinity])("does not delay recording when a write takes %d ms", async (writeDelayMs) => {
    const [slowLink, fastLink] = [await launchWithTrip(), await launchWithTrip()];
    slowLink.emulator.writeDelayMs = writeDelayMs;

    await slowLink.app.walkStraight(100);
    await fastLink.app.walkStraight(100);

    const { distanceM, movingMs, pointCount } = fastLink.store.get(tripAtom);
    expect(distanceM).toBeGreaterThan(90);
    expect(slowLink.store.get(tripAtom)).toMatchObject({ distanceM, movingMs, pointCount });
  });
});
