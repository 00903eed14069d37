import {
  destinationSearchAtom,
  EMPTY_SEARCH,
  hasOpenedGeoUrlAtom,
  pendingContactAtom,
  type SearchFailure,
  selectedDestinationAtom,
} from "@/atoms/destination-atoms";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { splitGeoUrl } from "@/domain/coordinates/parse-links";
import type { Destination } from "@/domain/navigation/destination";
import type { Contact, ContactPicker, PostalAddress } from "@/ports/contact-picker";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";
import { createDestinationSearcher, type SearchDependencies } from "./destination-search";
import { createRecentDestinations } from "./recent-destinations";

/** No method rejects: a failure is reported through `destinationSearchAtom`. */
interface DestinationService {
  /** Fills in the Navigate screen. */
  selectDestination: (destination: Destination | null) => void;
  changeSearchText: (text: string) => Promise<void>;
  /** Selects coordinates at once. Anything else is searched for. */
  submitSearch: (text: string) => Promise<void>;
  pickContact: () => Promise<void>;
  selectContactAddress: (contact: Contact, address: PostalAddress) => Promise<void>;
  dismissContact: () => void;
  /** Called once guidance has started: moves `destination` to the recents and empties the Navigate screen. */
  completeSelection: (destination: Destination) => void;
  clearRecents: () => void;
}

export async function createDestinationService(
  context: ServiceContext,
  { contactPicker, ...searchDependencies }: SearchDependencies & { contactPicker: ContactPicker },
): Promise<DestinationService> {
  const { store, device } = context;
  const searcher = createDestinationSearcher(context, searchDependencies);
  const recents = await createRecentDestinations(context, searchDependencies.waypoints);

  function selectDestination(destination: Destination | null): void {
    store.set(selectedDestinationAtom, destination);
  }

  function reportFailure(failure: SearchFailure): void {
    store.set(destinationSearchAtom, { ...EMPTY_SEARCH, failure });
  }

  async function submitSearch(text: string): Promise<void> {
    const [match] = await searcher.searchMatches(text);
    if (match?.source === "coordinates") selectDestination(match);
  }

  async function selectContactAddress({ name }: Contact, { text }: PostalAddress): Promise<void> {
    store.set(pendingContactAtom, null);
    const previousSelection = store.get(selectedDestinationAtom);
    const matches = await searcher.searchMatches(text);
    if (store.get(selectedDestinationAtom) !== previousSelection) return;
    const [match, otherMatch] = matches.filter(({ source }) => source === "address");
    // An ambiguous address stays in the list of matches, for the user to choose from.
    if (match && !otherMatch) {
      selectDestination({ ...match, label: name || match.label, detail: text, source: "contact" });
    }
  }

  async function pickContact(): Promise<void> {
    const result = await contactPicker.pickContact().catch(logError);
    if (!result || result.outcome === "unreadable") return reportFailure("contactUnreadable");
    if (result.outcome === "denied") return reportFailure("contactsDenied");
    if (result.outcome !== "picked") return;

    const [address, otherAddress] = result.contact.addresses;
    if (!address) return reportFailure("contactHasNoAddress");
    if (otherAddress) return store.set(pendingContactAtom, result.contact);
    await selectContactAddress(result.contact, address);
  }

  device.subscribeToOpenedUrls((url) => {
    if (!splitGeoUrl(url)) return;
    selectDestination(null);
    store.set(hasOpenedGeoUrlAtom, true);
    if (store.get(isNavigationSupportedAtom)) submitSearch(url).catch(logError);
  });

  return {
    selectDestination,
    changeSearchText: searcher.suggestMatches,
    submitSearch,
    pickContact,
    selectContactAddress,
    dismissContact: () => store.set(pendingContactAtom, null),
    completeSelection(destination) {
      recents.addRecent(destination);
      selectDestination(null);
      store.set(destinationSearchAtom, EMPTY_SEARCH);
    },
    clearRecents: recents.clearRecents,
  };
}
