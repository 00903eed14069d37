export const RADIUS = 8;

export const SPACING = {
  /** Between a label and its value. */
  tight: 4,
  /** Between panels, and between controls in a row. */
  gap: 8,
  /** Between the screen's edge and its panels. */
  screen: 12,
  /** Inside a panel. */
  panel: 14,
  /** Inside dialogs and empty states. */
  wide: 20,
};

export const TOUCH_TARGET_SIZE = 48;
export const LARGE_TOUCH_TARGET_SIZE = 56;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** For controls and cards that float above a map. */
export const FLOATING_SHADOW = "0 2px 8px rgba(0, 0, 0, 0.18)";

/** The window width from which screens use two columns. */
export const TWO_COLUMN_MIN_WIDTH = 720;
/** The smallest phone in landscape. A narrower window, such as half of a split screen, is laid out as in portrait. */
export const LANDSCAPE_MIN_WIDTH = 568;
/** A window below this height, such as a phone in landscape, has no room for stacked layouts or illustrations. */
export const SHORT_WINDOW_MAX_HEIGHT = 500;
export const SINGLE_COLUMN_MAX_WIDTH = 640;
export const SIDE_COLUMN_WIDTH = 400;
