import { type Atom, useStore } from "jotai";
import { useCallback, useSyncExternalStore } from "react";
import { useIsScreenVisible } from "./use-is-screen-visible";

/** `useAtomValue` for atoms that change with each fix: it causes no render while the screen is hidden. */
export function useLiveValue<Value>(liveAtom: Atom<Value>): Value {
  const store = useStore();
  const isVisible = useIsScreenVisible();
  const subscribe = useCallback(
    (onChange: () => void) => (isVisible ? store.sub(liveAtom, onChange) : () => undefined),
    [isVisible, liveAtom, store],
  );
  return useSyncExternalStore(subscribe, () => store.get(liveAtom));
}
