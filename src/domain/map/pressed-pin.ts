import { least } from "d3-array";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { type Coordinates, getDistanceM } from "@/domain/geo/coordinates";
import { getMetresPerPixel } from "./camera";

/** The nearest of `pins`, if it is within one touch target of `pressedPoint` on the screen. */
export function findPressedPin<Pin extends Coordinates>(
  pins: Pin[],
  pressedPoint: Coordinates,
  zoom: number,
): Pin | null {
  const maxDistanceM = TOUCH_TARGET_SIZE * getMetresPerPixel(pressedPoint.lat, zoom);
  const nearestPin = least(pins, (pin) => getDistanceM(pressedPoint, pin));
  return nearestPin && getDistanceM(pressedPoint, nearestPin) <= maxDistanceM ? nearestPin : null;
}
