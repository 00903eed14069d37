import { setImmediate as flushPromises } from "node:timers/promises";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, type AppStateStatus, Linking, Platform } from "react-native";
import { createDevice } from "@/platform/system/device";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("@/platform/system/system-module", () => ({ systemModule: { isLaunchedFromHistory: () => true } }));

function emitAppState(state: AppStateStatus): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

it.each([
  ["inactive", true],
  ["background", false],
] as const)("reports the app state %s as active: %s", (state, expectedIsActive) => {
  const listener = jest.fn();
  createDevice().subscribeToAppState(listener);

  emitAppState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

it("delivers the launch URL once, however often the app returns to the foreground", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue("geo:68.4,23.6");
  const listener = jest.fn();
  createDevice().subscribeToOpenedUrls(listener);

  emitAppState("active");
  emitAppState("active");
  await flushPromises();

  expect(listener.mock.calls).toEqual([["geo:68.4,23.6"]]);
});

it("does not repeat an old launch URL when Android reopens the app from the recent apps", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue("geo:68.4,23.6");
  const listener = jest.fn();
  createDevice().subscribeToOpenedUrls(listener);

  emitAppState("active");
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it("releases only its own keep-awake request", async () => {
  const device = createDevice();
  const releaseFirstRequest = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstRequest();
  await flushPromises();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(secondCall).not.toEqual(firstCall);
});

it("opens Android's location settings by intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await createDevice().openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
});
