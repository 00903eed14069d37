import { DeviceEventEmitter, TurboModuleRegistry } from "react-native";
import { createAppleWatchLink } from "@/platform/watch/apple-watch-link";

// The library's own JS runs in these tests. Only its Objective-C half is replaced.
const nativeModule = {
  getConstants: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  replyToMessageWithId: jest.fn(),
  getIsPaired: async () => true,
  getIsWatchAppInstalled: async () => true,
  getReachability: async () => false,
};
const STATUS_EVENTS = ["WatchPairStatusChanged", "WatchInstallStatusChanged", "WatchReachabilityChanged"];

const loadLibrary = jest.fn(async () => jest.requireActual("react-native-watch-connectivity"));
const handlers = { answerRequest: jest.fn(async (json: string) => `reply to ${json}`), onStatusChange: jest.fn() };

async function emitEvent(name: string, payload: object): Promise<void> {
  await createAppleWatchLink(loadLibrary).startListening(handlers);
  DeviceEventEmitter.emit(name, payload);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeModule);
  DeviceEventEmitter.removeAllListeners();
});

it("does not load the library until the link is used", () => {
  createAppleWatchLink(loadLibrary);

  expect(loadLibrary).not.toHaveBeenCalled();
});

it("replies to a message through its reply handler", async () => {
  await emitEvent("WatchReceiveMessage", { id: "message-1", json: "poll" });

  expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith("message-1", { json: "reply to poll" });
});

it("passes a message without JSON text on as an empty request", async () => {
  await emitEvent("WatchReceiveMessage", { id: "message-1", json: 7 });

  expect(handlers.answerRequest).toHaveBeenCalledWith("");
});

it("ignores a message that expects no reply", async () => {
  await emitEvent("WatchReceiveMessage", { json: "stop" });

  expect(handlers.answerRequest).not.toHaveBeenCalled();
});

it("listens for messages before any other event", async () => {
  await createAppleWatchLink(loadLibrary).startListening(handlers);

  expect(nativeModule.addListener).toHaveBeenNthCalledWith(1, "WatchReceiveMessage");
});

it.each(STATUS_EVENTS)("reports %s as a status change", async (eventName) => {
  await emitEvent(eventName, {});

  expect(handlers.onStatusChange).toHaveBeenCalledTimes(1);
});

it("reads the session's status", async () => {
  const status = await createAppleWatchLink(loadLibrary).getStatus();

  expect(status).toEqual({ isPaired: true, isAppInstalled: true, isReachable: false });
});
