import { act, screen } from "@testing-library/react-native";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { launchApp, type LaunchOptions } from "@dev/simulation/simulated-app";
import { advanceTime, fireAccessibilityAction, openTab, pressButton, pressTestId, renderApp } from "@test/render-app";

async function openDevices({ isPaired = false, ...options }: LaunchOptions & { isPaired?: boolean } = {}) {
  const app = await launchApp(options);
  if (isPaired) await pairEmulatedGlasses(app);
  await renderApp(app);
  await openTab("Devices");
  const transport = app.adapters.glassesTransport;
  return { app, transport, emulator: transport.emulator };
}

describe("without paired glasses", () => {
  it("names the supported glasses", async () => {
    await openDevices();

    expect(screen.getByText(/ENGO, Julbo EVAD/)).toBeOnTheScreen();
  });

  it("pairs glasses that a scan found", async () => {
    const { app } = await openDevices();

    await pressButton("Scan for glasses");
    await advanceTime(app, 1000);
    await pressButton(/ENGO 2 000417/);

    expect(await screen.findByText("Connected · battery 82%")).toBeOnTheScreen();
  });

  it("offers another scan when none were found", async () => {
    const { app, transport } = await openDevices();
    transport.setInRange(false);

    await pressButton("Scan for glasses");
    await advanceTime(app, 10_000);

    expect(screen.getByText("No glasses found")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Scan again" })).toBeEnabled();
  });

  it("leads to the location settings when a scan needs location", async () => {
    const { app, transport } = await openDevices({
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ areServicesEnabled: false }),
    });
    transport.scanFailure = "locationNeeded";

    await pressButton("Scan for glasses");
    await advanceTime(app, 1000);
    await pressButton("Turn on location");

    expect(app.adapters.device.openedSettings).toEqual(["location"]);
  });

  it("leads to the Bluetooth settings when Bluetooth is off", async () => {
    const { transport } = await openDevices();
    transport.setBluetoothState("off");

    await pressButton("Scan for glasses");
    await pressButton("Open settings");

    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();
    expect(transport.openedSettingsCount).toBe(1);
  });

  it("leads to the app's settings when permission is denied", async () => {
    const { app, transport } = await openDevices();
    transport.setBluetoothState("denied");

    await pressButton("Scan for glasses");
    await pressButton("Open settings");

    expect(screen.getByText("Taival needs Bluetooth access")).toBeOnTheScreen();
    expect(app.adapters.device.openedSettings).toEqual(["app"]);
  });
});

describe("with paired glasses", () => {
  it("previews the texts that the glasses show", async () => {
    const { app, emulator } = await openDevices({ isPaired: true });

    await act(() => app.walkStraight(10, 90));

    const text = emulator.picture.getTexts().join(" ");
    expect(text).toContain("5.0 km/h");
    expect(screen.getByTestId("glasses-preview")).toHaveAccessibleName(`Glasses display: ${text}`);
  });

  it("changes the brightness of the glasses", async () => {
    const { app, emulator } = await openDevices({ isPaired: true });

    await fireAccessibilityAction(screen.getByTestId("glasses-brightness"), "increment");
    await advanceTime(app, 1000);

    expect(emulator.state.luma).toBe(12);
  });

  it("says in words that the battery is low", async () => {
    const { emulator } = await openDevices({ isPaired: true });

    await act(() => emulator.setBatteryPercent(15));

    expect(screen.getByText("Connected · low battery 15%")).toBeOnTheScreen();
  });

  it("replaces the preview with a countdown after a lost link", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { app, transport } = await openDevices({ isPaired: true });

    await act(() => transport.setInRange(false));
    await advanceTime(app, 2000);
    await advanceTime(app, 1000);

    expect(screen.getByText("Reconnecting in 3 s")).toBeOnTheScreen();
    expect(screen.queryByTestId("glasses-preview")).not.toBeOnTheScreen();
  });

  it("reconnects on Try now", async () => {
    const { transport } = await openDevices({ isPaired: true });
    await act(() => transport.dropLink());

    await pressButton("Try now");

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });

  it("shows a lost link on the Dashboard's chip", async () => {
    const { transport } = await openDevices({ isPaired: true });

    await act(() => transport.dropLink());
    await openTab("Dashboard");

    expect(screen.getByTestId("glasses-chip")).toHaveTextContent("No link");
  });

  it("forgets them after confirmation", async () => {
    await openDevices({ isPaired: true });

    await pressButton("Forget");
    await pressTestId("dialog-confirm");

    expect(await screen.findByRole("button", { name: "Scan for glasses" })).toBeOnTheScreen();
  });

  it("warns that foreground-only location stops with the screen", async () => {
    await openDevices({
      isPaired: true,
      configure: ({ adapters }) => adapters.locationProvider.setAccess({ permission: "foreground" }),
    });

    expect(screen.getByText(/can’t get your position while the screen is locked/)).toBeOnTheScreen();
  });

  it("hides the directions layout on a tablet without cellular", async () => {
    await openDevices({
      isPaired: true,
      deviceName: "wifi-tablet",
    });

    expect(screen.getByTestId("glasses-preview")).toBeOnTheScreen();
    expect(screen.queryByText("Data + directions")).not.toBeOnTheScreen();
  });
});
