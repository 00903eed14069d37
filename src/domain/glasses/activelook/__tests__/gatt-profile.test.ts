import { isActiveLookAdvertisement, isFirmwareSupported } from "../gatt-profile";
import { parseHex } from "./hex";

it.each([
  ["FADA08F2", true],
  ["4A5508F2", true],
  ["FADA0001", true],
  ["6B003F11", false],
  ["F2", false],
  ["", false],
])("isActiveLookAdvertisement(%j) is %s", (hex, expected) => {
  expect(isActiveLookAdvertisement(parseHex(hex))).toBe(expected);
});

it.each([
  ["v3.12.0b", false],
  ["v4.9.9b", false],
  ["v4.10.0b", true],
  ["v5.0.0", true],
  ["next", true],
])("isFirmwareSupported(%j) is %s", (version, expected) => {
  expect(isFirmwareSupported(version)).toBe(expected);
});
