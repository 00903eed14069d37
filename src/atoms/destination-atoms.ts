import { atom } from "jotai";
import type { CoordinateError } from "@/domain/coordinates/parse-coordinates";
import type { Destination } from "@/domain/navigation/destination";
import type { Contact } from "@/ports/contact-picker";
import type { GeocodingFailure } from "@/ports/geocoder";

export type SearchFailure =
  GeocodingFailure | "noMatch" | "contactsDenied" | "contactUnreadable" | "contactHasNoAddress";

export interface DestinationSearch {
  text: string;
  /** `typing`: `matches` has only what the device knows. The geocoder is asked on submit. */
  state: "typing" | "searching" | "finished";
  matches: Destination[];
  failure: SearchFailure | null;
  coordinateError: CoordinateError | null;
}

export const EMPTY_SEARCH: DestinationSearch = {
  text: "",
  state: "typing",
  matches: [],
  failure: null,
  coordinateError: null,
};

export const destinationSearchAtom = atom(EMPTY_SEARCH);

export const selectedDestinationAtom = atom<Destination | null>(null);

export const recentDestinationsAtom = atom<Destination[]>([]);

/** A picked contact with several addresses, until one is chosen. */
export const pendingContactAtom = atom<Contact | null>(null);

/** True from the arrival of a `geo:` URL until the Navigate tab has been opened for it. */
export const hasOpenedGeoUrlAtom = atom(false);
