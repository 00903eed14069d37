import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";

/** A card spans the widest phone, but not a tablet. */
export const MAP_CARD_MAX_WIDTH = 424;

/** How far the controls reach into the map from the top and right edges of the safe area. */
export const MAP_CONTROLS_INSET = TOUCH_TARGET_SIZE + SPACING.gap;

/** The bottom camera padding that keeps fitted bounds above the scale bar and the credit. */
export const MAP_CAPTIONS_INSET = 32;

/** The top camera padding that keeps a pin in view at the edge of fitted bounds. A pin stands above its point. */
export const MAP_PIN_INSET = 24;
