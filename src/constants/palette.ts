export const LIGHT_PALETTE = {
  background: "#EDF1EE",
  surface: "#FFFFFF",
  divider: "#D9E0DC",
  text: "#14201D",
  secondaryText: "#52615D",
  primary: "#0F4C4A",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D5E8E3",
  accent: "#B8480F",
  success: "#1E7A46",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#FBE3E0",
  warning: "#5C3D00",
  warningContainer: "#FFEFC7",
  position: "#1F5FC4",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: "#090C0B",
  surface: "#151A19",
  divider: "#29312F",
  text: "#F1F5F3",
  secondaryText: "#A3B1AC",
  primary: "#FF8F45",
  onPrimary: "#1D0D02",
  primaryContainer: "#38220F",
  accent: "#FF8F45",
  success: "#5FD394",
  error: "#FF8A80",
  onError: "#2B0503",
  errorContainer: "#3B1512",
  warning: "#FFD88A",
  warningContainer: "#3A2C0A",
  position: "#6FB1FF",
};
