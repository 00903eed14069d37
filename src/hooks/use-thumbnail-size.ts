import { useWindowLayout } from "./use-window-layout";

const LARGE_THUMBNAIL_MIN_WIDTH = 360;

/** The side of a list row's thumbnail. It is smaller where the row's text needs the width. */
export function useThumbnailSize(): number {
  const { width, hasLargeText } = useWindowLayout();
  return width < LARGE_THUMBNAIL_MIN_WIDTH || hasLargeText ? 56 : 72;
}
