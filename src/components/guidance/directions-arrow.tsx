import type { ColorName } from "@/constants/palette";
import type { Directions } from "@/domain/navigation/directions";

// SKELETON
export function DirectionsArrow(_props: { directions: Directions; size: number; color: ColorName }) {
  return null;
}
