import { routeRequestAtom } from "@/atoms/navigation-atoms";
import type { LocationAccess } from "@/domain/location/location-access";
import type { Destination } from "@/domain/navigation/destination";
import { PLACE_KINDS, type PlaceKind } from "@/domain/places/place";
import { createScenarios } from "@dev/browser/create-scenarios";
import type { Scenario } from "@dev/browser/feature-preview";
import { type FakeValhallaServer, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { SAMPLE_TRACE_ID } from "@dev/traces/sample-traces";
import { CONTACT_PICK_RESULTS } from "./fake-contact-picker";
import { LIBRARY, NATIONAL_PARK } from "./sample-destinations";

const INVALID_COORDINATES = {
  ambiguous: "60.1699-24.9384",
  ambiguousHemisphere: "18S 611930 4355383",
  missingZone: "6674919 3385735",
  outOfRange: "95.5 N 24.9 E",
  unreadableLink: "https://maps.app.goo.gl/abc123",
};

const PLACE_NAMES: Record<PlaceKind, string> = {
  settlement: "Hetta",
  peak: "Taivaskero",
  hut: "Nammalakuru",
  water: "Pallasjärvi",
  street: "Pallaksentie",
  address: "Pallaksentie 555",
  poi: "Pallaksen luontokeskus",
};

function createSearchScenario(text: string, configure?: Scenario["configure"]): Scenario {
  return { tab: "Navigate", configure, interactions: [{ testId: "destination-search", text }, "submit-search"] };
}

function createContactScenario(name: keyof typeof CONTACT_PICK_RESULTS): Scenario {
  return {
    tab: "Navigate",
    configure: ({ adapters }) => (adapters.contactPicker.result = CONTACT_PICK_RESULTS[name]),
    interactions: ["source-contact"],
  };
}

function createSelectionScenario(destination: Destination, changes: Scenario = {}): Scenario {
  const prepare = async ({ runtime }: SimulatedApp) => runtime.destinations.selectDestination(destination);
  return { tab: "Navigate", prepare, ...changes };
}

/** The destination is outside the installed region, so only a server can answer. */
function createGoScenario(changes: Scenario): Scenario {
  return createSelectionScenario(NATIONAL_PARK, { interactions: ["go"], ...changes });
}

function createServerScenario(behaviour: FakeValhallaServer["behaviour"]): Scenario {
  return createGoScenario({
    configure: ({ adapters }) => (startFakeValhallaServer(adapters.network).behaviour = behaviour),
  });
}

function createAccessScenario(access: Partial<LocationAccess>): Scenario {
  return createSelectionScenario(LIBRARY, { configure: ({ adapters }) => adapters.locationProvider.setAccess(access) });
}

/** Helsinki has no mountain paths, so the router's answer is set directly. */
function createDifficultyScenario(requiredGrade: number | null): Scenario {
  return {
    tab: "Navigate",
    async prepare({ runtime }) {
      runtime.destinations.selectDestination(NATIONAL_PARK);
      runtime.store.set(routeRequestAtom, { state: "failed", failure: "tooDifficult", requiredGrade });
    },
  };
}

export const NAVIGATE_SCENARIOS: Record<string, Scenario> = {
  "navigate-empty": { tab: "Navigate", isFreshInstall: true },
  "navigate-recents": {
    tab: "Navigate",
    async prepare(app) {
      await app.runtime.trip.runCommand("start");
      await app.walkStraight(150, 268);
    },
  },
  "navigate-recents-no-fix": { tab: "Navigate", configure: ({ walker }) => (walker.hasSignal = false) },
  "navigate-place-kinds": {
    tab: "Navigate",
    isFreshInstall: true,
    async prepare({ runtime }) {
      for (const [index, placeKind] of PLACE_KINDS.entries()) {
        const position = { lat: 68 + index / 50, lon: 24 };
        runtime.destinations.completeSelection({
          ...position,
          label: PLACE_NAMES[placeKind],
          source: "place",
          placeKind,
        });
      }
    },
  },
  "navigate-map-hint": { tab: "Navigate", interactions: ["source-map"] },
  "navigate-clear-recents": { tab: "Navigate", interactions: ["clear-recents"] },
  "navigate-typing": { tab: "Navigate", interactions: [{ testId: "destination-search", text: "kai" }] },
  "navigate-matches": createSearchScenario("Mannerheimintie"),
  "navigate-searching": createSearchScenario("Kaivokatu", ({ adapters }) => (adapters.geocoder.behaviour = "stall")),
  "navigate-searching-suggestions": {
    ...createSearchScenario("Cathedral", ({ adapters }) => (adapters.geocoder.behaviour = "stall")),
    isClockStopped: true,
  },
  "navigate-no-geocoder": createSearchScenario(
    "Atlantis 404",
    ({ adapters }) => (adapters.geocoder.behaviour = "noGeocoder"),
  ),
  "navigate-search-needs-location": createSearchScenario("Atlantis 404", ({ adapters }) => {
    adapters.geocoder.behaviour = "needsLocation";
    adapters.locationProvider.setAccess({ permission: "undetermined" });
  }),
  "navigate-no-match": createSearchScenario("Atlantis 404"),
  "navigate-search-offline": createSearchScenario("Kaivokatu", ({ adapters }) => adapters.network.setOnline(false)),
  "navigate-coordinates": { tab: "Navigate", interactions: [{ testId: "destination-search", text: "60,1737 24,938" }] },
  ...createScenarios("navigate-coordinates", INVALID_COORDINATES, (_error, text) => createSearchScenario(text)),
  "navigate-contact": createContactScenario("oneAddress"),
  "navigate-contact-addresses": createContactScenario("severalAddresses"),
  "navigate-contact-unlabelled": createContactScenario("unlabelledAddress"),
  "navigate-contact-no-address": createContactScenario("noAddress"),
  "navigate-contact-unreadable": createContactScenario("unreadable"),
  "navigate-contacts-denied": createContactScenario("denied"),
  "navigate-trace-direction": { tab: "Navigate", interactions: ["pick-trace", `pick-trace-${SAMPLE_TRACE_ID}`] },
  "navigate-trace-loading": {
    tab: "Navigate",
    async prepare({ runtime }) {
      runtime.navigation.followTrace = () => new Promise(() => undefined);
    },
    interactions: ["pick-trace", `pick-trace-${SAMPLE_TRACE_ID}`, "follow-forward"],
  },
  "navigate-back-to-start-loading": {
    tab: "Navigate",
    async prepare({ runtime }) {
      await runtime.trip.runCommand("start");
      runtime.navigation.retraceToStart = () => new Promise(() => undefined);
    },
    interactions: ["back-to-start"],
  },
  "navigate-destination": createSelectionScenario(LIBRARY),
  "navigate-location-undetermined": createAccessScenario({ permission: "undetermined" }),
  "navigate-location-denied": createAccessScenario({ permission: "denied" }),
  "navigate-location-off": createAccessScenario({ areServicesEnabled: false }),
  "navigate-location-approximate": createAccessScenario({ isPrecise: false }),
  "navigate-locating": createSelectionScenario(LIBRARY, {
    interactions: ["go"],
    configure({ adapters, walker }) {
      adapters.locationProvider.setAccess({ permission: "foreground", canRequestBackground: true });
      walker.hasSignal = false;
    },
    isClockStopped: true,
  }),
  "navigate-routing": createServerScenario("stall"),
  "navigate-no-route": createServerScenario("noRoute"),
  "navigate-too-far": createServerScenario("tooFar"),
  "navigate-invalid-reply": createServerScenario("invalidReply"),
  "navigate-offline": createGoScenario({ configure: ({ adapters }) => adapters.network.setOnline(false) }),
  "navigate-no-router": createGoScenario({ settings: { routerUrl: "" } }),
  "navigate-no-fix": {
    tab: "Navigate",
    async prepare(app) {
      app.walker.hasSignal = false;
      await app.advanceTime(10_000);
      app.runtime.destinations.selectDestination(LIBRARY);
      await Promise.all([app.runtime.navigation.startRoute(LIBRARY), app.advanceTime(10_000)]);
    },
  },
  "navigate-too-difficult": createDifficultyScenario(4),
  "navigate-too-difficult-ungraded": createDifficultyScenario(null),
  "navigate-server-use": {
    tab: "Navigate",
    async prepare({ runtime }) {
      runtime.destinations.selectDestination(NATIONAL_PARK);
      runtime.store.set(routeRequestAtom, { state: "confirmingServerUse", onAnswer: runtime.navigation.cancelStart });
    },
  },
  "navigate-unsupported": { tab: "Navigate", deviceName: "wifi-tablet" },
};
