import createIconSet from "@expo/vector-icons/createIconSet";
import iconFontAsset from "@/assets/fonts/icons.ttf";
import { ICON_CODE_POINTS } from "@/constants/icon-code-points";
import type { ColorName } from "@/constants/palette";
import { useAppTheme } from "@/hooks/use-app-theme";

const IconSet = createIconSet(ICON_CODE_POINTS, "TaivalIcons", iconFontAsset);

export const ICON_FONT_SOURCE = IconSet.font;

export type IconName = keyof typeof ICON_CODE_POINTS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = "text" }: Props) {
  const { colors } = useAppTheme();
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
