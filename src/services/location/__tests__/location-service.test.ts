import { gpsStatusAtom, lastKnownFixAtom, liveFixAtom, locationAccessAtom } from "@/atoms/location-atoms";
import type { LocationAccess } from "@/domain/location/location-access";
import { launchApp } from "@dev/simulation/simulated-app";
import { createFix } from "@dev/trip/synthetic-fixes";
import type { UpdateScope } from "../update-requests";

async function launchWithRequest(scope: UpdateScope, access: Partial<LocationAccess> = {}) {
  const app = await launchApp({ configure: ({ adapters }) => adapters.locationProvider.setAccess(access) });
  const releaseRequest = app.runtime.location.requestUpdates(scope);
  await app.advanceTime(1000);
  return { app, releaseRequest, store: app.runtime.store, provider: app.adapters.locationProvider };
}

describe("live values", () => {
  it("become unavailable 10 s after the last fix", async () => {
    const { app, store } = await launchWithRequest("foreground");
    app.walker.hasSignal = false;

    await app.advanceTime(9999);
    expect(store.get(liveFixAtom)).not.toBeNull();

    await app.advanceTime(1);
    expect(store.get(liveFixAtom)).toBeNull();
    expect(store.get(gpsStatusAtom)).toEqual({ state: "waiting" });
  });

  it("exclude a weak fix, whose accuracy is still shown", async () => {
    const { app, store } = await launchWithRequest("foreground");
    app.walker.hAccM = 80;

    await app.advanceTime(10_000);

    expect(store.get(liveFixAtom)).toBeNull();
    expect(store.get(gpsStatusAtom)).toEqual({ state: "weak", hAccM: 80 });
  });

  it("exclude a cached fix, which is still the last known one", async () => {
    const { runtime, adapters } = await launchApp();
    runtime.location.requestUpdates("foreground");
    const cachedFix = createFix({ speedMps: 0, ts: adapters.clock.getTimeMs() - 600_000 });

    await adapters.locationProvider.emitFix(cachedFix);

    expect(runtime.store.get(liveFixAtom)).toBeNull();
    expect(runtime.store.get(lastKnownFixAtom)).toEqual(cachedFix);
  });
});

it.each([
  [2, 0],
  [3, 3],
  [8, 8],
])("after %d fixes at a position 60 m away, has passed %d of them to subscribers", async (fixCount, expectedCount) => {
  const { app } = await launchWithRequest("foreground");
  await app.advanceTime(10_000);
  const listener = jest.fn();
  app.runtime.location.subscribeToFixes(listener);

  app.walker.driftM = 60;
  await app.advanceTime(fixCount * 1000);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it("restores the last known fix after a relaunch", async () => {
  const { app, store } = await launchWithRequest("foreground");
  await app.walkStraight(20);
  app.adapters.device.setAppActive(false);

  const { runtime } = await app.relaunchApp();

  expect(runtime.store.get(lastKnownFixAtom)).toEqual(store.get(lastKnownFixAtom));
});

describe("requests", () => {
  it("keep updates running until the last one is released", async () => {
    const { app, provider, releaseRequest } = await launchWithRequest("foreground");

    app.runtime.location.requestUpdates("foreground")();
    expect(provider.isWatching).toBe(true);

    releaseRequest();
    expect(provider.isWatching).toBe(false);
  });

  it("of a screen run nothing in the background", async () => {
    const { app, provider } = await launchWithRequest("foreground");

    app.adapters.device.setAppActive(false);

    expect(provider).toMatchObject({ isWatching: false, notification: null });
  });

  it("start no background updates without background permission", async () => {
    const { provider } = await launchWithRequest("background", { permission: "foreground" });

    expect(provider).toMatchObject({ isWatching: true, notification: null });
  });

  it("show the notification in the device's current language", async () => {
    const { app, provider } = await launchWithRequest("background");

    app.adapters.device.setAppActive(false);
    app.adapters.device.locale = "fi-FI";
    app.adapters.device.setAppActive(true);
    await app.advanceTime(1000);

    expect(provider.notification?.title).toBe("Taival käyttää sijaintiasi");
  });

  it("that an earlier process left behind end at launch", async () => {
    const app = await launchApp({
      configure: ({ adapters }) => (adapters.locationProvider.notification = { title: "Stale", body: "" }),
    });

    expect(app.adapters.locationProvider.notification).toBeNull();
  });
});

describe("provider failures", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation());

  it("restarts a watcher that failed", async () => {
    const { app, provider } = await launchWithRequest("foreground");

    provider.failWatcher();
    await app.advanceTime(2000);

    expect(provider.isWatching).toBe(true);
  });

  it("retries background updates that failed to start, although fixes arrive", async () => {
    const { app, provider } = await launchWithRequest("foreground");
    jest.spyOn(provider, "startBackgroundUpdates").mockRejectedValueOnce(new Error("the session is still stopping"));

    app.runtime.location.requestUpdates("background");
    await app.advanceTime(2000);

    expect(provider.notification).not.toBeNull();
  });
});

describe("access", () => {
  it("is never requested without a call from the interface", async () => {
    const { provider } = await launchWithRequest("background", { permission: "undetermined" });

    expect(provider.shownPrompts).toEqual([]);
  });

  it("starts the requested updates once it is granted", async () => {
    const { app, provider } = await launchWithRequest("background", { permission: "undetermined" });

    await app.runtime.location.requestForegroundPermission();
    await app.runtime.location.requestBackgroundPermission();
    await app.advanceTime(1000);

    expect(provider).toMatchObject({ isWatching: true, notification: { title: "Taival is using your location" } });
  });

  it("is denied when the user declines the prompt", async () => {
    const { app, provider, store } = await launchWithRequest("foreground", { permission: "undetermined" });
    provider.promptAnswers.foreground = "deny";

    await app.runtime.location.requestForegroundPermission();

    expect(store.get(locationAccessAtom).permission).toBe("denied");
  });

  it("is read again when the app becomes active", async () => {
    const { runtime, adapters } = await launchApp();

    adapters.device.setAppActive(false);
    adapters.locationProvider.setAccess({ isPrecise: false });
    adapters.device.setAppActive(true);
    await adapters.clock.yieldToEventLoop();

    expect(runtime.store.get(locationAccessAtom).isPrecise).toBe(false);
  });

  it("is read again when background fixes resume", async () => {
    const { app, provider, store } = await launchWithRequest("background");
    provider.setAccess({ areServicesEnabled: false });
    await app.advanceTime(20_000);

    provider.setAccess({ areServicesEnabled: true });
    await app.advanceTime(4000);

    expect(store.get(locationAccessAtom).areServicesEnabled).toBe(true);
  });

  it("is read again when fixes stop", async () => {
    const { app, provider, store } = await launchWithRequest("foreground");

    provider.setAccess({ areServicesEnabled: false });
    await app.advanceTime(4000);

    expect(store.get(locationAccessAtom).areServicesEnabled).toBe(false);
  });
});
