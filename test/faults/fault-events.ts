import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";
import type { TripSettings } from "@/domain/trip/reduce-trip";
import type { TripAction } from "@/domain/trip/trip";
import { DAY_MS } from "@/domain/units/durations";
import { fc } from "@test/seeded-properties";
import type { StorageFaults } from "./faulty-connection";

export const MAX_MOVEMENT_FIX_COUNT = 25;

export interface Movement {
  fixCount: number;
  speedMps: number;
  climbMps: number;
  hAccM: number;
  isSpeedReported: boolean;
  delivery: "single" | "duplicated" | "batched" | "lost";
}

/** Consecutive fixes that were delivered before. */
export interface RepeatedBatch {
  fixCount: number;
  newerFixCount: number;
}

export interface ProcessDeath {
  /** Null: at once, whether or not a statement is running. */
  afterStatementCount: number | null;
  downtimeMs: number;
  /** When finite, the next process dies too, usually during its launch. */
  nextAfterStatementCount: number;
  /** These happen in order after the downtime, and their fixes wait for the launch. */
  backlogEvents: readonly FaultEvent[];
}

export type FaultEvent =
  | { type: "move"; movement: Movement }
  | { type: "lateFix"; newerFixCount: number }
  | { type: "repeatedBatch"; batch: RepeatedBatch }
  | { type: "badFix"; badValues: Partial<Fix> }
  | { type: "button"; action: TripAction }
  | { type: "watchCommand"; action: TripAction }
  | { type: "repeatedWatchCommand" }
  | { type: "settings"; changes: Partial<TripSettings> }
  | { type: "appState"; isAppActive: boolean }
  | { type: "permission"; permission: LocationAccess["permission"] }
  | { type: "clockChange"; offsetMs: number; affectsFixes: boolean }
  | { type: "storage"; faults: Partial<StorageFaults> }
  | { type: "death"; death: ProcessDeath };

const movement = fc.record<Movement>({
  fixCount: fc.integer({ min: 1, max: MAX_MOVEMENT_FIX_COUNT }),
  speedMps: fc.constantFrom(1.4, 0, 0.4, 25),
  climbMps: fc.constantFrom(0, 0.5, -0.5),
  hAccM: fc.constantFrom(4, 8, 45),
  isSpeedReported: fc.boolean(),
  delivery: fc.constantFrom("single", "duplicated", "batched", "lost"),
});

const badValues = fc.constantFrom<Partial<Fix>>(
  { lat: NaN },
  { lon: Infinity },
  { lat: 91 },
  { lat: 0, lon: 0 },
  { lon: -155 },
  { hAccM: 500 },
  { hAccM: NaN },
  { hAccM: 0, vAccM: 0 },
  { altM: NaN, vAccM: NaN },
  { altM: 9000 },
  { altM: null, vAccM: null },
  { speedMps: NaN, courseDeg: NaN },
  { speedMps: -1, courseDeg: -1, vAccM: -1 },
  { speedMps: 300 },
  { ts: NaN },
  { ts: 0 },
  { ts: 8e15 },
);

// Most actions keep a trip going, so that most faults hit a recording.
const action = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom<TripAction>("start", "resume") },
  { weight: 3, arbitrary: fc.constantFrom<TripAction>("pause", "stop", "reset") },
);

const autoPauseChange = fc.record({ autoPauseKmh: fc.constantFrom(null, 0.5, 3) });

const settingChanges = fc.oneof(
  autoPauseChange,
  fc.record({ logIntervalSec: fc.constantFrom(1, 5, 30) }),
  fc.record({ loggingEnabled: fc.boolean() }),
);

const clockOffsetMs = fc
  .tuple(fc.constantFrom(3000, 8000, 60_000, 3_600_000, 2 * DAY_MS, 7300 * DAY_MS), fc.constantFrom(1, -1))
  .map(([offsetMs, sign]) => offsetMs * sign);

const storageFaults = fc.oneof(fc.record({ isDiskFull: fc.boolean() }), fc.record({ writesUntilFailure: fc.nat(8) }));

function createEventArbitrary<Type extends FaultEvent["type"]>(
  type: Type,
  weight: number,
  fields: fc.Arbitrary<Omit<Extract<FaultEvent, { type: Type }>, "type">>,
) {
  return { weight, arbitrary: fields.map((values) => ({ type, ...values })) };
}

const move = createEventArbitrary("move", 10, fc.record({ movement }));

const repeatedBatch = createEventArbitrary(
  "repeatedBatch",
  2,
  fc.record({ batch: fc.record({ fixCount: fc.integer({ min: 1, max: 120 }), newerFixCount: fc.nat(120) }) }),
);

const receiverFaults = [
  createEventArbitrary("lateFix", 2, fc.record({ newerFixCount: fc.nat(20) })),
  repeatedBatch,
  createEventArbitrary("badFix", 2, fc.record({ badValues })),
  createEventArbitrary("clockChange", 1, fc.record({ offsetMs: clockOffsetMs, affectsFixes: fc.boolean() })),
];

const death = fc.record<ProcessDeath>({
  afterStatementCount: fc.option(fc.nat(20)),
  downtimeMs: fc.constantFrom(0, 4000, 3_600_000),
  nextAfterStatementCount: fc.oneof(fc.constant(Infinity), fc.nat(25)),
  backlogEvents: fc.oneof(fc.constant([]), fc.tuple(move.arbitrary, fc.oneof(...receiverFaults), move.arbitrary)),
});

const faultEvent: fc.Arbitrary<FaultEvent> = fc.oneof(
  move,
  ...receiverFaults,
  createEventArbitrary("button", 4, fc.record({ action })),
  createEventArbitrary("watchCommand", 2, fc.record({ action })),
  createEventArbitrary("repeatedWatchCommand", 1, fc.record({})),
  createEventArbitrary("settings", 3, fc.record({ changes: settingChanges })),
  createEventArbitrary("appState", 1, fc.record({ isAppActive: fc.boolean() })),
  createEventArbitrary("permission", 1, fc.record({ permission: fc.constantFrom("background", "foreground") })),
  createEventArbitrary("storage", 2, fc.record({ faults: storageFaults })),
  createEventArbitrary("death", 2, fc.record({ death })),
);

const shortMovement = fc
  .tuple(movement, fc.integer({ min: 1, max: 6 }))
  .map(([values, fixCount]) => ({ ...values, fixCount }));

const shortClockStep = fc.record({
  offsetMs: fc.constantFrom(-9000, -8000, -3000, -1500, 3000),
  affectsFixes: fc.boolean(),
});

/** A late fix, a short clock step and process death rarely fall within seconds of one another in `faultEvent`. */
const timingEvent: fc.Arbitrary<FaultEvent> = fc.oneof(
  createEventArbitrary("move", 6, fc.record({ movement: shortMovement })),
  createEventArbitrary("lateFix", 5, fc.record({ newerFixCount: fc.nat(12) })),
  repeatedBatch,
  createEventArbitrary("clockChange", 2, shortClockStep),
  createEventArbitrary("settings", 1, fc.record({ changes: autoPauseChange })),
  createEventArbitrary("button", 1, fc.constant({ action: "resume" })),
  createEventArbitrary("death", 1, fc.record({ death })),
);

/** A list of steps. The events of one step run concurrently, so they also arrive while a transaction is open. */
function createSequenceArbitrary(event: fc.Arbitrary<FaultEvent>): fc.Arbitrary<FaultEvent[][]> {
  return fc.array(fc.array(event, { minLength: 1, maxLength: 3 }), { maxLength: 50, size: "max" });
}

export const faultSequence = createSequenceArbitrary(faultEvent);
export const timingSequence = createSequenceArbitrary(timingEvent);
