import { z } from "zod/v3";
import { TRIP_ACTIONS } from "@/domain/trip/trip";
import { parseJson } from "@/utils/parse-json";

const PROTOCOL_VERSION = 1;

/** Counted from the snapshot that the watch was showing when its button was pressed. */
export const MAX_COMMAND_AGE_MS = 10_000;

const envelopeSchema = z.object({ protocolVersion: z.number() });

const commandSchema = z.object({
  type: z.literal("command"),
  commandId: z.string().min(1).max(64),
  action: z.enum(TRIP_ACTIONS),
  tripEpoch: z.string(),
  phoneTimeMs: z.number().int(),
});

const requestSchema = z.discriminatedUnion("type", [z.object({ type: z.literal("poll") }), commandSchema]);

export type WatchCommand = z.infer<typeof commandSchema>;
export type WatchRequest = z.infer<typeof requestSchema>;

export interface WatchMeasurement {
  value: string;
  unit: string;
}

/** All that a watch ever learns. It has no field for directions or coordinates. */
export interface WatchSnapshot {
  /** Random. It changes at every Start, Stop and Reset, and with every new process. */
  tripEpoch: string;
  /** The phone's monotonic clock, which the watch only echoes. */
  phoneTimeMs: number;
  tripState: "idle" | "running" | "paused";
  status: "ready" | "logging" | "running" | "paused" | "autoPaused" | "waitingForGps" | "needsApp";
  canReset: boolean;
  speed: WatchMeasurement;
  distance: WatchMeasurement;
  course: WatchMeasurement;
  altitude: WatchMeasurement;
}

export type WatchCommandResult = "applied" | "ignored" | "stale" | "needsApp";

interface WatchError {
  type: "error";
  /** `appNotRunning` comes from the Android module, when there is no JS to ask. */
  reason: "malformed" | "unsupportedVersion" | "appNotRunning";
}

export type WatchReply =
  | { type: "snapshot"; snapshot: WatchSnapshot }
  | { type: "result"; commandId: string; result: WatchCommandResult; snapshot: WatchSnapshot }
  | WatchError;

export function encodeMessage(message: WatchRequest | WatchReply): string {
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, ...message });
}

/** Returns the error to reply with when `json` is not a request of this protocol version. */
export function decodeRequest(json: string): WatchRequest | WatchError {
  const message = parseJson(json);
  const envelope = envelopeSchema.safeParse(message).data;
  if (!envelope) return { type: "error", reason: "malformed" };
  if (envelope.protocolVersion !== PROTOCOL_VERSION) return { type: "error", reason: "unsupportedVersion" };
  return requestSchema.safeParse(message).data ?? { type: "error", reason: "malformed" };
}

export function isCommandCurrent(command: WatchCommand, tripEpoch: string, phoneTimeMs: number): boolean {
  const ageMs = phoneTimeMs - command.phoneTimeMs;
  return command.tripEpoch === tripEpoch && ageMs >= 0 && ageMs <= MAX_COMMAND_AGE_MS;
}
