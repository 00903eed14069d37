import { createScreen, RIGHT_TURN } from "@/domain/glasses/display/__tests__/create-screen";
import { screenArbitrary } from "@/domain/glasses/display/__tests__/screen-arbitrary";
import { createPolyline } from "@/domain/glasses/display/glasses-screen";
import { createEmulatorFirmware } from "@dev/glasses/emulator-firmware";
import { measureTraffic, recordHourOfScreens } from "@dev/glasses/measure-traffic";
import { fc } from "@test/seeded-properties";
import { COMMAND_IDS } from "../commands";
import { encodeScreenChanges, encodeWholeScreen } from "../screen-encoder";
import { parseFrames } from "./parse-frames";

it("puts a right turn's tip at a smaller device x and a larger device y than its stem", () => {
  const frames = parseFrames(encodeWholeScreen(createScreen({ directions: RIGHT_TURN })));
  const shaft = Buffer.from(frames.find(({ commandId }) => commandId === COMMAND_IDS.polyline)?.data ?? []);
  const [stem, tip] = [shaft.subarray(3, 7), shaft.subarray(-4)];

  expect(tip.readInt16BE(0)).toBeLessThan(stem.readInt16BE(0));
  expect(tip.readInt16BE(2)).toBeGreaterThan(stem.readInt16BE(2));
});

it("encodes nothing for an unchanged screen", () => {
  expect(encodeScreenChanges(createScreen(), createScreen())).toEqual([]);
});

it("erases and draws only the value that changed", () => {
  const frames = parseFrames(encodeScreenChanges(createScreen(), createScreen({ fix: { speedMps: 1.5 } })));
  const { holdFlush, rectf, txt } = COMMAND_IDS;

  expect(frames.map(({ commandId }) => commandId)).toEqual([holdFlush, rectf, txt, holdFlush]);
});

it.each([
  ["a whole screen", encodeWholeScreen(createScreen())],
  ["a change of layout", encodeScreenChanges(createScreen(), createScreen({ directions: RIGHT_TURN }))],
])("changes the picture once for %s, so that it does not flicker", (_name, bytes) => {
  const firmware = createEmulatorFirmware();
  const handlePictureChange = jest.fn();
  firmware.subscribeToPictureChanges(handlePictureChange);

  firmware.receiveBytes(Uint8Array.from(bytes));

  expect(handlePictureChange).toHaveBeenCalledTimes(1);
});

it("redraws an unchanged element that an erased region crosses", () => {
  const horizontalLine = createPolyline(
    [
      { x: 50, y: 100 },
      { x: 150, y: 100 },
    ],
    4,
  );
  const verticalLine = createPolyline(
    [
      { x: 100, y: 50 },
      { x: 100, y: 150 },
    ],
    4,
  );

  expect(measureTraffic([[horizontalLine, verticalLine], [horizontalLine]]).differingPictureCount).toBe(0);
});

it("produces the same picture from changes as from whole screens, between any two displays", () => {
  expect(measureTraffic(fc.sample(screenArbitrary, 300)).differingPictureCount).toBe(0);
});

// Data with noisy fixes is the display that changes most. The benchmark also measures the others.
it("needs at most half the bytes for the same pictures in an hour of walking", async () => {
  const traffic = measureTraffic(await recordHourOfScreens("forest", "data"));

  expect(traffic.changesByteCount).toBeLessThanOrEqual(traffic.wholeScreenByteCount / 2);
  expect(traffic.differingPictureCount).toBe(0);
});
