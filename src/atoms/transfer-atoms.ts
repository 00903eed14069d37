import { atom } from "jotai";
import type { ImportErrorCode } from "@/domain/gpx/import-error";
import type { Trace } from "@/domain/traces/trace";

export interface TransferProgress {
  type: "progress";
  phase: "importing" | "exporting";
  fileName: string;
  /** From 0 to 1, or null when unknown. */
  fraction: number | null;
}

export interface ImportFailure {
  fileName: string;
  code: ImportErrorCode;
  /** Translated text. */
  message: string;
}

export interface ImportResult {
  type: "importResult";
  traces: Pick<Trace, "id" | "name" | "distanceM" | "pointCount">[];
  waypointCount: number;
  /** Traces and waypoints that were already stored. */
  duplicateCount: number;
  failures: ImportFailure[];
}

export interface ExportFailure {
  type: "exportFailure";
  step: "write" | "share";
  /** Null for "Export all". */
  traceId: string | null;
  /** Translated text that names the limit which the backup exceeds. Trying again cannot help. */
  limitMessage?: string;
}

/** What `TransferDialog` shows. */
export const transferAtom = atom<TransferProgress | ImportResult | ExportFailure | null>(null);
