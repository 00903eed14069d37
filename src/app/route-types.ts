import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParamList = {
  Dashboard: undefined;
  Map: undefined;
  Navigate: undefined;
  Traces: undefined;
  Devices: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
  OfflineMaps: undefined;
  TraceDetail: { traceId: string };
  TrimTrace: { traceId: string };
  Guidance: undefined;
  Waypoints: undefined;
  HeadsUp: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
