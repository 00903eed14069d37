import { useTheme } from "react-native-paper";
import type { AppTheme } from "@/constants/theme";

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
