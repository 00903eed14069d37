import type { Font } from "@/domain/glasses/display/display-text";
import {
  DISPLAY_HEIGHT,
  DISPLAY_WIDTH,
  type Point,
  type Rectangle,
  type TextElement,
} from "@/domain/glasses/display/glasses-screen";
import { encodeFrame, encodeInt16, encodeString } from "./frames";

/** Named as in the ActiveLook API documentation. */
export const COMMAND_IDS = {
  displayPower: 0x00,
  clear: 0x01,
  settings: 0x0a,
  luma: 0x10,
  grayscale: 0x30,
  rectf: 0x34,
  txt: 0x37,
  polyline: 0x38,
  holdFlush: 0x39,
  cfgSet: 0xd2,
  error: 0xe2,
};

/** The index of the brightness in the data of a `settings` response. */
export const SETTINGS_LUMA_INDEX = 2;

const HOLD_FLUSH_ACTIONS = { hold: 0x00, flush: 0x01, reset: 0xff };
const FONT_IDS: Record<Font, number> = { small: 1, medium: 2, large: 3 };
const UPRIGHT_ROTATION = 4;

/** The optics reverse both axes, so the device's origin is the wearer's bottom right. */
function encodePoint({ x, y }: Point): number[] {
  return [...encodeInt16(DISPLAY_WIDTH - 1 - x), ...encodeInt16(DISPLAY_HEIGHT - 1 - y)];
}

export function encodeDisplayPowerOn(): number[] {
  return encodeFrame(COMMAND_IDS.displayPower, [1]);
}

export function encodeClear(): number[] {
  return encodeFrame(COMMAND_IDS.clear);
}

export function encodeSettingsQuery(): number[] {
  return encodeFrame(COMMAND_IDS.settings);
}

export function encodeBrightness(brightness: number): number[] {
  return encodeFrame(COMMAND_IDS.luma, [brightness]);
}

/** Selects the factory fonts, whose heights the layouts assume. Another app may have selected its own. */
export function encodeFactoryConfiguration(): number[] {
  return encodeFrame(COMMAND_IDS.cfgSet, encodeString("ALooK"));
}

export function encodeHoldFlush(action: keyof typeof HOLD_FLUSH_ACTIONS): number[] {
  return encodeFrame(COMMAND_IDS.holdFlush, [HOLD_FLUSH_ACTIONS[action]]);
}

/** Applies to later rectangles and polylines. Text carries its own level. */
export function encodeGreyLevel(greyLevel: number): number[] {
  return encodeFrame(COMMAND_IDS.grayscale, [greyLevel]);
}

export function encodeFilledRectangle({ left, top, right, bottom }: Rectangle): number[] {
  return encodeFrame(COMMAND_IDS.rectf, [...encodePoint({ x: right, y: bottom }), ...encodePoint({ x: left, y: top })]);
}

export function encodeText({ x, y, font, greyLevel, text }: TextElement): number[] {
  const style = [UPRIGHT_ROTATION, FONT_IDS[font], greyLevel];
  return encodeFrame(COMMAND_IDS.txt, [...encodePoint({ x, y }), ...style, ...encodeString(text)]);
}

export function encodePolyline(points: Point[], thickness: number): number[] {
  const reservedBytes = [0, 0];
  return encodeFrame(COMMAND_IDS.polyline, [thickness, ...reservedBytes, ...points.flatMap(encodePoint)]);
}
