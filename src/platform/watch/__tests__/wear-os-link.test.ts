import { EventEmitter } from "node:events";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { createWatchLink } from "@/platform/watch/watch-link";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const STATUS = { isPaired: true, isAppInstalled: false, isReachable: false };
const nativeModule = Object.assign(new EventEmitter(), {
  getStatusAsync: async () => STATUS,
  sendReplyAsync: jest.fn(),
});
const handlers = { answerRequest: async (json: string) => `reply to ${json}`, onStatusChange: jest.fn() };

async function emitEvent(name: string, payload?: object): Promise<void> {
  await createWatchLink().startListening(handlers);
  nativeModule.emit(name, payload);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule.removeAllListeners());
});

it("replies to the node that sent the request", async () => {
  await emitEvent("onRequest", { nodeId: "watch-2", json: "poll" });

  expect(nativeModule.sendReplyAsync).toHaveBeenCalledWith("watch-2", "reply to poll");
});

it("logs a reply that cannot be sent", async () => {
  const error = new Error("TARGET_NODE_NOT_CONNECTED");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  nativeModule.sendReplyAsync.mockRejectedValueOnce(error);

  await emitEvent("onRequest", { nodeId: "watch-2", json: "poll" });

  expect(warn).toHaveBeenCalledWith(error);
});

it("reports a status change", async () => {
  await emitEvent("onStatusChange");

  expect(handlers.onStatusChange).toHaveBeenCalledTimes(1);
});

it("reads the status from the local module", async () => {
  expect(await createWatchLink().getStatus()).toEqual(STATUS);
});
