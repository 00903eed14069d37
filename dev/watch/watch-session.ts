import uuid from "react-native-uuid";
import type { TripAction } from "@/domain/trip/trip";
import { encodeMessage, type WatchReply, type WatchRequest, type WatchSnapshot } from "@/domain/watch/watch-protocol";
import type { Unsubscribe } from "@/ports/subscription";
import { createEventEmitter } from "@/utils/event-emitter";
import type { Simulator } from "@dev/simulation/simulator";

const REPLY_TIMEOUT_SEC = 3;
const COMMAND_STATUS_TIMEOUT_SEC = 6;

export const PRIMARY_ACTIONS = { idle: "start", running: "pause", paused: "resume" } as const;
const RESULT_STATUSES = { applied: null, ignored: null, stale: "commandFailed", needsApp: "needsApp" } as const;

type Status = WatchSnapshot["status"] | "connecting" | "notReachable" | "needsUpdate" | "commandFailed";

export interface WatchDisplay {
  snapshot: WatchSnapshot | null;
  status: Status;
  enabledActions: TripAction[];
  isConfirmingReset: boolean;
}

export interface WatchSession {
  getDisplay: () => WatchDisplay;
  subscribeToDisplay: (listener: (display: WatchDisplay) => void) => Unsubscribe;
  /** Polls at once and then every simulated second, as a watch does while its app is visible. */
  startPolling: () => Unsubscribe;
  pressButton: (action: TripAction) => Promise<void>;
  confirmReset: () => Promise<void>;
  cancelReset: () => void;
}

/** A stand-in for the watch apps, with the rules of WatchSession.kt and WatchSession.swift. */
export function createWatchSession({ adapters: { watchLink, clock } }: Simulator): WatchSession {
  const displays = createEventEmitter<WatchDisplay>();
  let snapshot: WatchSnapshot | null = null;
  let isConfirmingReset = false;
  let linkStatus: Status = "connecting";
  let commandStatus: Status | null = null;
  let pendingCommandId: string | null = null;
  let replyAgeSec = 0;
  let commandAgeSec = 0;

  function listEnabledActions(): TripAction[] {
    if (!snapshot || pendingCommandId) return [];
    const actions: TripAction[] = [PRIMARY_ACTIONS[snapshot.tripState]];
    if (snapshot.tripState !== "idle") actions.push("stop");
    if (snapshot.canReset) actions.push("reset");
    return actions;
  }

  function getDisplay(): WatchDisplay {
    const status = snapshot ? (commandStatus ?? snapshot.status) : linkStatus;
    return { snapshot, status, enabledActions: listEnabledActions(), isConfirmingReset };
  }

  function dropSnapshot(status: Status): void {
    snapshot = null;
    linkStatus = status;
    isConfirmingReset = false;
  }

  function finishCommand(status: Status | null): void {
    pendingCommandId = null;
    commandStatus = status;
  }

  function receiveReply(reply: WatchReply): void {
    replyAgeSec = 0;
    if (reply.type === "error") return dropSnapshot(reply.reason === "appNotRunning" ? "needsApp" : "needsUpdate");
    if (reply.snapshot.tripEpoch !== snapshot?.tripEpoch) isConfirmingReset = false;
    snapshot = reply.snapshot;
    if (reply.type === "result" && reply.commandId === pendingCommandId) finishCommand(RESULT_STATUSES[reply.result]);
  }

  async function sendRequest(request: WatchRequest): Promise<void> {
    const json = await watchLink.sendRequest(encodeMessage(request));
    if (json) receiveReply(JSON.parse(json) as WatchReply);
    displays.emit(getDisplay());
  }

  async function sendCommand(action: TripAction): Promise<void> {
    if (!snapshot) return;
    const { tripEpoch, phoneTimeMs } = snapshot;
    pendingCommandId = uuid.v4();
    commandStatus = null;
    commandAgeSec = 0;
    await sendRequest({ type: "command", commandId: pendingCommandId, action, tripEpoch, phoneTimeMs });
  }

  function advanceSecond(): void {
    replyAgeSec += 1;
    commandAgeSec += 1;
    if (replyAgeSec >= REPLY_TIMEOUT_SEC) dropSnapshot("notReachable");
    if (pendingCommandId && commandAgeSec >= REPLY_TIMEOUT_SEC) finishCommand("commandFailed");
    if (commandAgeSec >= COMMAND_STATUS_TIMEOUT_SEC) commandStatus = null;
    void sendRequest({ type: "poll" });
  }

  function setConfirmingReset(isConfirming: boolean): void {
    isConfirmingReset = isConfirming;
    displays.emit(getDisplay());
  }

  return {
    getDisplay,
    subscribeToDisplay: displays.subscribe,
    startPolling() {
      void sendRequest({ type: "poll" });
      return clock.subscribeToTicks(advanceSecond);
    },
    async pressButton(action) {
      if (!listEnabledActions().includes(action)) return;
      if (action === "reset" && snapshot?.tripState !== "idle") setConfirmingReset(true);
      else await sendCommand(action);
    },
    async confirmReset() {
      if (!isConfirmingReset) return;
      setConfirmingReset(false);
      await sendCommand("reset");
    },
    cancelReset: () => setConfirmingReset(false),
  };
}
