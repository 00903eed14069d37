import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { ScreenErrorBoundary } from "@/components/common/screen-error-boundary";
import { DashboardScreen } from "@/components/dashboard/dashboard-screen";
import { DevicesScreen } from "@/components/devices/devices-screen";
import { GuidanceScreen } from "@/components/guidance/guidance-screen";
import { HeadsUpScreen } from "@/components/heads-up/heads-up-screen";
import { MapScreen } from "@/components/map/map-screen";
import { NavigateScreen } from "@/components/navigate/navigate-screen";
import { OfflineMapsScreen } from "@/components/regions/offline-maps-screen";
import { AboutScreen } from "@/components/settings/about-screen";
import { LicencesScreen } from "@/components/settings/licences-screen";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { TraceDetailScreen } from "@/components/traces/trace-detail-screen";
import { TracesScreen } from "@/components/traces/traces-screen";
import { TrimTraceScreen } from "@/components/traces/trim-trace-screen";
import { WaypointsScreen } from "@/components/waypoints/waypoints-screen";
import type { RootStackParamList, TabParamList } from "./route-types";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Navigate" component={NavigateScreen} />
      <Tab.Screen name="Traces" component={TracesScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator
      // From iOS 26, a swipe anywhere goes back by default, which would take over dragging a slider to the right.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen name="TraceDetail" component={TraceDetailScreen} />
      {/* The start handle lies within the edge from which iOS swipes back. */}
      <Stack.Screen name="TrimTrace" component={TrimTraceScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Guidance" component={GuidanceScreen} />
      <Stack.Screen name="Waypoints" component={WaypointsScreen} />
      <Stack.Screen name="HeadsUp" component={HeadsUpScreen} />
    </Stack.Navigator>
  );
}
