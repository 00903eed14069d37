import type { Language } from "@/domain/settings/language";
import { normalizeSearchText } from "@/domain/text/search-text";
import { type AddressMatch, type Geocoder, GeocodingError, type GeocodingFailure } from "@/ports/geocoder";
import type { Network } from "@/ports/network";

const ADDRESSES: AddressMatch[] = [
  { label: "Kaivokatu 1, 00100 Helsinki", lat: 60.17075, lon: 24.94145 },
  { label: "Kaivokatu 2, 00100 Helsinki", lat: 60.17025, lon: 24.9441 },
  { label: "Unioninkatu 29, 00170 Helsinki", lat: 60.17035, lon: 24.9513 },
  { label: "Mannerheimintie 2, 00100 Helsinki", lat: 60.1668, lon: 24.94255 },
  { label: "Mannerheimintie 5, 00100 Helsinki", lat: 60.1691, lon: 24.9404 },
  { label: "Mannerheimintie 9, 00100 Helsinki", lat: 60.17035, lon: 24.9386 },
  { label: "Mannerheimintie 34, 00100 Helsinki", lat: 60.175, lon: 24.9319 },
  { label: "Bulevardi 8, 00120 Helsinki", lat: 60.1656, lon: 24.9406 },
  { label: "Töölönlahdenkatu 4, 00100 Helsinki", lat: 60.1737, lon: 24.938 },
  { label: "Nuuksiontie 84, 02820 Espoo", lat: 60.2936, lon: 24.5573 },
];

interface FakeGeocoder extends Geocoder {
  addresses: AddressMatch[];
  /** `stall` holds replies until `releaseReplies` is called. */
  behaviour: "ok" | "stall" | GeocodingFailure;
  queries: { text: string; lang: Language }[];
  releaseReplies: () => void;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s,]+/);
}

export function createFakeGeocoder(network: Network): FakeGeocoder {
  const stalledReplies: (() => void)[] = [];
  const geocoder: FakeGeocoder = {
    addresses: ADDRESSES,
    behaviour: "ok",
    queries: [],
    async search(text, lang) {
      geocoder.queries.push({ text, lang });
      const behaviour = (await network.isOnline()) ? geocoder.behaviour : "noConnection";
      if (behaviour === "stall") await new Promise<void>((resolve) => stalledReplies.push(resolve));
      else if (behaviour !== "ok") throw new GeocodingError(behaviour, `behaviour is ${behaviour}`);
      return geocoder.addresses.filter(({ label }) =>
        splitWords(text).every((word) => splitWords(label).includes(word)),
      );
    },
    releaseReplies() {
      for (const sendReply of stalledReplies.splice(0)) sendReply();
    },
  };
  return geocoder;
}
