import { isAppActiveAtom } from "@/atoms/device-atoms";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { createBacklogSplitter } from "@/domain/location/backlog-splitter";
import type { Fix } from "@/domain/location/fix";
import { type AcceptedFix, type FixResult, INITIAL_FIX_PIPELINE, processFix } from "@/domain/location/fix-pipeline";
import { type ClockReading, INITIAL_FIX_TIMELINE, MAX_FIX_AGE_MS } from "@/domain/location/fix-timeline";
import { findLocationBlocker, isSameAccess } from "@/domain/location/location-access";
import { createRepeatFilter, type RepeatFilter } from "@/domain/location/repeat-filter";
import { DAY_MS } from "@/domain/units/durations";
import type { LocationProvider } from "@/ports/location-provider";
import type { Unsubscribe } from "@/ports/subscription";
import { forEachInSlices } from "@/services/scheduler/yielder";
import type { ServiceContext } from "@/services/service-context";
import { clamp } from "@/utils/clamp";
import { createEventEmitter } from "@/utils/event-emitter";
import { logError } from "@/utils/log-error";
import { createFixPublisher } from "./fix-publisher";
import { readClock } from "./read-clock";
import { createUpdateRequests, type UpdateRequest, type UpdateScope } from "./update-requests";

/** Android's quick settings switch location on and off without any event for the app. */
const POLL_INTERVAL_MS = 2000;
/** Without a limit, a commit made while the clock showed a past year would admit corrupt times. */
const MAX_DOWNTIME_MS = 30 * DAY_MS;

type RecordFix = (accepted: AcceptedFix) => Promise<unknown>;

interface FixEvent extends AcceptedFix {
  /** True for an unconfirmed jump of the position, which must not count as travel. */
  isProvisional: boolean;
}

export interface LocationService extends Pick<RepeatFilter, "restoreFixKeys" | "takeNewFixKeys"> {
  /** Updates run for as long as any request is held. A `background` request keeps them running with the screen off. */
  createRequest: (scope: UpdateScope) => UpdateRequest;
  /** Acquires a new request, and returns the function that releases it. */
  requestUpdates: (scope: UpdateScope) => Unsubscribe;
  /** False when a new request would get no fixes until the user opens the app or changes a setting. */
  canDeliverFixes: () => boolean;
  /** Each accepted or provisional fix once, in order. A batch delivers old fixes, so compare `fix.ts` with the clock. */
  subscribeToFixes: (listener: (event: FixEvent) => void) => Unsubscribe;
  /**
   * The fixes that have waited for this launch: the one that woke the app, or days of them if iOS relaunched it without
   * starting JS. The time since `lastCommitAt` does not make them too old. Call it once, before `startDelivery`, which
   * gives subscribers the newest.
   */
  takeBacklog: (lastCommitAt: number) => Promise<AcceptedFix[]>;
  /** Called once, when the trip has been restored. Until then, fixes wait in the provider. */
  startDelivery: (recordFix: RecordFix) => void;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
}

export async function createLocationService(
  context: ServiceContext,
  { locationProvider }: { locationProvider: LocationProvider },
): Promise<LocationService> {
  const { store, clock, scheduler } = context;
  const fixes = createEventEmitter<FixEvent>();
  const publisher = await createFixPublisher(context);
  const repeatFilter = createRepeatFilter();
  let pipeline = INITIAL_FIX_PIPELINE;
  let hasFixSincePoll = false;
  let newestBacklogFix: AcceptedFix | undefined;

  await refreshAccess();
  const requests = createUpdateRequests(context, locationProvider);

  async function refreshAccess(): Promise<void> {
    const access = await locationProvider.getAccess().catch(logError);
    if (access && !isSameAccess(access, store.get(locationAccessAtom))) store.set(locationAccessAtom, access);
  }

  function pollProvider(): void {
    // Fixes can resume before a poll has seen that location is on again.
    const mayHaveChanged = !hasFixSincePoll || findLocationBlocker(store.get(locationAccessAtom)) !== null;
    if (mayHaveChanged && requests.hasRequests()) refreshAccess().catch(logError);
    requests.retryRequests();
    hasFixSincePoll = false;
    scheduler.scheduleTask(POLL_INTERVAL_MS, pollProvider);
  }

  function notifySubscribers(accepted: AcceptedFix, isProvisional = false): void {
    try {
      publisher.publishFix(accepted);
      fixes.emit({ ...accepted, isProvisional });
    } catch (error) {
      // Another feature's failure must not interrupt recording.
      logError(error);
    }
  }

  function filterFix(rawFix: Fix, now: ClockReading, maxAgeMs?: number): FixResult {
    if (!repeatFilter.admitFix(rawFix)) return { type: "rejected" };
    const processed = processFix(pipeline, rawFix, now, maxAgeMs);
    pipeline = processed.pipeline;
    return processed.result;
  }

  async function takeBacklog(lastCommitAt: number): Promise<AcceptedFix[]> {
    const splitter = createBacklogSplitter();
    const waitingFixes = await locationProvider.takeWaitingFixes();
    await forEachInSlices(clock, waitingFixes.slice(repeatFilter.countSupersededFixes(waitingFixes)), (fix) => {
      if (!repeatFilter.isRepeat(fix)) splitter.addFix(fix);
    });

    const backlog: AcceptedFix[] = [];
    for (const run of splitter.finishRuns(readClock(clock))) {
      // The order of the runs is certain, so even a short step back is not a late delivery.
      pipeline = { ...pipeline, timeline: INITIAL_FIX_TIMELINE };
      const maxAgeMs = MAX_FIX_AGE_MS + clamp(run.now.timeMs - lastCommitAt, 0, MAX_DOWNTIME_MS);
      await forEachInSlices(clock, run.fixes, (fix) => {
        const result = filterFix(fix, run.now, maxAgeMs);
        if (result.type === "accepted") backlog.push(result.accepted);
      });
    }
    newestBacklogFix = backlog.at(-1);
    return backlog;
  }

  async function handleFix(rawFix: Fix, recordFix: RecordFix): Promise<void> {
    const result = filterFix(rawFix, readClock(clock));
    let pendingWrite: Promise<unknown> | undefined;
    if (result.type === "weak") publisher.publishWeakFix(result.hAccM);
    if (result.type === "provisional") result.fixes.forEach((fix) => notifySubscribers(fix, true));
    if (result.type === "accepted") {
      hasFixSincePoll = true;
      pendingWrite = recordFix(result.accepted);
      notifySubscribers(result.accepted);
    }
    scheduler.runDueTasks();
    await pendingWrite;
  }

  store.sub(isAppActiveAtom, () => {
    if (store.get(isAppActiveAtom)) refreshAccess().catch(logError);
  });
  pollProvider();

  return {
    createRequest: requests.createRequest,
    requestUpdates(scope) {
      const request = requests.createRequest(scope);
      request.acquire();
      return request.release;
    },
    canDeliverFixes: requests.canDeliverFixes,
    subscribeToFixes: fixes.subscribe,
    restoreFixKeys: repeatFilter.restoreFixKeys,
    takeNewFixKeys: repeatFilter.takeNewFixKeys,
    takeBacklog,
    startDelivery(recordFix) {
      // This fix can end guidance and release its request, so it waits until the trip holds one.
      if (newestBacklogFix) notifySubscribers(newestBacklogFix);
      locationProvider.setFixHandler((fix) => handleFix(fix, recordFix));
      requests.applyRequests();
    },
    requestForegroundPermission: () =>
      locationProvider.requestForegroundPermission().catch(logError).then(refreshAccess),
    requestBackgroundPermission: () =>
      locationProvider.requestBackgroundPermission().catch(logError).then(refreshAccess),
  };
}
