/** The glasses' monochrome display, which looks the same in both themes. */
export const GLASSES_COLORS = { background: "#000000", foreground: "#FFD23F" };
