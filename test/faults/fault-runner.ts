import { settingsAtom } from "@/atoms/settings-atoms";
import { hasWriteFailedAtom, tripAtom } from "@/atoms/trip-atoms";
import type { Trace, TracePoint } from "@/domain/traces/trace";
import type { Trip, TripAction } from "@/domain/trip/trip";
import { encodeMessage, type WatchSnapshot } from "@/domain/watch/watch-protocol";
import type { SqlReader } from "@/ports/sql-database";
import { createAppProcess, createNextProcess } from "./app-process";
import type { FaultEvent, ProcessDeath } from "./fault-events";
import { NO_STORAGE_FAULTS } from "./faulty-connection";
import type { FaultyReceiver } from "./faulty-receiver";

export const IMMEDIATE_RELAUNCH: Omit<ProcessDeath, "afterStatementCount"> = {
  downtimeMs: 0,
  nextAfterStatementCount: Infinity,
  backlogEvents: [],
};

export interface StoredTrace extends Trace {
  points: TracePoint[];
}

/** The app after one step, once its writes have settled. */
export interface Observation {
  hasWriteFailed: boolean;
  /** At the start or the end of the step. */
  wasAutoPauseEnabled: boolean;
  trip: Trip;
  /** The trip at the start of the step, and each value that the same process published during it. */
  publishedTrips: Trip[];
  traces: StoredTrace[];
}

async function readStoredTraces(reader: SqlReader): Promise<StoredTrace[]> {
  const [traces, points] = await Promise.all([
    reader.query<Trace>("SELECT * FROM traces ORDER BY rowid"),
    reader.query<TracePoint & { traceId: string }>("SELECT * FROM tracePoints ORDER BY seq"),
  ]);
  return traces.map((trace) => ({ ...trace, points: points.filter((point) => point.traceId === trace.id) }));
}

/** Applies events to the real runtime, and relaunches it whenever its process has died. */
export async function createFaultRunner(receiver: FaultyReceiver) {
  const faults = { ...NO_STORAGE_FAULTS };
  let appProcess = await createAppProcess(faults);
  let runtime = await appProcess.launchRuntime();
  let relaunchPlan = IMMEDIATE_RELAUNCH;
  const watchCommands: string[] = [];

  function sendFromWatch(json: string): Promise<string | null> {
    appProcess.adapters.watchLink.setState("reachable");
    return appProcess.adapters.watchLink.sendRequest(json);
  }

  async function pressWatchButton(action: TripAction): Promise<void> {
    const reply = await sendFromWatch(encodeMessage({ type: "poll" }));
    const { tripEpoch, phoneTimeMs } = (JSON.parse(reply ?? "") as { snapshot: WatchSnapshot }).snapshot;
    const commandId = `command-${watchCommands.length}`;
    const command = encodeMessage({ type: "command", commandId, action, tripEpoch, phoneTimeMs });
    watchCommands.push(command);
    await sendFromWatch(command);
  }

  async function scheduleDeath({ afterStatementCount, ...plan }: ProcessDeath): Promise<void> {
    relaunchPlan = plan;
    if (afterStatementCount === null) await appProcess.killProcess();
    else faults.statementsUntilDeath = afterStatementCount;
  }

  function applyEvent(event: FaultEvent): unknown {
    switch (event.type) {
      case "move":
        return receiver.deliverMovement(appProcess, event.movement);
      case "lateFix":
        return receiver.deliverLateFix(appProcess, event.newerFixCount);
      case "repeatedBatch":
        return receiver.deliverRepeatedBatch(appProcess, event.batch);
      case "badFix":
        return receiver.deliverBadFix(appProcess, event.badValues);
      case "button":
        return runtime.trip.runCommand(event.action);
      case "watchCommand":
        return pressWatchButton(event.action);
      case "repeatedWatchCommand":
        return Promise.all(watchCommands.slice(-1).map(sendFromWatch));
      case "settings":
        return runtime.settings.updateSettings(event.changes);
      case "appState":
        return appProcess.adapters.device.setAppActive(event.isAppActive);
      case "permission":
        return appProcess.adapters.locationProvider.setAccess({ permission: event.permission });
      case "clockChange":
        return receiver.changeClock(appProcess, event.offsetMs, event.affectsFixes);
      case "storage":
        return Object.assign(faults, event.faults);
      case "death":
        return scheduleDeath(event.death);
    }
  }

  /** Resolves once `work` and the writes that it caused have settled, or the process has died. */
  async function settleWork(work: Promise<unknown>): Promise<void> {
    await Promise.race([work, appProcess.finalSnapshot]);
    await appProcess.adapters.clock.yieldToEventLoop();
  }

  async function relaunchApp(): Promise<void> {
    appProcess = await createNextProcess(appProcess, faults, relaunchPlan.downtimeMs);
    for (const event of relaunchPlan.backlogEvents) await applyEvent(event);
    faults.statementsUntilDeath = relaunchPlan.nextAfterStatementCount;
    relaunchPlan = IMMEDIATE_RELAUNCH;
    await settleWork(appProcess.launchRuntime().then((launchedRuntime) => (runtime = launchedRuntime)));
  }

  async function runStep(events: FaultEvent[]): Promise<Observation> {
    const { store } = runtime;
    const initialSettings = store.get(settingsAtom);
    const publishedTrips = [store.get(tripAtom)];
    const unsubscribe = store.sub(tripAtom, () => publishedTrips.push(store.get(tripAtom)));
    // Trips that start in different steps then differ in `startedAt`.
    appProcess.adapters.clock.advanceTime(1);
    await settleWork(Promise.all(events.map(applyEvent)));
    unsubscribe();

    while (!appProcess.isAlive()) await relaunchApp();
    return {
      publishedTrips,
      wasAutoPauseEnabled: [initialSettings, store.get(settingsAtom)].some(({ autoPauseKmh }) => autoPauseKmh !== null),
      hasWriteFailed: runtime.store.get(hasWriteFailedAtom),
      trip: runtime.store.get(tripAtom),
      traces: await readStoredTraces(appProcess.adapters.sqlDatabase),
    };
  }

  return { runStep, endRun: () => appProcess.killProcess() };
}
