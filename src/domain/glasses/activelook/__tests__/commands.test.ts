import * as commands from "../commands";
import { formatHex } from "./hex";

/** The wearer's view of a point in device coordinates. */
function toViewPoint(deviceX: number, deviceY: number) {
  return { x: 303 - deviceX, y: 255 - deviceY };
}

it("encodes the documented text frame", () => {
  const bytes = commands.encodeText({
    kind: "text",
    ...toViewPoint(152, 128),
    font: "medium",
    greyLevel: 15,
    text: "hello 4",
  });

  expect(formatHex(bytes)).toBe("FF3700140098008004020F68656C6C6F203400AA");
});

it("encodes a polyline with its thickness and reserved bytes", () => {
  const bytes = commands.encodePolyline([toViewPoint(200, 100), toViewPoint(170, 150), toViewPoint(140, 100)], 4);

  expect(formatHex(bytes)).toBe("FF38001404000000C8006400AA0096008C0064AA");
});

it("puts the wearer's top left corner at the largest device coordinates", () => {
  const bytes = commands.encodeFilledRectangle({ left: 0, top: 0, right: 3, bottom: 5 });

  expect(formatHex(bytes)).toBe("FF34000D012C00FA012F00FFAA");
});

it.each([
  ["displayPower", commands.encodeDisplayPowerOn(), "FF00000601AA"],
  ["clear", commands.encodeClear(), "FF010005AA"],
  ["settings", commands.encodeSettingsQuery(), "FF0A0005AA"],
  ["luma", commands.encodeBrightness(8), "FF10000608AA"],
  ["grayscale", commands.encodeGreyLevel(15), "FF3000060FAA"],
  ["hold", commands.encodeHoldFlush("hold"), "FF39000600AA"],
  ["flush", commands.encodeHoldFlush("flush"), "FF39000601AA"],
  ["hold reset", commands.encodeHoldFlush("reset"), "FF390006FFAA"],
  ["cfgSet", commands.encodeFactoryConfiguration(), "FFD2000B414C6F6F4B00AA"],
])("encodes %s as the command table specifies", (_name, bytes, expectedHex) => {
  expect(formatHex(bytes)).toBe(expectedHex);
});
