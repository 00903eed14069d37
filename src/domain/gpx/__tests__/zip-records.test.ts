import { encodeEndRecord, getDosTime } from "../zip-records";

it("throws instead of truncating an offset of 4 GiB", () => {
  expect(() => encodeEndRecord({ entryCount: 1, byteCount: 50, offset: 2 ** 32 })).toThrow("directoryOffset");
});

it("encodes local time in the DOS format", () => {
  expect(getDosTime(new Date(2026, 8, 12, 10, 30, 44).getTime())).toBe(0x5d2c53d6);
});

it("dates an entry in 1980 when the device's clock is earlier", () => {
  expect(getDosTime(new Date(1970, 5, 1).getTime())).toBe(getDosTime(new Date(1980, 5, 1).getTime()));
});
