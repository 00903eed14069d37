import { createFrameParser, encodeFrame, type Frame } from "@/domain/glasses/activelook/frames";
import { getPointBounds, type Point } from "@/domain/glasses/display/glasses-screen";
import { createEventEmitter } from "@/utils/event-emitter";
import { createEmulatorPicture } from "./emulator-picture";

// The numbers here come from the ActiveLook documentation and not from the encoder, so that its mistakes show.
const DEFAULT_FONT_HEIGHTS = [24, 24, 35, 49];
const ALOOK_FONT_HEIGHTS = [24, 24, 38, 64];
const UPRIGHT_ROTATION = 4;
const ERROR_COMMAND_ID = 0xe2;
const DECODING_ERROR = 4;

/** Converts device coordinates to the wearer's view, as the optics do. */
function readPoint(data: DataView, offset: number): Point {
  return { x: 303 - data.getInt16(offset), y: 255 - data.getInt16(offset + 2) };
}

function readString(data: DataView, offset: number): string {
  let text = "";
  for (let index = offset; data.getUint8(index) !== 0; index += 1) text += String.fromCharCode(data.getUint8(index));
  return text;
}

interface FirmwareOutput {
  sendResponse?: (bytes: number[]) => void;
  reportMalformedFrame?: () => void;
}

/** Executes the ActiveLook commands that the app uses, and answers any other with an error frame. */
export function createEmulatorFirmware({ sendResponse, reportMalformedFrame }: FirmwareOutput = {}) {
  const picture = createEmulatorPicture();
  const pictureChanges = createEventEmitter();
  const state = { isDisplayOn: false, luma: 11, greyLevel: 15, fontHeights: DEFAULT_FONT_HEIGHTS, errorCount: 0 };
  let holdDepth = 0;
  let heldOperations: (() => void)[] = [];

  function flushUnlessHeld(): void {
    if (holdDepth > 0 || heldOperations.length === 0) return;
    for (const runOperation of heldOperations) runOperation();
    heldOperations = [];
    pictureChanges.emit();
  }

  function queueText(data: DataView): void {
    const [topLeft, rotation, fontId] = [readPoint(data, 0), data.getUint8(4), data.getUint8(5)];
    const [greyLevel, text, height] = [data.getUint8(6), readString(data, 7), state.fontHeights[fontId]];
    if (rotation !== UPRIGHT_ROTATION || !height)
      throw new RangeError(`rotation ${rotation} or fontId ${fontId} is not emulated`);
    heldOperations.push(() => picture.drawText(topLeft, text, height, greyLevel));
  }

  function queueRectangle(corners: Point[], greyLevel: number): void {
    heldOperations.push(() => picture.fillRectangle(getPointBounds(corners), greyLevel));
  }

  function queuePolyline(data: DataView, greyLevel: number): void {
    const points = Array.from({ length: (data.byteLength - 3) / 4 }, (_, index) => readPoint(data, 3 + index * 4));
    heldOperations.push(() => picture.drawPolyline(points, data.getUint8(0), greyLevel));
  }

  function changeHoldDepth(action: number): void {
    if (action === 0x00) holdDepth += 1;
    if (action === 0x01) holdDepth = Math.max(0, holdDepth - 1);
    if (action === 0xff) holdDepth = 0;
  }

  function executeCommand(commandId: number, data: DataView): void {
    switch (commandId) {
      case 0x00: // displayPower
        state.isDisplayOn = data.getUint8(0) === 1;
        return;
      case 0x01: // clear
        return queueRectangle(
          [
            { x: 0, y: 0 },
            { x: 303, y: 255 },
          ],
          0,
        );
      case 0x0a: // settings
        return sendResponse?.(encodeFrame(commandId, [0, 0, state.luma, 1, 1]));
      case 0x10: // luma
        state.luma = data.getUint8(0);
        return pictureChanges.emit();
      case 0x30: // grayscale
        state.greyLevel = data.getUint8(0);
        return;
      case 0x34: // rectf
        return queueRectangle([readPoint(data, 0), readPoint(data, 4)], state.greyLevel);
      case 0x37: // txt
        return queueText(data);
      case 0x38: // polyline
        return queuePolyline(data, state.greyLevel);
      case 0x39: // holdFlush
        return changeHoldDepth(data.getUint8(0));
      case 0xd2: // cfgSet
        state.fontHeights = readString(data, 0) === "ALooK" ? ALOOK_FONT_HEIGHTS : DEFAULT_FONT_HEIGHTS;
        return;
      default:
        throw new RangeError(`commandId ${commandId} is not emulated`);
    }
  }

  function executeFrame({ commandId, data }: Frame): void {
    try {
      executeCommand(commandId, new DataView(data.buffer, data.byteOffset, data.length));
    } catch {
      state.errorCount += 1;
      sendResponse?.(encodeFrame(ERROR_COMMAND_ID, [commandId, DECODING_ERROR, 0]));
    }
    flushUnlessHeld();
  }

  function handleMalformedByte(): void {
    state.errorCount += 1;
    reportMalformedFrame?.();
  }

  let parseBytes = createFrameParser(executeFrame, handleMalformedByte);

  return {
    picture,
    state,
    subscribeToPictureChanges: pictureChanges.subscribe,
    receiveBytes: (bytes: Uint8Array): void => parseBytes(bytes),
    /** Follows a disconnection or an overflow. The display keeps its content. */
    resetGraphicsEngine: (): void => {
      parseBytes = createFrameParser(executeFrame, handleMalformedByte);
      holdDepth = 0;
      flushUnlessHeld();
    },
  };
}
