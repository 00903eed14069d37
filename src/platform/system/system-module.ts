import { type NativeModule, requireNativeModule } from "expo";

/** The local module in modules/taival-system. */
declare class TaivalSystemModule extends NativeModule<{ onTick: () => void }> {
  getElapsedRealtimeMs(): number;
  /** Does nothing. Its result reaches JS as a new task, also while timers are frozen. */
  roundTripAsync(): Promise<void>;
  /** Clockwise from the top of the device to the top of the picture. */
  getDisplayRotationDegAsync(): Promise<number>;
  /** Lowers other audio and, on iOS, makes speech audible while the phone is locked. */
  setSpeechSessionActive(isActive: boolean): Promise<void>;
  /** Android only. */
  isLaunchedFromHistory(): boolean;
  /** iOS only. */
  listNetworkInterfaces(): string[];
}

export const systemModule = requireNativeModule<TaivalSystemModule>("TaivalSystem");
