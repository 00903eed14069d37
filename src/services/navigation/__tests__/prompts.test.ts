import { offsetCoordinates } from "@/domain/geo/coordinates";
import type { Fix } from "@/domain/location/fix";
import { parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { followGuidance, startGuidance } from "@dev/navigation/start-guidance";
import { launchApp, type LaunchOptions } from "@dev/simulation/simulated-app";
import { WALK_100_M_MS } from "./navigation-fixtures";

const FINNISH_DEVICE: LaunchOptions = { locale: "fi-FI" };

async function launchGuidance(options?: LaunchOptions) {
  const app = await launchApp(options);
  const server = await startGuidance(app);
  return { app, server, announcer: app.adapters.announcer };
}

it("speaks each turn in advance and again just before it", async () => {
  const { app, announcer } = await launchGuidance();

  await app.advanceTime(6 * WALK_100_M_MS);

  expect(announcer.spokenTexts).toEqual([
    "In 200 metres: Turn right onto Mikonkatu",
    "Turn right onto Mikonkatu",
    "In 200 metres: Turn left onto Aleksanterinkatu",
    "Turn left onto Aleksanterinkatu",
    "In 200 metres: Arrive at your destination",
    "You have arrived",
  ]);
});

it("gives the English voice a decimal point in a region that writes a comma", async () => {
  const app = await launchApp({ locale: "en-FI" });
  const destination = { ...offsetCoordinates(app.walker.position, 12_500, 0), label: "Hut", source: "map" as const };

  await Promise.all([app.runtime.navigation.startStraightLine(destination), app.advanceTime(3000)]);

  expect(app.adapters.announcer.spokenTexts[0]).toContain("12.5 kilometres");
});

it("vibrates before each turn and on arrival, but does not speak, when muted", async () => {
  const { app, announcer } = await launchGuidance({ settings: { voiceEnabled: false } });

  await app.advanceTime(6 * WALK_100_M_MS);

  expect(announcer).toMatchObject({ vibrations: ["turn", "turn", "arrived"], spokenTexts: [] });
});

it("stops speaking at once when muted", async () => {
  const { app, announcer } = await launchGuidance();

  await app.runtime.settings.updateSettings({ voiceEnabled: false });

  expect(announcer.isSpeaking).toBe(false);
});

it("speaks Finnish on a Finnish device", async () => {
  const { announcer } = await launchGuidance(FINNISH_DEVICE);

  expect(announcer).toMatchObject({
    spokenLanguage: "fi",
    spokenTexts: [expect.stringMatching(/^200 metrin päästä: Käänny oikealle/)],
  });
});

describe("when the device changes to Finnish during guidance", () => {
  it("speaks the next turn in Finnish", async () => {
    const { app, announcer } = await launchGuidance();

    app.adapters.device.setAppActive(false);
    app.adapters.device.locale = "fi-FI";
    app.adapters.device.setAppActive(true);
    await app.advanceTime(1.75 * WALK_100_M_MS);

    expect(announcer.spokenTexts.at(-1)).toBe("Käänny oikealle: Mikonkatu");
  });

  it("speaks the restored route in Finnish after a restart", async () => {
    const { app } = await launchGuidance();

    const relaunchedApp = await launchApp({ snapshot: app.takeSnapshot(), ...FINNISH_DEVICE });
    await relaunchedApp.advanceTime(1000);

    expect(relaunchedApp.adapters.announcer.spokenTexts).toEqual(["200 metrin päästä: Käänny oikealle: Mikonkatu"]);
  });
});

it("speaks distances in the user's units", async () => {
  const { announcer } = await launchGuidance({ settings: { speedUnit: "mph" } });

  expect(announcer.spokenTexts).toEqual(["In 660 feet: Turn right onto Mikonkatu"]);
});

it("speaks two close turns together, and the second again only just before it", async () => {
  const { app, server, announcer } = await launchGuidance();
  server.createPolyline = () => parsePath("0,0 0,100 50,100 50,300");
  await app.runtime.navigation.startRoute({ ...toCoordinates([50, 300]), label: "Hut", source: "map" });
  followGuidance(app);

  await app.advanceTime(1.3 * WALK_100_M_MS);

  expect(announcer.spokenTexts.slice(-2)).toEqual([
    "Turn right onto Mikonkatu. Then: Turn left onto Aleksanterinkatu",
    "Turn left onto Aleksanterinkatu",
  ]);
});

it.each([
  { speedMps: 14, expectedVibrations: ["turn"] },
  { speedMps: 1.4, expectedVibrations: [] },
])("at $speedMps m/s has given $expectedVibrations by 88 m before a turn", async ({ speedMps, expectedVibrations }) => {
  const { app, announcer } = await launchGuidance();
  app.walker.speedMps = speedMps;

  await app.walkStraight(112);

  expect(announcer.vibrations).toEqual(expectedVibrations);
});

it("gives no prompt for a turn that was passed in a delayed batch of fixes", async () => {
  const { app, announcer } = await launchGuidance();
  const delayedFixes: Fix[] = [];
  app.receiver.transformFix = (fix) => {
    delayedFixes.push(fix);
    return null;
  };
  await app.advanceTime(180_000);

  for (const fix of delayedFixes) await app.adapters.locationProvider.emitFix(fix);

  expect(announcer.spokenTexts.slice(1)).toEqual(["In 160 metres: Turn left onto Aleksanterinkatu"]);
  expect(announcer.vibrations).toEqual([]);
});

describe("off route, with no new route available", () => {
  async function leaveRoute(distanceM: number) {
    const { app, server, announcer } = await launchGuidance();
    server.behaviour = "refuse";
    await app.walkStraight(distanceM, 270);
    return { app, announcer };
  }

  it("alerts once and speaks no turns while walking parallel to the route", async () => {
    const { app, announcer } = await leaveRoute(60);

    await app.walkStraight(220);

    expect(announcer.spokenTexts.slice(1)).toEqual([
      "Off route. Turn around to reach the route. It is 45 metres away.",
    ]);
  });

  it("vibrates again as the distance doubles", async () => {
    const { announcer } = await leaveRoute(210);

    expect(announcer.vibrations).toEqual(["offRoute", "offRoute", "offRoute"]);
  });

  it("confirms the return to the route", async () => {
    const { app, announcer } = await leaveRoute(60);

    await app.walkStraight(60, 90);

    expect(announcer.spokenTexts.at(-1)).toBe("You are on the route. In 200 metres: Turn right onto Mikonkatu");
  });
});

it("alerts a user who walks back along the route", async () => {
  const { app, announcer } = await launchGuidance();
  await app.walkStraight(100);

  await app.walkStraight(60, 180);

  expect(announcer.spokenTexts.at(-1)).toBe("You are going the wrong way. Turn around.");
});
