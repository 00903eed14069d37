import type { Coordinates } from "@/domain/geo/coordinates";
import type { Language } from "@/domain/settings/language";

export interface AddressMatch extends Coordinates {
  label: string;
}

/** `noGeocoder`: the device has no address lookup, so retrying cannot help. */
export type GeocodingFailure = "noConnection" | "noGeocoder" | "needsLocation";

export class GeocodingError extends Error {
  constructor(
    readonly failure: GeocodingFailure,
    message: string,
  ) {
    super(message);
  }
}

export interface Geocoder {
  /** Up to 10 matches. Rejects with `GeocodingError`. Offline it may never settle, so the caller sets a timeout. */
  search: (text: string, lang: Language) => Promise<AddressMatch[]>;
}
