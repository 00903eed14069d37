import { registerRootComponent, reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { Runtime } from "@/services/runtime";
import { App } from "./app";

export function registerApp(runtime: Promise<Runtime>): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <App runtime={runtime} onReady={SplashScreen.hide} onRestart={() => void reloadAppAsync()} />
  ));
}
