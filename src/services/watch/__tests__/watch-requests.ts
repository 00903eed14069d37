import uuid from "react-native-uuid";
import type { TripAction } from "@/domain/trip/trip";
import { encodeMessage, type WatchCommand, type WatchReply, type WatchSnapshot } from "@/domain/watch/watch-protocol";
import { startWalk } from "@/services/trip/__tests__/trip-fixtures";
import { launchApp, type LaunchOptions, type SimulatedApp } from "@dev/simulation/simulated-app";

function addWatchSetup(options: LaunchOptions): LaunchOptions {
  return {
    ...options,
    configure(simulator) {
      simulator.adapters.watchLink.setState("reachable");
      simulator.walker.altM = 2108;
      options.configure?.(simulator);
    },
  };
}

export function launchWithWatch(options: LaunchOptions = {}): Promise<SimulatedApp> {
  return launchApp(addWatchSetup(options));
}

/** A trip that has covered 100 m northwards at 5 km/h, at an altitude of 2108 m. */
export function walkWithWatch(options: LaunchOptions = {}): Promise<SimulatedApp> {
  return startWalk(addWatchSetup(options));
}

export async function sendJson(app: SimulatedApp, json: string): Promise<WatchReply> {
  const replyJson = await app.adapters.watchLink.sendRequest(json);
  if (!replyJson) throw new Error(`the phone did not reply to ${json}`);
  return JSON.parse(replyJson) as WatchReply;
}

export async function pollSnapshot(app: SimulatedApp): Promise<WatchSnapshot> {
  const reply = await sendJson(app, encodeMessage({ type: "poll" }));
  if (reply.type !== "snapshot") throw new Error(`reply.type must be snapshot, received ${reply.type}`);
  return reply.snapshot;
}

/** The command that a watch would send if its button were pressed now. */
export async function createCommand(app: SimulatedApp, action: TripAction): Promise<WatchCommand> {
  const { tripEpoch, phoneTimeMs } = await pollSnapshot(app);
  return { type: "command", commandId: uuid.v4(), action, tripEpoch, phoneTimeMs };
}

export function sendCommand(app: SimulatedApp, command: WatchCommand): Promise<WatchReply> {
  return sendJson(app, encodeMessage(command));
}

export async function sendAction(app: SimulatedApp, action: TripAction): Promise<WatchReply> {
  return sendCommand(app, await createCommand(app, action));
}
