import type { WatchLinkStatus } from "@/domain/watch/watch-state";

export interface WatchLinkHandlers {
  /** Maps a request's unvalidated JSON text to the reply's. */
  answerRequest: (json: string) => Promise<string>;
  onStatusChange: () => void;
}

/** Live messages only: the watch asks, the phone replies, and nothing is stored for later delivery. */
export interface WatchLink {
  /** The operating system of the watches that this phone can pair with. */
  system: "watchOs" | "wearOs";
  /** Called at most once. Creating a link loads no native module; the first call of a method does. */
  startListening: (handlers: WatchLinkHandlers) => Promise<void>;
  getStatus: () => Promise<WatchLinkStatus>;
}
