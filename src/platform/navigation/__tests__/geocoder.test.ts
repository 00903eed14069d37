import { geocodeAsync, type LocationGeocodedAddress, reverseGeocodeAsync } from "expo-location";
import { createGeocoder } from "../geocoder";

jest.mock("expo-location", () => ({ geocodeAsync: jest.fn(), reverseGeocodeAsync: jest.fn() }));
jest.useFakeTimers();

const LOCATION = { latitude: 60.17, longitude: 24.94 };

function mockAddress(address: Partial<LocationGeocodedAddress>): void {
  jest.mocked(reverseGeocodeAsync).mockResolvedValue([address as LocationGeocodedAddress]);
}

const searchAddress = () => createGeocoder().search("kaivokatu 1", "en");

beforeEach(() => {
  jest.mocked(geocodeAsync).mockResolvedValue([LOCATION]);
  mockAddress({ formattedAddress: "Kaivokatu 1, 00100 Helsinki", name: "1" });
});

it("labels a match with Android's formatted address", async () => {
  expect(await searchAddress()).toEqual([{ label: "Kaivokatu 1, 00100 Helsinki", lat: 60.17, lon: 24.94 }]);
});

it("composes the label on iOS without repeating a part", async () => {
  mockAddress({ name: "Helsinki", city: "Helsinki", country: "Finland" });

  expect(await searchAddress()).toMatchObject([{ label: "Helsinki, Finland" }]);
});

it("uses the typed text when the reverse lookup fails", async () => {
  jest.mocked(reverseGeocodeAsync).mockRejectedValue(new Error("rate limit"));

  expect(await searchAddress()).toMatchObject([{ label: "kaivokatu 1" }]);
});

it("uses the typed text when the reverse lookup has not settled after 3 s", async () => {
  jest.mocked(reverseGeocodeAsync).mockReturnValue(new Promise(() => undefined));

  const matches = searchAddress();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await matches).toMatchObject([{ label: "kaivokatu 1" }]);
});

it("returns at most 10 matches", async () => {
  jest.mocked(geocodeAsync).mockResolvedValue(Array.from({ length: 11 }, () => LOCATION));

  expect(await searchAddress()).toHaveLength(10);
});

it.each([
  ["ERR_NO_GEOCODE", "noGeocoder"],
  ["ERR_LOCATION_UNAUTHORIZED", "needsLocation"],
  ["ERR_GEOCODING_NETWORK", "noConnection"],
])("reports %s as %s", async (code, failure) => {
  jest.mocked(geocodeAsync).mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(searchAddress()).rejects.toMatchObject({ failure });
});
