import { RoutingError } from "@/domain/routing/route";
import { CONTACT_PICK_RESULTS } from "@dev/navigation/fake-contact-picker";
import { LIBRARY } from "@dev/navigation/sample-destinations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "@dev/traces/generate-trace";
import { mockAndroidBackButton } from "@test/android-back";
import { advanceTime, openTab, pressButton, pressTestId, renderApp, user } from "@test/render-app";
import { act, screen } from "@testing-library/react-native";

let app: SimulatedApp;

async function openNavigate(): Promise<void> {
  await renderApp(app);
  await openTab("Navigate");
  await advanceTime(app, 1000);
}

beforeEach(async () => {
  app = await launchApp();
});

it("lists address matches with their distance", async () => {
  await openNavigate();

  await user.paste(screen.getByTestId("destination-search"), "Töölönlahdenkatu");
  await pressTestId("submit-search");

  expect(await screen.findByTestId("match-0")).toHaveTextContent(/^Töölönlahdenkatu 4.*880 m/);
});

it("offers the other sources when nothing matches", async () => {
  await openNavigate();

  await user.paste(screen.getByTestId("destination-search"), "Atlantis");
  await pressTestId("submit-search");

  expect(await screen.findByTestId("source-map")).toBeOnTheScreen();
});

it("offers to repeat a search once the location permission that it needed is granted", async () => {
  app = await launchApp({
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "undetermined" }),
  });
  app.adapters.geocoder.behaviour = "needsLocation";
  await openNavigate();
  await user.paste(screen.getByTestId("destination-search"), "Töölönlahdenkatu");
  await pressTestId("submit-search");

  await pressButton("Allow location");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("hides the hint to pick a point when a pin is dropped", async () => {
  await openNavigate();
  await pressTestId("source-map");
  await screen.findByTestId("notice");

  await act(() => app.adapters.mapRenderer.getProps().onPress?.(LIBRARY));

  expect(screen.queryByTestId("notice")).not.toBeOnTheScreen();
});

it("clears the search at Android's back button", async () => {
  await openNavigate();
  const pressBack = mockAndroidBackButton();
  await user.paste(screen.getByTestId("destination-search"), "Kaivokatu");

  await act(pressBack);

  expect(screen.getByTestId("destination-search")).toHaveDisplayValue("");
});

it("does not offer the map when its renderer cannot report a press", async () => {
  app = await launchApp({ configure: ({ adapters }) => (adapters.mapRenderer.isPressSupported = false) });

  await openNavigate();

  expect(screen.queryByTestId("source-map")).not.toBeOnTheScreen();
});

it("explains how to allow contacts after a refusal", async () => {
  app.adapters.contactPicker.result = CONTACT_PICK_RESULTS.denied;
  await openNavigate();

  await pressButton("Contact");
  await pressButton("Open settings");

  expect(screen.getByText(/Open settings and allow Contacts/)).toBeOnTheScreen();
  expect(app.adapters.device.openedSettings).toEqual(["app"]);
});

it("lets the user dismiss a contact's failure", async () => {
  app.adapters.contactPicker.result = CONTACT_PICK_RESULTS.noAddress;
  await openNavigate();
  await pressButton("Contact");

  await pressButton("Dismiss");

  expect(screen.queryByTestId("search-failure")).not.toBeOnTheScreen();
});

it("lets the user choose among a contact's addresses", async () => {
  app.adapters.contactPicker.result = CONTACT_PICK_RESULTS.severalAddresses;
  await openNavigate();

  await pressButton("Contact");
  await pressButton(/Work/);

  expect(await screen.findByTestId("selected-destination")).toHaveTextContent(/^Eero Mäkinen.*Kaivokatu 2/);
});

it("translates the address labels that Android reports as identifiers", async () => {
  const addresses = [
    { label: "home", text: "Bulevardi 8" },
    { label: "Cottage", text: "Nuuksiontie 84" },
  ];
  app.adapters.contactPicker.result = { outcome: "picked", contact: { name: "Eero", addresses } };
  await openNavigate();

  await pressButton("Contact");

  expect(screen.getByText("Home")).toBeOnTheScreen();
});

it("clears the recent destinations after confirmation", async () => {
  app.runtime.destinations.completeSelection(LIBRARY);
  await openNavigate();

  await pressTestId("clear-recents");
  await pressTestId("dialog-confirm");

  expect(screen.getByText("Your destinations will appear here.")).toBeOnTheScreen();
});

it.each([
  ["noRoute", /^No route found/],
  ["tooFar", /too far for one route/],
  ["notConfigured", /^Add an offline map of this area/],
  ["tooDifficult", /graded T4\. Your limit is T3/],
] as const)("has a message of its own for %s", async (failure, expectedMessage) => {
  jest.spyOn(app.runtime.routing, "route").mockRejectedValue(new RoutingError(failure, failure, 4));
  app.runtime.destinations.selectDestination(LIBRARY);
  await openNavigate();

  await pressButton("Go");

  expect(await screen.findByTestId("start-failure")).toHaveTextContent(expectedMessage);
});

it("follows a picked trace", async () => {
  await storeGeneratedTrace(app, { id: "ridge" });
  await openNavigate();

  await pressTestId("pick-trace");
  await pressTestId("pick-trace-ridge");
  await pressButton(/^Start to finish/);

  expect(await screen.findByTestId("instruction-card")).toHaveTextContent(/^1.0 kmFollow the trace/);
});

it("closes the empty trace picker for an import", async () => {
  await openNavigate();
  await pressTestId("pick-trace");

  await pressButton("Import a GPX file");

  expect(screen.queryByTestId("trace-picker", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it("goes back to the start of the active trace", async () => {
  await app.runtime.trip.runCommand("start");
  await app.walkStraight(200);
  await openNavigate();

  await pressTestId("back-to-start");

  expect(await screen.findByTestId("instruction-card")).toHaveTextContent(/^(190|200) mFollow the trace/);
});

it("opens with the destination of a geo: URL that launched the app", async () => {
  await renderApp(
    await launchApp({ configure: ({ adapters }) => (adapters.device.launchUrl = "geo:60.17,24.94?q=Oodi") }),
  );

  expect(await screen.findByTestId("selected-destination")).toHaveTextContent(/^Oodi/);
});

it("is replaced by a message on a tablet without cellular hardware", async () => {
  app = await launchApp({ deviceName: "wifi-tablet" });

  await openNavigate();

  expect(screen.getByText("Navigation needs a cellular-capable tablet")).toBeOnTheScreen();
  expect(screen.queryByTestId("destination-search")).not.toBeOnTheScreen();
});

it("disables Go while location permission is denied", async () => {
  app = await launchApp({ configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "denied" }) });
  app.runtime.destinations.selectDestination(LIBRARY);

  await openNavigate();

  expect(screen.getByTestId("go")).toBeDisabled();
});

it("enables Go once location permission is granted from the banner", async () => {
  app = await launchApp({
    configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "undetermined" }),
  });
  app.runtime.destinations.selectDestination(LIBRARY);
  await openNavigate();

  await pressButton("Allow location");

  expect(screen.getByTestId("go")).toBeEnabled();
});
