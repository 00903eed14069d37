import { configureFonts, DefaultTheme } from "react-native-paper";
import { RADIUS } from "./layout";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palette";
import { FONTS } from "./typography";

/** Both themes extend `DefaultTheme`, because an import of `MD3DarkTheme` bundles every Paper component. */
function createTheme(scheme: "light" | "dark", palette: Palette) {
  const { surface } = palette;
  return {
    ...DefaultTheme,
    scheme,
    dark: scheme === "dark",
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: "normal", letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onPrimaryContainer: palette.text,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.divider,
      // The snackbar is dark in both themes, to keep the luminance low at night.
      inverseSurface: DARK_PALETTE.surface,
      inverseOnSurface: DARK_PALETTE.text,
      inversePrimary: DARK_PALETTE.primary,
      backdrop: "rgba(0, 0, 0, 0.6)",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const LIGHT_THEME = createTheme("light", LIGHT_PALETTE);
export const DARK_THEME = createTheme("dark", DARK_PALETTE);
