import type * as WatchConnectivity from "react-native-watch-connectivity";
import type { WatchLink } from "@/ports/watch-link";
import { logError } from "@/utils/log-error";

/** Loading the library activates `WCSession`, so `loadLibrary` is not called until the link is used. */
export function createAppleWatchLink(loadLibrary: () => Promise<typeof WatchConnectivity>): WatchLink {
  return {
    system: "watchOs",
    async startListening({ answerRequest, onStatusChange }) {
      const { watchEvents } = await loadLibrary();
      // This comes first, because the library flushes its buffered events when any listener is added.
      watchEvents.on("message", (message, sendReply) => {
        if (!sendReply) return;
        // One JSON string avoids the library's reserved `id` key and the limits of property lists.
        answerRequest(typeof message.json === "string" ? message.json : "")
          .then((json) => sendReply({ json }))
          .catch(logError);
      });
      watchEvents.on("paired", onStatusChange);
      watchEvents.on("installed", onStatusChange);
      watchEvents.on("reachability", onStatusChange);
    },
    async getStatus() {
      const { getIsPaired, getIsWatchAppInstalled, getReachability } = await loadLibrary();
      const [isPaired, isAppInstalled, isReachable] = await Promise.all([
        getIsPaired(),
        getIsWatchAppInstalled(),
        getReachability(),
      ]);
      return { isPaired, isAppInstalled, isReachable };
    },
  };
}
