import { useOpenTab } from "./use-open-tab";
import { useRuntime } from "./use-runtime";

/** Returns a function that opens the Map tab on the trace. */
export function useShowTraceOnMap(traceId: string): () => void {
  const { map } = useRuntime();
  const openTab = useOpenTab();
  return () => {
    map.showStoredTrace(traceId);
    openTab("Map");
  };
}
