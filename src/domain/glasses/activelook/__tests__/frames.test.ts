import { fc } from "@test/seeded-properties";
import { encodeFrame, encodeInt16, encodeString } from "../frames";
import { formatHex, parseHex } from "./hex";
import { parseFrames } from "./parse-frames";

describe("encodeFrame", () => {
  // The examples of the ActiveLook API documentation, sections 3.1 to 5.11.
  it.each([
    ["clear", 0x01, [], "FF010005AA"],
    ["imgDisplay", 0x42, [10, ...encodeInt16(-64), ...encodeInt16(-64)], "FF42000A0AFFC0FFC0AA"],
    ["cfgWrite", 0xd0, [...encodeString("Demo"), 0, 0, 0, 0, 0, 1, 0xe2, 0x40], "FFD0001244656D6F00000000000001E240AA"],
    ["layoutPosition", 0x65, [10, ...encodeInt16(200), 200], "FF6500090A00C8C8AA"],
    ["layoutClear", 0x63, [13], "FF6300060DAA"],
    ["gaugeDisplay", 0x70, [1, 85], "FF7000070155AA"],
    ["layoutDisplay", 0x62, [20, ...encodeString("85")], "FF62000914383500AA"],
  ])("matches the documented %s frame", (_name, commandId, data, expectedHex) => {
    expect(formatHex(encodeFrame(commandId, data))).toBe(expectedHex);
  });

  it.each([
    [250, "FF3700FF07"],
    [251, "FF37100101"],
    [512, "FF37100206"],
  ])("starts a frame of %d data bytes with %s", (byteCount, expectedHex) => {
    expect(formatHex(encodeFrame(0x37, Array<number>(byteCount).fill(7)).slice(0, 5))).toBe(expectedHex);
  });

  it("rejects more than 512 data bytes", () => {
    expect(() => encodeFrame(0x37, Array<number>(513).fill(0))).toThrow("received 513");
  });
});

describe("encodeString", () => {
  it("rejects text that is not ASCII", () => {
    expect(() => encodeString("Töölö")).toThrow(RangeError);
  });
});

describe("createFrameParser", () => {
  it.each(["FF010005AA", "FF0102070201AA", "FF01100006AA", "FF0114000A04030201AA"])(
    "reads the documented clear frame %s",
    (hex) => {
      expect(parseFrames(parseHex(hex))).toEqual([{ commandId: 0x01, data: [] }]);
    },
  );

  it("reads start and end bytes inside data as data", () => {
    expect(parseFrames(parseHex("FF340007AAFFAA"))).toEqual([{ commandId: 0x34, data: [0xaa, 0xff] }]);
  });

  it("resumes after a frame with a wrong length", () => {
    expect(parseFrames(parseHex("FF62000B0D31322E35AA"), parseHex("FF010005AA"))).toEqual([
      { commandId: 0x01, data: [] },
    ]);
  });

  it("reads the same frames wherever the stream is split", () => {
    const frameArbitrary = fc.record({
      commandId: fc.nat(255),
      data: fc.array(fc.nat(255), { maxLength: 512, size: "max" }),
    });
    fc.assert(
      fc.property(fc.array(frameArbitrary, { maxLength: 3 }), fc.nat(600), (frames, splitIndex) => {
        const bytes = Uint8Array.from(frames.flatMap(({ commandId, data }) => encodeFrame(commandId, data)));

        expect(parseFrames(bytes.slice(0, splitIndex), bytes.slice(splitIndex))).toEqual(frames);
      }),
    );
  });
});
