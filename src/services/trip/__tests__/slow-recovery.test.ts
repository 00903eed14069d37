import { guidanceAtom } from "@/atoms/navigation-atoms";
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
async function startSlowLaunch({ elapsedMs = 1000, isPaused = false } = {}) {
  const previousApp = await startWalk({ snapshot: { timeMs: START_TIME_MS - 120_000 } });
  if (isPaused) await previousApp.runtime.trip.runCommand("pause");
  const { adapters } = await createSimulator({ ...previousApp.takeSnapshot(), timeMs: START_TIME_MS + 60_000 });
  const { clock, locationProvider } = adapters;
  let resolveFixes: (fixes: Promise<Fix[]>) => void;
  locationProvider.notification = { title: "From the previous process", body: "" };
  locationProvider.takeWaitingFixes = () => new Promise((resolve) => (resolveFixes = resolve));

  const launch = createRuntime(adapters);
  await clock.yieldToEventLoop();
  clock.advanceTime(elapsedMs);
  clock.emitTick();

  function finishRecovery(fixes = Promise.resolve(WAITING_FIXES)): Promise<void> {
    resolveFixes(fixes);
    return clock.yieldToEventLoop();
  }

  return { ...adapters, launch, finishRecovery };
}

it.each([
  [499, "pending"],
  [500, "complete"],
])("after %d ms of recovery, the launch is %s", async (elapsedMs, expected) => {
  const { launch, clock } = await startSlowLaunch({ elapsedMs });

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
    const { launch, locationProvider, finishRecovery } = await startSlowLaunch({ elapsedMs: HOUR_MS });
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

  it("logs the waiting fixes at the interval that was set when they were measured", async () => {
    const { launch, finishRecovery } = await startSlowLaunch();
    const { settings, store } = await launch;

    await settings.updateSettings({ logIntervalSec: 30 });
    await finishRecovery();

    expect(store.get(tripAtom).pointCount).toBe(16 + 13);
  });

  it("leads Back to start along the waiting fixes too", async () => {
    const { launch, clock, finishRecovery } = await startSlowLaunch();
    const { navigation, store } = await launch;

    const guidanceStart = navigation.retraceToStart();
    await clock.yieldToEventLoop();
    await Promise.all([finishRecovery(), guidanceStart]);

    expect(store.get(guidanceAtom)?.plan.vertices[0]?.lat).toBe(WAITING_FIXES.at(-1)?.lat);
  });

  it("records live fixes when the waiting ones cannot be read", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { launch, locationProvider, finishRecovery } = await startSlowLaunch();
    const { store } = await launch;

    await finishRecovery(Promise.reject(new Error("roundTripAsync failed")));
    await Promise.all(LIVE_FIXES.map(locationProvider.emitFix));

    expect(store.get(tripAtom).lastFix?.ts).toBe(LIVE_FIXES.at(-1)?.ts);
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

it("keeps a Resume that precedes locking the phone while a paused trip's waiting fixes are read", async () => {
  const { launch, clock, device, finishRecovery } = await startSlowLaunch({ isPaused: true });
  const { trip } = await launch;

  const result = trip.runCommand("resume");
  await clock.yieldToEventLoop();
  device.setAppActive(false);
  await finishRecovery();

  expect(await result).toBe("applied");
});
