/** Android selects a custom font's weight by family name, so styles set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** Text follows the system's text size up to this factor. */
export const MAX_TEXT_SCALE = 2;

/** The limit in a bar, which has room for two lines at most. */
export const MAX_BAR_TEXT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
} as const;
