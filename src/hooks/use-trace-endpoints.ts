import { useCallback } from "react";
import type { SeqRange } from "@/domain/traces/trace";
import { useRuntime } from "./use-runtime";
import { useTraceQuery } from "./use-trace-query";

/** The first and last points of a trace, or of `range` within it. */
export function useTraceEndpoints(traceId: string, range?: SeqRange) {
  const { traces } = useRuntime();
  return useTraceQuery(useCallback(() => traces.loadEndpoints(traceId, range), [traces, traceId, range]));
}
