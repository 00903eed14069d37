import type { GlassesScreen } from "@/domain/glasses/display/glasses-screen";

/** Connected glasses of any make. No method rejects or throws: a failure is reported through `onLoss`. */
export interface GlassesLink {
  /** Sends what differs from the display's content. While an earlier screen is being sent, `screen` is dropped. */
  showScreen: (screen: GlassesScreen) => void;
  /** Takes effect with the next screen. The glasses keep the value. */
  setBrightness: (brightness: number) => void;
  clearScreen: () => Promise<void>;
}

export interface GlassesLinkOptions {
  deviceId: string;
  /** Aborting cancels the attempt or closes the link. No callback is called afterwards. */
  signal: AbortSignal;
  onBatteryLevel: (batteryPercent: number) => void;
  onBrightness: (brightness: number) => void;
  onLoss: () => void;
}

/** Rejects with `IncompatibleGlassesError` when retrying cannot help. */
export type OpenGlassesLink = (options: GlassesLinkOptions) => Promise<GlassesLink>;
