import { Platform } from "react-native";
import type { Fix } from "@/domain/location/fix";
import { systemModule } from "@/platform/system/system-module";
import { createFix } from "@dev/trip/synthetic-fixes";
import { createFixQueue } from "../fix-queue";

jest.mock("@/platform/system/system-module", () => ({ systemModule: { roundTripAsync: jest.fn() } }));

const FIXES = [1000, 2000, 3000].map((ts) => createFix({ ts }));
const requestIdleCallback = jest.fn();

function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function createQueueWithFixes() {
  const queue = createFixQueue();
  const onTaskFinished = jest.fn();
  const taskRuns = FIXES.map((fix) => queue.deliverFix(fix).then(onTaskFinished));
  return { queue, taskRuns, onTaskFinished, handleFix: jest.fn<Promise<void>, [Fix]>().mockResolvedValue(undefined) };
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  jest.mocked(systemModule.roundTripAsync).mockImplementation(waitForMacrotask);
  Object.assign(globalThis, { requestIdleCallback: requestIdleCallback.mockImplementation(setImmediate) });
});

describe("takeWaitingFixes", () => {
  it("includes the fixes whose events iOS delivers after the launch's promise results", async () => {
    const queue = createFixQueue();
    requestIdleCallback.mockImplementation((onIdle: () => void) => {
      for (const fix of FIXES) setImmediate(() => void queue.deliverFix(fix));
      setImmediate(onIdle);
    });

    expect(await queue.takeWaitingFixes()).toEqual(FIXES);
  });

  it("does not wait for an idle JS thread on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android");

    await createFixQueue().takeWaitingFixes();

    expect(requestIdleCallback).not.toHaveBeenCalled();
  });

  it("finds no fix once there is a handler", async () => {
    const { queue, handleFix } = createQueueWithFixes();

    queue.setFixHandler(handleFix);

    expect(await queue.takeWaitingFixes()).toEqual([]);
  });
});

describe("the handler", () => {
  it("receives the waiting fixes before a new one", async () => {
    const { queue, handleFix } = createQueueWithFixes();

    queue.setFixHandler(handleFix);
    await queue.deliverFix(createFix({ ts: 4000 }));

    expect(handleFix.mock.calls.map(([fix]) => fix.ts)).toEqual([1000, 2000, 3000, 4000]);
  });

  it("does not receive fixes that were taken", async () => {
    const { queue, taskRuns, handleFix } = createQueueWithFixes();
    await queue.takeWaitingFixes();

    queue.setFixHandler(handleFix);
    await Promise.all(taskRuns);

    expect(handleFix).not.toHaveBeenCalled();
  });
});

describe("waiting tasks", () => {
  it("do not finish when their fixes are taken, because those are not stored yet", async () => {
    const { queue, onTaskFinished } = createQueueWithFixes();

    await queue.takeWaitingFixes();
    await waitForMacrotask();

    expect(onTaskFinished).not.toHaveBeenCalled();
  });

  it("finish one per macrotask", async () => {
    const { queue, onTaskFinished, handleFix } = createQueueWithFixes();

    queue.setFixHandler(handleFix);
    await waitForMacrotask();

    expect(onTaskFinished).toHaveBeenCalledTimes(1);
  });

  it("finish when the handler rejects", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { queue, taskRuns, onTaskFinished } = createQueueWithFixes();

    queue.setFixHandler(() => Promise.reject(new Error("injected fault")));
    await Promise.all(taskRuns);

    expect(onTaskFinished).toHaveBeenCalledTimes(FIXES.length);
  });
});
