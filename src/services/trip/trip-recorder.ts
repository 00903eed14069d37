import { settingsAtom } from "@/atoms/settings-atoms";
import { hasWriteFailedAtom, tripAtom, tripInterruptionAtom } from "@/atoms/trip-atoms";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import type { Trace } from "@/domain/traces/trace";
import { reduceTrip, type TripEvent } from "@/domain/trip/reduce-trip";
import { createTripSnapshot, restoreTrip } from "@/domain/trip/trip-snapshot";
import { INITIAL_TRIP_STATE, selectTrace, selectTrip, type TripPhase, type TripUpdate } from "@/domain/trip/trip-state";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";
import { loadFixKeys } from "@/storage/fix-key-repository";
import { findTrace } from "@/storage/trace-repository";
import { completeOrphanedTraces, loadTripSnapshot } from "@/storage/trip-repository";
import { logError } from "@/utils/log-error";
import { recoverTrip } from "./recover-trip";
import { createTripWriter } from "./trip-writer";

/** Without fixes, this bounds the duration that process death can lose. */
export const MAX_COMMIT_INTERVAL_MS = 5000;

interface TripRecorder {
  /** Unix time of the previous process's last commit, or of the launch if there was none. */
  lastCommitAt: number;
  /** Continues the stored trip with `backlog`. Until it resolves, no other function may be called. */
  recoverStoredTrip: (backlog: readonly AcceptedFix[]) => Promise<void>;
  getPhase: () => TripPhase;
  /** Applies `event` before it returns, so events take effect in call order. Resolves after the write; never rejects. */
  dispatchEvent: (event: TripEvent) => Promise<{ isApplied: boolean }>;
  commitChanges: () => Promise<void>;
}

/** Owns the trip's state: restores it, reduces events into it, and keeps the atoms and the database in step with it. */
export async function createTripRecorder(
  context: ServiceContext,
  { restoreFixKeys, takeNewFixKeys }: LocationService,
  onTraceFinished: (trace: Trace) => void,
): Promise<TripRecorder> {
  const { store, database, clock } = context;
  const snapshot = await loadTripSnapshot(database);
  const snapshotFixKeys = snapshot?.recordedFixKeys ?? [];
  restoreFixKeys([...(await loadFixKeys(database)), ...snapshotFixKeys]);
  // A setting that changes during a long recovery does not apply to the waiting fixes.
  const launchSettings = store.get(settingsAtom);
  let state = INITIAL_TRIP_STATE;
  let committedTrace = snapshot?.trace ? await findTrace(database, snapshot.trace.id) : null;
  let committedUntilMs = clock.getMonotonicMs();

  const writer = createTripWriter(context, {
    getSnapshot: () => createTripSnapshot(state, store.get(tripInterruptionAtom), clock.getTimeMs()),
    snapshotFixKeys,
    takeNewFixKeys,
    onTraceCommitted(trace) {
      committedTrace = trace;
      if (trace.status === "complete") onTraceFinished(trace);
      else publishTrip();
    },
  });

  function publishTrip(): void {
    const pointCount = committedTrace && committedTrace.id === state.trace?.id ? committedTrace.pointCount : 0;
    try {
      if (state.phase.name === "idle") store.set(tripInterruptionAtom, null);
      store.set(tripAtom, selectTrip(state, pointCount));
    } catch (error) {
      // jotai rethrows its subscribers' errors, which must not keep the trip from being written.
      logError(error);
    }
  }

  /** Ticks come several times a second, but the duration is shown in whole seconds. */
  function isTickVisible(): boolean {
    const shownTrip = store.get(tripAtom);
    const trip = selectTrip(state, shownTrip.pointCount);
    return trip.state !== shownTrip.state || Math.floor(trip.movingMs / 1000) !== Math.floor(shownTrip.movingMs / 1000);
  }

  function commitChanges(): Promise<void> {
    // After a late fix, the duration has advanced only to that fix's time.
    committedUntilMs = state.phase.name === "running" ? state.phase.segment.endMs : clock.getMonotonicMs();
    return writer.commitChanges();
  }

  function stageTrace({ points, finishedTrace }: TripUpdate): void {
    const trace = finishedTrace ?? (points.length > 0 ? selectTrace(state) : null);
    if (trace) writer.stageTrace(trace, points);
  }

  function isCommitDue(event: TripEvent, previousPhase: TripPhase, isApplied: boolean): boolean {
    if (event.type !== "fix" && event.type !== "tick") return isApplied;
    // The writer retries on its own schedule, so that a growing backlog is not rewritten for every fix.
    if (store.get(hasWriteFailedAtom)) return false;

    const { name } = state.phase;
    if (name !== previousPhase.name || (name === "running" && event.type === "fix")) return isApplied;
    const isRecording = name === "running" || name === "autoPaused";
    return isRecording && clock.getMonotonicMs() - committedUntilMs >= MAX_COMMIT_INTERVAL_MS;
  }

  async function dispatchEvent(event: TripEvent): Promise<{ isApplied: boolean }> {
    const previousState = state;
    const update = reduceTrip(state, event, store.get(settingsAtom));
    const isApplied = update.state !== previousState;
    state = update.state;
    stageTrace(update);
    if (isApplied && (event.type !== "tick" || isTickVisible())) publishTrip();
    if (isCommitDue(event, previousState.phase, isApplied)) await commitChanges();
    return { isApplied };
  }

  async function recoverStoredTrip(backlog: readonly AcceptedFix[]): Promise<void> {
    if (!snapshot) return;
    const restored = await recoverTrip(clock, snapshot, backlog, launchSettings);
    state = restored.state;
    stageTrace(restored);
    store.set(tripInterruptionAtom, restored.interruption);
    publishTrip();
    if (snapshot.status === "recording") await commitChanges();
  }

  await database
    .runTransaction((transaction) => completeOrphanedTraces(transaction, snapshot?.trace?.id ?? null))
    .catch(logError);

  if (snapshot) {
    // Screens that open during a long recovery show the trip as of its last commit.
    state = restoreTrip(snapshot, { timeMs: snapshot.savedAt, monotonicMs: 0 }).state;
    publishTrip();
  }

  const lastCommitAt = snapshot?.savedAt ?? clock.getTimeMs();
  return { lastCommitAt, recoverStoredTrip, getPhase: () => state.phase, dispatchEvent, commitChanges };
}
