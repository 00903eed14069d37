import { speak, stop } from "expo-speech";
import { Platform, Vibration } from "react-native";
import { systemModule } from "@/platform/system/system-module";
import { createAnnouncer } from "../announcer";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock("@/platform/system/system-module", () => ({ systemModule: { setSpeechSessionActive: jest.fn() } }));

const setSessionActive = jest.mocked(systemModule.setSpeechSessionActive);
const getSpeechOptions = (callIndex: number) => jest.mocked(speak).mock.calls[callIndex]?.[1];

beforeEach(() => {
  setSessionActive.mockResolvedValue();
});

it("speaks with a bare language code", async () => {
  await createAnnouncer().speakText("Käänny oikealle", "fi");

  expect(speak).toHaveBeenCalledWith("Käänny oikealle", expect.objectContaining({ language: "fi" }));
});

it("stops earlier speech, which would otherwise delay the new prompt", async () => {
  await createAnnouncer().speakText("Turn right", "en");

  expect(stop).toHaveBeenCalledTimes(1);
  expect(jest.mocked(stop).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(speak).mock.invocationCallOrder[0] ?? 0,
  );
});

it("holds the audio session until the speech is done", async () => {
  await createAnnouncer().speakText("Turn right", "en");
  expect(setSessionActive.mock.calls).toEqual([[true]]);

  getSpeechOptions(0)?.onDone?.();

  expect(setSessionActive.mock.calls).toEqual([[true], [false]]);
});

it("keeps the audio session when replaced speech reports that it has stopped", async () => {
  const announcer = createAnnouncer();
  await announcer.speakText("Turn right", "en");
  await announcer.speakText("Off route", "en");

  getSpeechOptions(0)?.onStopped?.();

  expect(setSessionActive).not.toHaveBeenCalledWith(false);
});

it("does not begin speech that was stopped while the audio session was starting", async () => {
  const announcer = createAnnouncer();

  await Promise.all([announcer.speakText("Turn right", "en"), announcer.stopSpeech()]);

  expect(speak).not.toHaveBeenCalled();
});

it.each([
  ["android", [0, 200, 150, 200]],
  ["ios", [0, 600]],
] as const)("gives two pulses for a turn on %s", (os, expectedPattern) => {
  jest.replaceProperty(Platform, "OS", os);
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation();

  createAnnouncer().playVibration("turn");

  expect(vibrate).toHaveBeenCalledWith(expectedPattern);
});
