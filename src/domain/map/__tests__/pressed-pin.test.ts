import { offsetCoordinates } from "@/domain/geo/coordinates";
import { findPressedPin } from "../pressed-pin";

const PRESSED_POINT = { lat: 60, lon: 25 };
const NEAR_PIN = offsetCoordinates(PRESSED_POINT, 100, 0);
const FAR_PIN = offsetCoordinates(PRESSED_POINT, 200, 90);

it("finds the nearest of the pins within a touch target", () => {
  expect(findPressedPin([FAR_PIN, NEAR_PIN], PRESSED_POINT, 12)).toBe(NEAR_PIN);
});

it("finds none when the zoom puts every pin beyond a touch target", () => {
  expect(findPressedPin([FAR_PIN, NEAR_PIN], PRESSED_POINT, 15)).toBeNull();
});
