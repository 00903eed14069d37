import pLimit from "p-limit";
import { useEffect, useReducer, useState } from "react";
import { logError } from "@/utils/log-error";
import { useRuntime } from "./use-runtime";

export interface TraceQuery<Value> {
  /** Undefined until the first result and after a failure. The previous result stays while the next one loads. */
  value: Value | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/** Runs `load`, and again whenever its identity or any stored trace changes. */
export function useTraceQuery<Value>(load: () => Promise<Value>): TraceQuery<Value> {
  const { traces } = useRuntime();
  const [enqueue] = useState(() => pLimit(1));
  const [revision, reload] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => traces.subscribeToChanges(reload), [traces]);

  useEffect(() => {
    // One load runs at a time and only the latest waits, so that typing or dragging builds no backlog of queries.
    enqueue.clearQueue();
    enqueue(load).then(
      (value) => setResult({ value, hasFailed: false }),
      (error: unknown) => {
        logError(error);
        setResult({ hasFailed: true });
      },
    );
  }, [enqueue, load, revision]);

  return { value: result.value, hasFailed: result.hasFailed, reload };
}
