import { DefaultTheme, type InitialState, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { ModalBackground } from "@/components/common/modal-layer";
import { TransferDialog } from "@/components/gpx/transfer-dialog";
import { OpenedWaypoint } from "@/components/waypoints/opened-waypoint";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { useSetting } from "@/hooks/use-setting";
import { NoticeSnackbar } from "./notice-snackbar";
import { RootNavigator } from "./root-navigator";

export function ThemedApp({ initialNavigationState }: { initialNavigationState?: InitialState }) {
  const systemScheme = useColorScheme();
  const [themeSetting] = useSetting("theme");
  const isDark = (themeSetting === "system" ? systemScheme : themeSetting) === "dark";
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: theme.colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialNavigationState}>
      <PaperProvider theme={theme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        <ModalBackground>
          <RootNavigator />
        </ModalBackground>
        <TransferDialog />
        <OpenedWaypoint />
        <NoticeSnackbar />
      </PaperProvider>
    </NavigationContainer>
  );
}
