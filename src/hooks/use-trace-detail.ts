import { useCallback } from "react";
import { useRuntime } from "./use-runtime";
import { useTraceQuery } from "./use-trace-query";

/** The query's value is null when the trace does not exist. */
export function useTraceDetail(traceId: string) {
  const { traces } = useRuntime();
  return useTraceQuery(useCallback(() => traces.loadDetail(traceId), [traces, traceId]));
}
