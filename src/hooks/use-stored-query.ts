import pLimit from "p-limit";
import { useEffect, useReducer, useState } from "react";
import type { Unsubscribe } from "@/ports/subscription";
import { logError } from "@/utils/log-error";

export interface StoredQuery<Value> {
  /** Undefined until the first result and after a failure. The previous result stays while the next one loads. */
  value: Value | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/** Runs `load`, and again whenever its identity changes or `service` reports a change. */
export function useStoredQuery<Value>(
  service: { subscribeToChanges: (listener: () => void) => Unsubscribe },
  load: () => Promise<Value>,
): StoredQuery<Value> {
  const [enqueue] = useState(() => pLimit(1));
  const [revision, reload] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => service.subscribeToChanges(reload), [service]);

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
