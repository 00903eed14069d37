import { noticeAtom } from "@/atoms/notice-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import type { Fix } from "@/domain/location/fix";
import { HOUR_MS } from "@/domain/units/durations";
import { i18n } from "@/i18n";
import { createRuntime } from "@/services/runtime";
import { createSimulator } from "@dev/simulation/simulator";
import { generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import { startWalk } from "./trip-fixtures";

const FIXES = generateFixes([{ durationSec: 61, speedMps: 1 }]);
const [WAITING_FIXES, LIVE_FIXES] = [FIXES.slice(0, -1), FIXES.slice(-1)];

/** Relaunches a trip of 100 m, and lets `elapsedMs` pass. The waiting fixes, of 60 m, arrive at `finishRecovery`. */
async function startSlowLaunch(elapsedMs = 1000) {
  const snapshot = (await startWalk({ snapshot: { timeMs: START_TIME_MS - 120_000 } })).takeSnapshot();
  const { adapters } = await createSimulator({ ...snapshot, timeMs: START_TIME_MS + 60_000 });
  const { clock, locationProvider } = adapters;
  let resolveFixes: (fixes: Fix[]) => void;
  locationProvider.notification = { title: "From the previous process", body: "" };
  locationProvider.takeWaitingFixes = () => new Promise((resolve) => (resolveFixes = resolve));

  const launch = createRuntime(adapters);
  await clock.yieldToEventLoop();
  clock.advanceTime(elapsedMs);
  clock.emitTick();

  function finishRecovery(): Promise<void> {
    resolveFixes(WAITING_FIXES);
    return clock.yieldToEventLoop();
  }

  return { launch, clock, locationProvider, finishRecovery };
}

it.each([
  [499, "pending"],
  [500, "complete"],
])("after %d ms of recovery, the launch is %s", async (elapsedMs, expected) => {
  const { launch, clock } = await startSlowLaunch(elapsedMs);

  const status = await Promise.race([launch.then(() => "complete"), clock.yieldToEventLoop().then(() => "pending")]);

  expect(status).toBe(expected);
});

it("shows no notice after a quick recovery", async () => {
  const { runtime } = await (await startWalk()).relaunchApp();

  expect(runtime.store.get(noticeAtom)).toBeNull();
});

describe("a recovery that outlasts the launch", () => {
  it("shows the trip as of its last commit", async () => {
    const { launch } = await startSlowLaunch();

    expect((await launch).store.get(tripAtom)).toMatchObject({ state: "running", distanceM: expect.closeTo(100) });
  });

  it("shows a notice", async () => {
    const { launch } = await startSlowLaunch();

    expect((await launch).store.get(noticeAtom)).toEqual({ message: i18n.t("trip.recovering") });
  });

  it("keeps background updates running when a screen requests fixes", async () => {
    const { launch, clock, locationProvider } = await startSlowLaunch();

    (await launch).location.requestUpdates("foreground");
    await clock.yieldToEventLoop();

    expect(locationProvider.notification).not.toBeNull();
  });

  it("ends background updates when the trip returns paused", async () => {
    const { launch, locationProvider, finishRecovery } = await startSlowLaunch(HOUR_MS);
    await launch;

    await finishRecovery();

    expect(locationProvider.notification).toBeNull();
  });

  it("records a live fix after the waiting ones", async () => {
    const { launch, locationProvider, finishRecovery } = await startSlowLaunch();
    const { store } = await launch;

    await Promise.all(LIVE_FIXES.map(locationProvider.emitFix));
    await finishRecovery();

    expect(store.get(tripAtom).distanceM).toBeCloseTo(100 + 61);
  });

  it("applies Stop after the waiting fixes", async () => {
    const { launch, finishRecovery } = await startSlowLaunch();
    const { trip, database } = await launch;

    await Promise.all([trip.runCommand("stop"), finishRecovery()]);

    expect(await database.query("SELECT * FROM traces")).toMatchObject([
      { status: "complete", distanceM: expect.closeTo(100 + 60) },
    ]);
  });
});
