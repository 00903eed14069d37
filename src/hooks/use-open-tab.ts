import { useNavigation } from "@react-navigation/native";

export type TabName = NonNullable<ReactNavigation.RootParamList["Tabs"]["screen"]>;

/** Returns a function that closes any screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate("Tabs", { screen: tabName }, { pop: true });
}
