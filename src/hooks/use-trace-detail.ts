import { useCallback } from "react";
import { useRuntime } from "./use-runtime";
import { useStoredQuery } from "./use-stored-query";

/** The query's value is null when the trace does not exist. */
export function useTraceDetail(traceId: string) {
  const { traces } = useRuntime();
  return useStoredQuery(
    traces,
    useCallback(() => traces.loadDetail(traceId), [traces, traceId]),
  );
}
