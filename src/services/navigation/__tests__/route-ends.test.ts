import type { Settings } from "@/domain/settings/settings";
import { type Offset, parsePath, toCoordinates } from "@dev/navigation/simulate-guidance";
import { startGuidanceAlong } from "@dev/navigation/start-guidance";
import { launchApp } from "@dev/simulation/simulated-app";
import { getDirections, WALK_100_M_MS } from "./navigation-fixtures";

async function launchGuidance(path: string, destination: Offset, travelMode: Settings["travelMode"] = "walk") {
  const app = await launchApp({ settings: { travelMode } });
  await startGuidanceAlong(app, parsePath(path), toCoordinates(destination));
  return app;
}

describe("the turn from an off-path first leg onto the path", () => {
  const launchOffPath = () => launchGuidance("0,60 -300,60", [-300, 60]);

  it("is spoken with the leg and again just before it", async () => {
    const app = await launchOffPath();

    await app.advanceTime(WALK_100_M_MS);

    expect(app.adapters.announcer.spokenTexts).toEqual([
      "There is no path here. Head north for 60 metres. Then: Turn left onto Kaivokatu",
      "Turn left onto Kaivokatu",
      "In 300 metres: Arrive at your destination",
    ]);
  });

  it.each([
    [26, "straightLine"],
    [24, "turn"],
  ])("%d m before it is shown as %s", async (distanceM, expectedKind) => {
    const app = await launchOffPath();

    await app.walkStraight(60 - distanceM);

    expect(getDirections(app)?.kind).toBe(expectedKind);
  });
});

describe("a turn 12 m from the start", () => {
  const launchBeforeTurn = () => launchGuidance("0,0 0,12 300,12", [300, 12]);

  it("is spoken before the first step", async () => {
    const app = await launchBeforeTurn();

    await app.advanceTime(20_000);

    expect(app.adapters.announcer.spokenTexts).toEqual([
      "Turn right onto Mikonkatu",
      "In 300 metres: Arrive at your destination",
    ]);
  });

  it("is shown with its own distance", async () => {
    const app = await launchBeforeTurn();

    await app.walkStraight(7);

    expect(getDirections(app)).toMatchObject({ maneuver: "right", distToStepM: expect.closeTo(5, 0) });
  });

  it("is restored in the device's new language", async () => {
    const app = await launchBeforeTurn();

    const relaunchedApp = await launchApp({ snapshot: app.takeSnapshot(), locale: "fi-FI" });
    await relaunchedApp.advanceTime(1000);

    expect(getDirections(relaunchedApp)).toMatchObject({ instruction: "Käänny oikealle: Mikonkatu" });
  });
});

it("speaks a turn that closely follows a start turn with it, and once more", async () => {
  const app = await launchGuidance("0,0 0,12 45,12 45,300", [45, 300]);

  await app.advanceTime(40_000);

  expect(app.adapters.announcer.spokenTexts.filter((text) => text.includes("Turn left"))).toHaveLength(2);
});

describe("a destination beside the end of a 300 m road", () => {
  it.each([
    { gapM: 19, drivenM: 281, hasArrived: true },
    { gapM: 25, drivenM: 281, hasArrived: true },
    { gapM: 25, drivenM: 279, hasArrived: false },
    { gapM: 49, drivenM: 300, hasArrived: true },
    { gapM: 51, drivenM: 300, hasArrived: false },
  ])("$gapM m away has hasArrived $hasArrived after a drive of $drivenM m", async ({ gapM, drivenM, hasArrived }) => {
    const app = await launchGuidance("0,0 0,300", [gapM, 300], "drive");
    app.walker.speedMps = drivenM / 30;

    await app.walkStraight(drivenM);

    expect(getDirections(app)?.kind === "arrived").toBe(hasArrived);
  });

  it("25 m away leads a walker on from the road", async () => {
    const app = await launchGuidance("0,0 0,300", [0, 325]);

    await app.walkStraight(300);

    expect(app.adapters.announcer.spokenTexts.at(-1)).toMatch(/^There is no path here\. Head north/);
  });
});
