import { range } from "d3-array";
import { fc } from "@test/seeded-properties";
import { type FaultEvent, faultSequence, timingSequence } from "./fault-events";
import { createFaultRunner, IMMEDIATE_RELAUNCH } from "./fault-runner";
import { NO_STORAGE_FAULTS } from "./faulty-connection";
import { createFaultyReceiver, STEADY_WALK } from "./faulty-receiver";
import { findViolatedInvariants } from "./invariants";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 20);
const EXPECTED_ERROR_PATTERN = /injected fault|background updates cannot start/;
const START: FaultEvent = { type: "button", action: "start" };
const FIRST_STEP: FaultEvent[] = [{ type: "settings", changes: { logIntervalSec: 1 } }, START];
const WALK: FaultEvent = { type: "move", movement: STEADY_WALK };

/** Ends every fault, and leaves a trip running that has had time to settle. */
const RECOVERY_EVENTS: FaultEvent[] = [
  { type: "storage", faults: NO_STORAGE_FAULTS },
  { type: "appState", isAppActive: true },
  { type: "settings", changes: { loggingEnabled: true } },
  START,
  { type: "button", action: "resume" },
  WALK,
];

jest.setTimeout(120_000 + SEQUENCE_COUNT * 1000);

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());

function getUnexpectedErrors(): unknown[] {
  const loggedErrors: unknown[] = jest.mocked(console.warn).mock.calls.flat();
  return loggedErrors.filter((error) => !EXPECTED_ERROR_PATTERN.test(String(error)));
}

async function startRun() {
  jest.mocked(console.warn).mockClear();
  const receiver = createFaultyReceiver();
  return { history: receiver.history, ...(await createFaultRunner(receiver)) };
}

it.each([
  ["faults", faultSequence],
  ["late fixes, short clock steps and relaunches", timingSequence],
])("keeps the recording's invariants through any sequence of %s", async (_, sequence) => {
  const property = fc.asyncProperty(sequence, async (steps) => {
    const { runStep, endRun, history } = await startRun();
    let before = await runStep(FIRST_STEP);

    for (const events of steps) {
      const after = await runStep(events);
      expect([...findViolatedInvariants({ before, after, history }), ...getUnexpectedErrors()]).toEqual([]);
      before = after;
    }
    await endRun();
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
});

it("records and saves a walk after any sequence of faults", async () => {
  const property = fc.asyncProperty(faultSequence, async (steps) => {
    const { runStep, endRun, history } = await startRun();
    for (const events of [FIRST_STEP, ...steps]) await runStep(events);
    for (const event of RECOVERY_EVENTS) await runStep([event]);

    const { trip: tripBefore } = await runStep([]);
    await runStep([WALK]);
    const { trip, traces } = await runStep([{ type: "button", action: "stop" }]);
    await endRun();

    const expectedDistanceM = STEADY_WALK.fixCount * STEADY_WALK.speedMps;
    expect(Math.abs(trip.distanceM - tripBefore.distanceM - expectedDistanceM)).toBeLessThan(8);
    expect(traces.at(-1)?.status).toBe("complete");
    expect(traces.at(-1)?.points.at(-1)?.lat).toBe(history.measuredFixes.at(-1)?.lat);
  });

  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
});

it.each([
  { offsetMs: -3000, afterStatementCount: 10, newerFixCount: 2 },
  { offsetMs: -8000, afterStatementCount: 15, newerFixCount: 0 },
])(
  "ignores a fix that is delivered again after process death, with a clock offset of $offsetMs ms",
  async ({ offsetMs, afterStatementCount, newerFixCount }) => {
    const { runStep, endRun } = await startRun();
    await runStep(FIRST_STEP);
    await runStep([{ type: "clockChange", offsetMs, affectsFixes: false }]);
    await runStep([{ type: "death", death: { afterStatementCount, ...IMMEDIATE_RELAUNCH } }]);
    const movement = { ...STEADY_WALK, fixCount: 3, isSpeedReported: false };
    const before = await runStep([
      { type: "move", movement },
      { type: "watchCommand", action: "start" },
    ]);

    const after = await runStep([{ type: "lateFix", newerFixCount }]);
    await endRun();

    expect(after.trip.pointCount).toBe(before.trip.pointCount);
  },
);

describe("a rest that passes without a usable fix or a tick", () => {
  /** The first fix after the rest both pauses and resumes the trip. */
  async function runRestWithoutTicks() {
    const { runStep, endRun, history } = await startRun();
    await runStep([...FIRST_STEP, { type: "settings", changes: { autoPauseKmh: 3 } }]);
    await runStep([{ type: "move", movement: { ...STEADY_WALK, fixCount: 3, speedMps: 0 } }]);
    const before = await runStep(range(60).map(() => ({ type: "badFix", badValues: { hAccM: 500 } })));
    const after = await runStep([{ type: "move", movement: { ...STEADY_WALK, fixCount: 1, speedMps: 25 } }]);
    await endRun();
    return { before, after, history };
  }

  it("may begin the next segment at the resting position", async () => {
    expect(findViolatedInvariants(await runRestWithoutTicks())).toEqual([]);
  });

  it("may not repeat the resting fix with its own time", async () => {
    const transition = await runRestWithoutTicks();
    const points = transition.after.traces.flatMap((trace) => trace.points);
    const restingTs = points.findLast((point) => point.segment === 0)?.ts;

    Object.assign(points.find((point) => point.segment === 1) ?? {}, { ts: restingTs });

    expect(findViolatedInvariants(transition)).toEqual(["no fix is stored twice"]);
  });
});
