import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";

/** The text of Android's foreground service notification. */
export interface LocationNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  requestForegroundPermission: () => Promise<void>;
  /** On Android it also asks for permission to show the notification. */
  requestBackgroundPermission: () => Promise<void>;
  /** Removes the fixes that await a handler, oldest first. The process stays alive for them until `setFixHandler`. */
  takeWaitingFixes: () => Promise<Fix[]>;
  /**
   * Receives unvalidated fixes from both sources, beginning with those that are still waiting.
   * The system keeps a background process alive until the handler's promise settles.
   */
  setFixHandler: (handleFix: (fix: Fix) => Promise<void>) => void;
  /** About one fix per second while the app is active. After a throw or `onError`, stop it and start it again. */
  startWatching: (onError: (error: unknown) => void) => void;
  stopWatching: () => void;
  /** Keeps fixes coming with the screen off, and outlives the process. Rejects when first called in the background. */
  startBackgroundUpdates: (notification: LocationNotification) => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
}
