import uuid from "react-native-uuid";
import { liveFixAtom } from "@/atoms/location-atoms";
import { measurementAtoms } from "@/atoms/measurement-atoms";
import { hasTripTotalsAtom, isTripActiveAtom, recordingStatusAtom, tripAtom } from "@/atoms/trip-atoms";
import {
  isCommandCurrent,
  MAX_COMMAND_AGE_MS,
  type WatchCommand,
  type WatchCommandResult,
  type WatchMeasurement,
  type WatchReply,
  type WatchRequest,
  type WatchSnapshot,
} from "@/domain/watch/watch-protocol";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";
import type { TripService } from "@/services/trip/trip-service";

/** A duplicate that arrives after its result has been dropped is too old to be applied. */
const RESULT_RETENTION_MS = 2 * MAX_COMMAND_AGE_MS;

interface WatchResponder {
  createReply: (request: WatchRequest) => Promise<WatchReply>;
}

export function createWatchResponder(
  { store, clock, scheduler }: ServiceContext,
  { location, trip }: { location: LocationService; trip: TripService },
): WatchResponder {
  const resultsByCommandId = new Map<string, Promise<WatchCommandResult>>();
  // Never stored, so that a new process rejects the commands whose results it has lost.
  let tripEpoch = uuid.v4();

  const getPhoneTimeMs = () => Math.floor(clock.getMonotonicMs());

  function renewEpoch(): void {
    tripEpoch = uuid.v4();
  }

  function getStatus(): WatchSnapshot["status"] {
    const tripStatus = store.get(recordingStatusAtom);
    if (tripStatus === "notSaved") return "needsApp";
    if (tripStatus === "paused" || tripStatus === "autoPaused") return tripStatus;
    if (!location.canDeliverFixes()) return "needsApp";
    if (!store.get(liveFixAtom)) return "waitingForGps";
    return tripStatus === "notLogging" ? "ready" : tripStatus;
  }

  function getMeasurement(name: keyof typeof measurementAtoms): WatchMeasurement {
    const { value, unit } = store.get(measurementAtoms[name]);
    return { value, unit };
  }

  function createSnapshot(): WatchSnapshot {
    return {
      tripEpoch,
      phoneTimeMs: getPhoneTimeMs(),
      tripState: store.get(tripAtom).state,
      status: getStatus(),
      canReset: store.get(hasTripTotalsAtom),
      speed: getMeasurement("speed"),
      distance: getMeasurement("distance"),
      course: getMeasurement("course"),
      altitude: getMeasurement("altitude"),
    };
  }

  async function runCommand(command: WatchCommand): Promise<WatchCommandResult> {
    if (!isCommandCurrent(command, tripEpoch, getPhoneTimeMs())) return "stale";
    return trip.runCommand(command.action);
  }

  function runCommandOnce(command: WatchCommand): Promise<WatchCommandResult> {
    const earlierResult = resultsByCommandId.get(command.commandId);
    if (earlierResult) return earlierResult;

    const result = runCommand(command);
    resultsByCommandId.set(command.commandId, result);
    scheduler.scheduleTask(RESULT_RETENTION_MS, () => resultsByCommandId.delete(command.commandId));
    return result;
  }

  store.sub(isTripActiveAtom, renewEpoch);
  store.sub(hasTripTotalsAtom, renewEpoch);

  return {
    async createReply(request) {
      if (request.type === "poll") return { type: "snapshot", snapshot: createSnapshot() };
      const result = await runCommandOnce(request);
      return { type: "result", commandId: request.commandId, result, snapshot: createSnapshot() };
    },
  };
}
