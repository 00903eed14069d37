import type { WatchState } from "@/domain/watch/watch-state";
import type { WatchLink, WatchLinkHandlers } from "@/ports/watch-link";

interface FakeWatchLink extends WatchLink {
  state: WatchState;
  setState: (state: WatchState) => void;
  isListening: () => boolean;
  /** Sends `json` as the watch. Resolves with the phone's reply, or with null when the request cannot be delivered. */
  sendRequest: (json: string) => Promise<string | null>;
}

export function createFakeWatchLink(): FakeWatchLink {
  let handlers: WatchLinkHandlers | null = null;

  const link: FakeWatchLink = {
    system: "watchOs",
    state: "notPaired",
    async startListening(newHandlers) {
      handlers = newHandlers;
    },
    getStatus: async () => ({
      isPaired: link.state !== "notPaired",
      isAppInstalled: link.state === "notReachable" || link.state === "reachable",
      isReachable: link.state === "reachable",
    }),
    setState(state) {
      link.state = state;
      handlers?.onStatusChange();
    },
    isListening: () => handlers !== null,
    sendRequest: async (json) => (handlers && link.state === "reachable" ? handlers.answerRequest(json) : null),
  };
  return link;
}
