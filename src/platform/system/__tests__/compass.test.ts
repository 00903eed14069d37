import { setImmediate as flushPromises } from "node:timers/promises";
import { watchHeadingAsync } from "expo-location";
import { createCompass } from "@/platform/system/compass";
import { systemModule } from "@/platform/system/system-module";

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn() }));
jest.mock("@/platform/system/system-module", () => ({ systemModule: { getDisplayRotationDegAsync: jest.fn() } }));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.mocked(watchHeadingAsync).mockResolvedValue(subscription);
});

it.each([
  ["adds the rotation of the picture", { trueHeading: 300, accuracy: 3 }, 90, 30],
  ["accepts a heading that westerly declination made negative", { trueHeading: -8, accuracy: 3 }, 0, 352],
  ["reports an unknown true heading as null", { trueHeading: -1, accuracy: 3 }, 0, null],
  ["reports an uncalibrated heading as null", { trueHeading: 40, accuracy: 0 }, 0, null],
])("%s", async (_title, heading, rotationDeg, expectedDeg) => {
  jest.mocked(systemModule.getDisplayRotationDegAsync).mockResolvedValue(rotationDeg);
  const listener = jest.fn();
  createCompass().subscribeToHeading(listener);
  await flushPromises();

  jest.mocked(watchHeadingAsync).mock.lastCall?.[0]({ ...heading, magHeading: 0 });
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(expectedDeg);
});

it("shares one native subscription between listeners", async () => {
  const compass = createCompass();

  compass.subscribeToHeading(jest.fn());
  compass.subscribeToHeading(jest.fn());
  await flushPromises();

  expect(watchHeadingAsync).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 0],
  [2, 1],
])("after %d of 2 listeners unsubscribe, has stopped the sensor %d times", async (unsubscribeCount, expectedCount) => {
  const compass = createCompass();
  const unsubscribers = [compass.subscribeToHeading(jest.fn()), compass.subscribeToHeading(jest.fn())];
  await flushPromises();

  for (const unsubscribe of unsubscribers.slice(0, unsubscribeCount)) unsubscribe();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(expectedCount);
});
