import { Location } from "expo-location/next";
import { defineTask, type TaskManagerTaskBody } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { createLocationProvider } from "../location-provider";

const mockTask = { withProfile: jest.fn(), start: jest.fn(), stop: jest.fn(), hasStarted: jest.fn() };
const mockWatcher = { withInterval: jest.fn(), restart: jest.fn(), dispose: jest.fn() };

jest.mock("@/platform/system/system-module", () => ({ systemModule: { roundTripAsync: jest.fn() } }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location/next", () => ({
  LocationProfile: { AUTOMOTIVE_NAVIGATION: "automotiveNavigation", FITNESS: "fitness" },
  LocationScope: { ALWAYS: "always", WHEN_IN_USE: "whenInUse" },
  LocationAccuracy: { REDUCED: "reduced" },
  LocationUpdatesHandle: jest.fn(() => mockTask),
  Location: {
    watchPosition: jest.fn(() => mockWatcher),
    hasLocationServicesEnabled: jest.fn(() => true),
    getForegroundPermissions: jest.fn(),
    getBackgroundPermissions: jest.fn(),
    requestForegroundPermissions: jest.fn(),
    requestBackgroundPermissions: jest.fn(),
    requestNotificationPermissions: jest.fn(),
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
  },
}));

const POSITION = { coordinates: { latitude: 60, longitude: 25 }, timestamp: 1000, horizontalAccuracy: 4 };
const NOTIFICATION = { title: "Title", body: "Body" };

function createProvider(os: "android" | "ios") {
  jest.replaceProperty(Platform, "OS", os);
  return createLocationProvider();
}

async function runTask(body: Partial<TaskManagerTaskBody>): Promise<void> {
  await jest.mocked(defineTask).mock.lastCall?.[1](body as TaskManagerTaskBody);
}

function mockPermissions(foreground: object, background: object = {}): void {
  (Location.getForegroundPermissions as jest.Mock).mockResolvedValue(foreground);
  (Location.getBackgroundPermissions as jest.Mock).mockResolvedValue(background);
}

beforeEach(() => {
  AppState.currentState = "active";
  mockTask.withProfile.mockReturnValue(mockTask);
  mockWatcher.withInterval.mockReturnValue(mockWatcher);
  mockWatcher.restart.mockReturnValue(true);
});

describe("the task", () => {
  it("holds an early fix until there is a handler, and returns only after the handler", async () => {
    const provider = createProvider("android");
    const events: string[] = [];
    const taskRun = runTask({ data: POSITION }).then(() => events.push("returned"));
    await new Promise(setImmediate);

    provider.setFixHandler(async (fix) => {
      await new Promise(setImmediate);
      events.push(`stored ${fix.ts}`);
    });
    await taskRun;

    expect(events).toEqual(["stored 1000", "returned"]);
  });

  it("lists an early fix as waiting", async () => {
    const provider = createProvider("android");

    void runTask({ data: POSITION });

    expect(await provider.takeWaitingFixes()).toMatchObject([{ ts: 1000 }]);
  });

  it("delivers nothing for an error event", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const handleFix = jest.fn();
    createProvider("ios").setFixHandler(handleFix);

    await runTask({ data: null, error: { code: 0, message: "location unknown" } });

    expect(handleFix).not.toHaveBeenCalled();
  });

  it.each([
    ["android", "automotiveNavigation"],
    ["ios", "fitness"],
  ] as const)("starts on %s with the profile %s", async (os, expectedProfile) => {
    await createProvider(os).startBackgroundUpdates(NOTIFICATION);

    expect(mockTask.withProfile).toHaveBeenCalledWith(expectedProfile);
    expect(mockTask.start).toHaveBeenCalledTimes(1);
  });

  it("keeps its registration after a launch in the background", async () => {
    AppState.currentState = "background";
    mockTask.hasStarted.mockResolvedValueOnce(true);

    await createProvider("ios").startBackgroundUpdates(NOTIFICATION);

    expect(mockTask.stop).not.toHaveBeenCalled();
  });
});

describe("the foreground service", () => {
  it("shows the notification on Android", async () => {
    await createProvider("android").startBackgroundUpdates(NOTIFICATION);

    expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledWith({
      notificationTitle: "Title",
      notificationBody: "Body",
    });
  });

  it("stops together with the task", async () => {
    await createProvider("android").stopBackgroundUpdates();

    expect(mockTask.stop).toHaveBeenCalled();
    expect(Location.stopBackgroundSession).toHaveBeenCalled();
  });

  it("is not used on iOS, which lacks its functions", async () => {
    const provider = createProvider("ios");

    await provider.requestBackgroundPermission();
    await provider.startBackgroundUpdates(NOTIFICATION);
    await provider.stopBackgroundUpdates();

    expect(Location.requestNotificationPermissions).not.toHaveBeenCalled();
    expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
    expect(Location.stopBackgroundSession).not.toHaveBeenCalled();
  });
});

describe("the watcher", () => {
  it.each([
    ["android", [[1]]],
    ["ios", []],
  ] as const)("on %s sets the intervals %j", (os, expectedCalls) => {
    createProvider(os).startWatching(jest.fn());

    expect(mockWatcher.withInterval.mock.calls).toEqual(expectedCalls);
  });

  it("throws when Android rejects the interval", () => {
    mockWatcher.restart.mockReturnValue(false);

    expect(() => createProvider("android").startWatching(jest.fn())).toThrow("rejected a watcher");
  });

  it("is disposed only once, because a disposed handle throws", () => {
    const provider = createProvider("ios");
    provider.startWatching(jest.fn());

    provider.stopWatching();
    provider.stopWatching();

    expect(mockWatcher.dispose).toHaveBeenCalledTimes(1);
  });
});

describe("access", () => {
  it.each([
    [{ scope: "always", status: "granted" }, "background"],
    [{ scope: "whenInUse", status: "granted" }, "foreground"],
    [{ scope: "notGranted", status: "undetermined" }, "undetermined"],
    [{ scope: "notGranted", status: "denied", canAskAgain: true }, "undetermined"],
    [{ scope: "notGranted", status: "denied", canAskAgain: false }, "denied"],
  ])("reads %j as %s", async (response, expectedPermission) => {
    mockPermissions(response);

    expect((await createProvider("android").getAccess()).permission).toBe(expectedPermission);
  });

  it("is denied after a declined prompt, although Android would ask again", async () => {
    const provider = createProvider("android");
    mockPermissions({ scope: "notGranted", status: "denied", canAskAgain: true });

    await provider.requestForegroundPermission();

    expect((await provider.getAccess()).permission).toBe("denied");
  });

  it("is not precise with an approximate grant", async () => {
    mockPermissions({ scope: "whenInUse", accuracy: "reduced" });

    expect((await createProvider("ios").getAccess()).isPrecise).toBe(false);
  });

  it.each([true, false])("offers background permission according to canAskAgain %s", async (canAskAgain) => {
    mockPermissions({ scope: "whenInUse" }, { granted: false, canAskAgain });

    expect((await createProvider("ios").getAccess()).canRequestBackground).toBe(canAskAgain);
  });
});
