import { createScheduler, TimeoutError } from "@/services/scheduler/scheduler";
import { createFakeClock } from "@dev/simulation/fake-clock";

function createTestScheduler() {
  const clock = createFakeClock(0);
  function advanceTime(durationMs: number) {
    clock.advanceTime(durationMs);
    clock.emitTick();
  }
  return { clock, scheduler: createScheduler(clock), advanceTime, task: jest.fn() };
}

it.each([
  [999, 0],
  [1000, 1],
])("after %d ms has run a 1000 ms task %d times", (elapsedMs, expectedCount) => {
  const { scheduler, advanceTime, task } = createTestScheduler();
  scheduler.scheduleTask(1000, task);

  advanceTime(elapsedMs);
  scheduler.runDueTasks();

  expect(task).toHaveBeenCalledTimes(expectedCount);
});

it("ignores a correction of the wall clock", () => {
  const { clock, scheduler, advanceTime, task } = createTestScheduler();
  scheduler.scheduleTask(1000, task);

  clock.shiftWallClock(600_000);
  advanceTime(1);

  expect(task).not.toHaveBeenCalled();
});

it("skips a due task that an earlier one cancels", () => {
  const { scheduler, advanceTime, task } = createTestScheduler();
  const cancelTask = scheduler.scheduleTask(2000, task);
  scheduler.scheduleTask(1000, cancelTask);

  advanceTime(5000);

  expect(task).not.toHaveBeenCalled();
});

it("runs the remaining tasks after one throws", () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { scheduler, advanceTime, task } = createTestScheduler();
  scheduler.scheduleTask(1, () => {
    throw new Error("task failed");
  });
  scheduler.scheduleTask(2, task);

  advanceTime(2);

  expect(task).toHaveBeenCalledTimes(1);
});

it("rejects work that outlasts its timeout", async () => {
  const { scheduler, advanceTime } = createTestScheduler();
  const result = scheduler.runWithTimeout(10_000, () => new Promise(() => undefined));

  advanceTime(10_000);

  await expect(result).rejects.toThrow(TimeoutError);
});

it("aborts the work's signal when parentSignal aborts", async () => {
  const { scheduler } = createTestScheduler();
  const parent = new AbortController();

  async function abortParent(signal: AbortSignal): Promise<boolean> {
    parent.abort();
    return signal.aborted;
  }

  expect(await scheduler.runWithTimeout(10_000, abortParent, parent.signal)).toBe(true);
});

it("does not start work when parentSignal has already aborted", async () => {
  const work = jest.fn();

  await expect(createTestScheduler().scheduler.runWithTimeout(10_000, work, AbortSignal.abort())).rejects.toMatchObject(
    { name: "AbortError" },
  );

  expect(work).not.toHaveBeenCalled();
});

describe("a timer", () => {
  it("runs only the task of its last restart", () => {
    const { scheduler, advanceTime } = createTestScheduler();
    const timer = scheduler.createTimer();
    const task = jest.fn();

    timer.restart(1000, () => task("first"));
    timer.restart(2000, () => task("second"));
    advanceTime(2000);

    expect(task.mock.calls).toEqual([["second"]]);
  });

  it("runs no task after cancel", () => {
    const { scheduler, advanceTime } = createTestScheduler();
    const timer = scheduler.createTimer();
    const task = jest.fn();
    timer.restart(1000, task);

    timer.cancel();
    advanceTime(1000);

    expect(task).not.toHaveBeenCalled();
  });
});
