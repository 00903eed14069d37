import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import type { InitialState } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { Provider as StoreProvider } from "jotai";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ICON_FONT_SOURCE } from "@/components/common/icon";
import { RuntimeContext } from "@/hooks/use-runtime";
import { i18n } from "@/i18n";
import type { Runtime } from "@/services/runtime";
import { logError } from "@/utils/log-error";
import { StartupFailure } from "./startup-failure";
import { ThemedApp } from "./themed-app";

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONT_SOURCE,
};

interface Props {
  runtime: Promise<Runtime>;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
  /** Starts the app again after a failed start. */
  onRestart: () => void;
  initialNavigationState?: InitialState;
}

export function App({ runtime, onReady, onRestart, initialNavigationState }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<{ runtime: Runtime } | { error: unknown }>();

  useEffect(() => {
    runtime.then(
      (startedRuntime) => setStartup({ runtime: startedRuntime }),
      (error: unknown) => {
        logError(error);
        setStartup({ error });
      },
    );
  }, [runtime]);

  if (!startup || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={() => onReady?.()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          {"runtime" in startup ? (
            <RuntimeContext value={startup.runtime}>
              <StoreProvider store={startup.runtime.store}>
                <ThemedApp initialNavigationState={initialNavigationState} />
              </StoreProvider>
            </RuntimeContext>
          ) : (
            <StartupFailure error={startup.error} onRestart={onRestart} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
