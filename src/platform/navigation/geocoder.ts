import {
  geocodeAsync,
  type LocationGeocodedAddress,
  type LocationGeocodedLocation,
  reverseGeocodeAsync,
} from "expo-location";
import { MAX_RESULT_COUNT } from "@/domain/places/place-ranking";
import { type AddressMatch, type Geocoder, GeocodingError, type GeocodingFailure } from "@/ports/geocoder";

/** Android's codes. Any other error on either platform means that the lookup service was not reached. */
const FAILURES_BY_ERROR_CODE: Record<string, GeocodingFailure> = {
  ERR_NO_GEOCODE: "noGeocoder",
  ERR_LOCATION_UNAUTHORIZED: "needsLocation",
};

const REVERSE_LOOKUP_TIMEOUT_MS = 3000;

function toGeocodingError(error: unknown): GeocodingError {
  const code = error instanceof Error && "code" in error ? String(error.code) : "unknown";
  return new GeocodingError(FAILURES_BY_ERROR_CODE[code] ?? "noConnection", `geocodeAsync failed with code ${code}`);
}

/** From Android 13, `reverseGeocodeAsync` never settles when the lookup fails. */
function findAddresses(location: LocationGeocodedLocation): Promise<LocationGeocodedAddress[]> {
  const timeout = new Promise<[]>((resolve) => setTimeout(() => resolve([]), REVERSE_LOOKUP_TIMEOUT_MS));
  return Promise.race([reverseGeocodeAsync(location).catch(() => []), timeout]);
}

/** `geocodeAsync` returns no address, so the label comes from a reverse lookup, or else is the typed text. */
async function labelLocation({ latitude, longitude }: LocationGeocodedLocation, text: string): Promise<AddressMatch> {
  const [address] = await findAddresses({ latitude, longitude });
  // Only Android has `formattedAddress`. On iOS, `name` is the street and number in the country's own order.
  const parts = new Set([address?.name ?? address?.street, address?.city, address?.country].filter(Boolean));
  return { label: address?.formattedAddress || [...parts].join(", ") || text, lat: latitude, lon: longitude };
}

/** The system's lookup always answers in the device's language, so `lang` has no effect. */
export function createGeocoder(): Geocoder {
  return {
    async search(text) {
      const locations = await geocodeAsync(text).catch((error: unknown) => {
        throw toGeocodingError(error);
      });
      // iOS reports a placemark that has no location with null coordinates.
      const validLocations = locations.filter(({ latitude }) => Number.isFinite(latitude)).slice(0, MAX_RESULT_COUNT);
      return Promise.all(validLocations.map((location) => labelLocation(location, text)));
    },
  };
}
