import { useAtomValue } from "jotai";
import { locationBlockerAtom } from "@/atoms/location-atoms";
import { logError } from "@/utils/log-error";
import { useRuntime } from "./use-runtime";

/** What prevents fixes, if anything does. `resolveBlocker` opens the system prompt or settings page that removes it. */
export function useLocationBlocker() {
  const { device, location } = useRuntime();
  const blocker = useAtomValue(locationBlockerAtom);
  const resolvers = {
    undetermined: location.requestForegroundPermission,
    denied: device.openAppSettings,
    approximate: device.openAppSettings,
    servicesOff: device.openLocationSettings,
  };

  function resolveBlocker(): void {
    if (blocker) resolvers[blocker]().catch(logError);
  }

  return { blocker, resolveBlocker };
}
