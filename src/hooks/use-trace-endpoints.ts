import { useCallback } from "react";
import type { SeqRange } from "@/domain/traces/trace";
import { useRuntime } from "./use-runtime";
import { useStoredQuery } from "./use-stored-query";

/** The first and last points of a trace, or of `range` within it. */
export function useTraceEndpoints(traceId: string, range?: SeqRange) {
  const { traces } = useRuntime();
  return useStoredQuery(
    traces,
    useCallback(() => traces.loadEndpoints(traceId, range), [traces, traceId, range]),
  );
}
