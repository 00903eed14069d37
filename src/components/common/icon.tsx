import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = "text" }: Props) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
