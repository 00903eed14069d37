import {
  destinationSearchAtom,
  pendingContactAtom,
  recentDestinationsAtom,
  selectedDestinationAtom,
} from "@/atoms/destination-atoms";
import { toWaypointDestination } from "@/domain/navigation/destination-matches";
import { createGpx, createWaypointElement } from "@dev/gpx/sample-gpx";
import { importFiles } from "@dev/gpx/transfer-files";
import { CONTACT_PICK_RESULTS } from "@dev/navigation/fake-contact-picker";
import { LIBRARY, NATIONAL_PARK } from "@dev/navigation/sample-destinations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";

let app: SimulatedApp;

const getSearch = () => app.runtime.store.get(destinationSearchAtom);
const getMatchLabels = () => getSearch().matches.map(({ label }) => label);
const getSelection = () => app.runtime.store.get(selectedDestinationAtom);
const getRecents = () => app.runtime.store.get(recentDestinationsAtom);

beforeEach(async () => {
  app = await launchApp();
});

describe("address search", () => {
  it("sends nothing while typing", async () => {
    await app.runtime.destinations.changeSearchText("Kaivokatu");

    expect(app.adapters.geocoder.queries).toEqual([]);
  });

  it("lists at most 10 matches", async () => {
    app.adapters.geocoder.addresses = Array.from({ length: 11 }, (_, index) => ({
      label: "Kirkkotie",
      lat: 60 + index,
      lon: 25,
    }));

    await app.runtime.destinations.submitSearch("Kirkkotie");

    expect(getSearch().matches).toHaveLength(10);
  });

  it("reports that nothing matches", async () => {
    await app.runtime.destinations.submitSearch("Atlantis");

    expect(getSearch().failure).toBe("noMatch");
  });

  it.each([
    [9999, null],
    [10_000, "noConnection"],
  ])("after %d ms without a reply has the failure %s", async (durationMs, expectedFailure) => {
    app.adapters.geocoder.behaviour = "stall";
    void app.runtime.destinations.submitSearch("Kaivokatu");

    await app.advanceTime(durationMs);

    expect(getSearch().failure).toBe(expectedFailure);
  });

  it("does not wait for a geocoder that never answers offline", async () => {
    app.adapters.network.setOnline(false);
    jest.spyOn(app.adapters.geocoder, "search").mockReturnValue(new Promise(() => undefined));

    await app.runtime.destinations.submitSearch("Kaivokatu");

    expect(getSearch().failure).toBe("noConnection");
  });

  it("does not let a late reply replace a newer search", async () => {
    app.adapters.geocoder.behaviour = "stall";
    const stalledSearch = app.runtime.destinations.submitSearch("Kaivokatu");
    await app.advanceTime(1000);
    app.adapters.geocoder.behaviour = "ok";
    await app.runtime.destinations.submitSearch("Bulevardi");

    app.adapters.geocoder.releaseReplies();
    await stalledSearch;

    expect(getMatchLabels()).toEqual(["Bulevardi 8"]);
  });
});

describe("matches on the device", () => {
  beforeEach(() => {
    const place = { label: "Bulevardi 8", kind: "address", lat: 60.1657, lon: 24.9407 } as const;
    jest.spyOn(app.runtime.places, "searchPlaces").mockResolvedValue([place]);
  });

  it("appear while typing, with their kind", async () => {
    await app.runtime.destinations.changeSearchText("bule");

    expect(getSearch().matches).toMatchObject([{ label: "Bulevardi 8", placeKind: "address" }]);
  });

  it("begin with the user's own waypoints", async () => {
    const waypoint = {
      id: "1",
      name: "Bulevardi café",
      symbol: "",
      note: "",
      lat: 60,
      lon: 25,
      altM: null,
      createdAt: null,
    };
    await app.runtime.waypoints.updateWaypoint(waypoint);

    await app.runtime.destinations.changeSearchText("bule");

    expect(getMatchLabels()).toEqual(["Bulevardi café", "Bulevardi 8"]);
  });

  it("remain when the geocoder is unreachable", async () => {
    app.adapters.network.setOnline(false);

    await app.runtime.destinations.submitSearch("Bulevardi");

    expect(getSearch()).toMatchObject({ failure: "noConnection", matches: [{ label: "Bulevardi 8" }] });
  });

  it("are not listed twice when the geocoder finds them too", async () => {
    await app.runtime.destinations.submitSearch("Bulevardi");

    expect(getMatchLabels()).toEqual(["Bulevardi 8"]);
  });
});

describe("coordinates", () => {
  it("are selected without asking the geocoder", async () => {
    await app.runtime.destinations.submitSearch("68.4123 N, 23.6 E");

    expect(getSelection()).toMatchObject({ lat: 68.4123, lon: 23.6, source: "coordinates" });
    expect(app.adapters.geocoder.queries).toEqual([]);
  });

  it("give an error and no match when they are out of range", async () => {
    await app.runtime.destinations.submitSearch("95.5 N, 23.6 E");

    expect([getSearch().coordinateError, getSelection()]).toEqual(["outOfRange", null]);
  });
});

describe("an opened URL", () => {
  async function openUrl(url: string): Promise<void> {
    app.adapters.device.openUrl(url);
    await app.adapters.clock.yieldToEventLoop();
  }

  it("selects the coordinates and label of a geo: URL", async () => {
    await openUrl("geo:0,0?q=68.07,24.08(Taivaskero)");

    expect(getSelection()).toMatchObject({ label: "Taivaskero", lat: 68.07, lon: 24.08 });
  });

  it("searches for the text of a geo: URL that has no coordinates", async () => {
    await openUrl("geo:0,0?q=T%C3%B6%C3%B6l%C3%B6nlahdenkatu+4");

    expect(getSearch()).toMatchObject({ text: "Töölönlahdenkatu 4", matches: [{ label: "Töölönlahdenkatu 4" }] });
  });
});

describe("a contact", () => {
  it("is not read before the user asks", () => {
    expect(app.adapters.contactPicker.pickCount).toBe(0);
  });

  it("with one address is selected under its name", async () => {
    await app.runtime.destinations.pickContact();

    expect(getSelection()).toMatchObject({ label: "Aino Virtanen", source: "contact", lat: 60.17035 });
  });

  it("sends only the address to the geocoder", async () => {
    await app.runtime.destinations.pickContact();

    expect(app.adapters.geocoder.queries).toEqual([{ text: "Unioninkatu 29, 00170 Helsinki", lang: "en" }]);
  });

  it("with several addresses waits for a choice", async () => {
    app.adapters.contactPicker.result = CONTACT_PICK_RESULTS.severalAddresses;

    await app.runtime.destinations.pickContact();

    expect(app.runtime.store.get(pendingContactAtom)?.addresses).toHaveLength(2);
  });

  it.each([
    ["denied", "contactsDenied"],
    ["noAddress", "contactHasNoAddress"],
    ["unreadable", "contactUnreadable"],
    ["cancelled", null],
  ] as const)("whose pick ends as %s gives the failure %s", async (resultName, expectedFailure) => {
    app.adapters.contactPicker.result = CONTACT_PICK_RESULTS[resultName];

    await app.runtime.destinations.pickContact();

    expect(getSearch().failure).toBe(expectedFailure);
  });
});

describe("recent destinations", () => {
  async function relaunchApp(): Promise<void> {
    await app.adapters.clock.yieldToEventLoop();
    app = await app.relaunchApp();
  }

  it("persist across a relaunch, newest first and without duplicates", async () => {
    [LIBRARY, NATIONAL_PARK, LIBRARY].forEach(app.runtime.destinations.completeSelection);

    await relaunchApp();

    expect(getRecents()).toEqual([LIBRARY, NATIONAL_PARK]);
  });

  it("are limited to 10", () => {
    for (let lat = 50; lat <= 60; lat += 1) app.runtime.destinations.completeSelection({ ...LIBRARY, lat });

    expect(getRecents()).toHaveLength(10);
  });

  it("stay cleared after a restart", async () => {
    app.runtime.destinations.completeSelection(LIBRARY);
    app.runtime.destinations.clearRecents();

    await relaunchApp();

    expect(getRecents()).toEqual([]);
  });

  describe("that include a waypoint", () => {
    const waypoint = { id: "camp", name: "Camp", symbol: "Flag", note: "", lat: 61, lon: 25, altM: null, createdAt: 0 };

    beforeEach(async () => {
      await app.runtime.waypoints.updateWaypoint(waypoint);
      [LIBRARY, toWaypointDestination(waypoint)].forEach(app.runtime.destinations.completeSelection);
    });

    it("exclude it after it is deleted", async () => {
      await app.runtime.waypoints.removeWaypoint(waypoint.id);

      await relaunchApp();

      expect(getRecents()).toEqual([LIBRARY]);
    });

    it("show its new name when it is renamed", async () => {
      await app.runtime.waypoints.updateWaypoint({ ...waypoint, name: "Flooded" });

      await relaunchApp();

      expect(getRecents()).toMatchObject([{ label: "Flooded" }, LIBRARY]);
    });
  });
});

it("does not look up a geo link's address on a tablet without cellular hardware", async () => {
  app = await launchApp({ deviceName: "wifi-tablet" });

  app.adapters.device.openUrl("geo:0,0?q=Kaivokatu+1");
  await app.advanceTime(1000);

  expect(app.adapters.geocoder.queries).toEqual([]);
});

it("keeps a destination that was chosen while a contact's address was looked up", async () => {
  app.adapters.geocoder.behaviour = "stall";
  const lookup = app.runtime.destinations.pickContact();
  await app.advanceTime(3000);

  app.runtime.destinations.selectDestination(NATIONAL_PARK);
  app.adapters.geocoder.releaseReplies();
  await lookup;

  expect(getSelection()).toBe(NATIONAL_PARK);
});

describe.each(["2026-09-12", "12.9.", "123.5"])("a waypoint named %s", (name) => {
  beforeEach(() => importFiles(app, { "camps.gpx": createGpx(createWaypointElement(name)) }));

  it.each(["changeSearchText", "submitSearch"] as const)("is found by %s, with no coordinate error", async (method) => {
    await app.runtime.destinations[method](name);

    expect(getSearch()).toMatchObject({ matches: [{ label: name }], coordinateError: null });
  });
});
