import { act, screen } from "@testing-library/react-native";
import { readPoints, readTraces } from "@/services/trip/__tests__/trip-fixtures";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import { advanceTime, pressTestId, renderApp } from "@test/render-app";

async function startTripOnDashboard(): Promise<SimulatedApp> {
  const app = await launchApp();
  await renderApp(app);
  await pressTestId("trip-start");
  return app;
}

it("shows 1.00 km and an average of 5.0 km/h after a 1 km walk at 5 km/h", async () => {
  const app = await startTripOnDashboard();

  await act(() => app.walkStraight(1000));

  expect(screen.getByTestId("distance-value")).toHaveTextContent("1.00");
  expect(screen.getByTestId("average-speed-value")).toHaveTextContent("5.0");
});

it("converts live values when units change, and leaves stored points as they are", async () => {
  const app = await startTripOnDashboard();
  app.walker.altM = 100;
  await act(() => app.walkStraight(100));
  const storedPoints = await readPoints(app);

  await pressTestId("open-settings");
  await pressTestId("speed-unit-mph");
  await pressTestId("altitude-unit-ft");
  await pressTestId("go-back");

  expect(screen.getByTestId("speed-value")).toHaveTextContent("3.1");
  expect(screen.getByTestId("altitude-value")).toHaveTextContent("328");
  expect(storedPoints.at(-1)?.altM).toBe(100);
  expect(await readPoints(app)).toEqual(storedPoints);
});

describe("a 60 s pause between two walks", () => {
  async function recordPausedTrip(): Promise<SimulatedApp> {
    const app = await startTripOnDashboard();
    await act(() => app.walkStraight(100));

    await pressTestId("trip-pause");
    await advanceTime(app, 60_000);
    await pressTestId("trip-resume");
    await act(() => app.walkStraight(100));
    return app;
  }

  it("is excluded from duration and average speed", async () => {
    await recordPausedTrip();

    expect(screen.getByTestId("duration-value")).toHaveTextContent("0:02:24");
    expect(screen.getByTestId("average-speed-value")).toHaveTextContent("5.0");
  });

  it("starts a new segment", async () => {
    const app = await recordPausedTrip();

    expect(new Set((await readPoints(app)).map((point) => point.segment))).toEqual(new Set([0, 1]));
  });
});

it("discards a trace of one fix, with a notice", async () => {
  const app = await startTripOnDashboard();
  await advanceTime(app, 1000);

  await pressTestId("trip-stop");

  expect(await screen.findByText("The trace was too short to save.")).toBeOnTheScreen();
  expect(await readTraces(app)).toEqual([]);
});
