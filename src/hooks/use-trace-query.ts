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
  const [revision, reload] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => traces.subscribeToChanges(reload), [traces]);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setResult({ value, hasFailed: false });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision]);

  return { value: result.value, hasFailed: result.hasFailed, reload };
}
