const START_BYTE = 0xff;
const END_BYTE = 0xaa;
const LONG_LENGTH_FLAG = 0x10;
const QUERY_ID_SIZE_MASK = 0x0f;
const MAX_DATA_SIZE = 512;
const MAX_FRAME_SIZE = 533;

/** Start byte, command id, format, one length byte and end byte. */
const MIN_FRAME_SIZE = 5;

export interface Frame {
  commandId: number;
  data: Uint8Array;
}

/** Big-endian two's complement. */
export function encodeInt16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

export function encodeString(text: string): number[] {
  if (/[^ -~]/.test(text)) throw new RangeError(`text must be printable ASCII, received "${text}"`);
  return [...[...text].map((character) => character.charCodeAt(0)), 0];
}

export function encodeFrame(commandId: number, data: number[] = []): number[] {
  if (data.length > MAX_DATA_SIZE) {
    throw new RangeError(`data must have at most ${MAX_DATA_SIZE} bytes, received ${data.length}`);
  }
  const frameSize = MIN_FRAME_SIZE + data.length;
  const formatAndLength = frameSize <= 0xff ? [0, frameSize] : [LONG_LENGTH_FLAG, ...encodeInt16(frameSize + 1)];
  return [START_BYTE, commandId, ...formatAndLength, ...data, END_BYTE];
}

/** Frames are delimited by their length field, because data is not escaped and can contain the start and end bytes. */
function readFrame(bytes: Uint8Array): (Frame & { size: number }) | "incomplete" | "malformed" {
  if (bytes.length < MIN_FRAME_SIZE) return "incomplete";
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const format = view.getUint8(2);
  const hasLongLength = (format & LONG_LENGTH_FLAG) !== 0;
  const size = hasLongLength ? view.getUint16(3) : view.getUint8(3);
  const dataIndex = (hasLongLength ? 5 : 4) + (format & QUERY_ID_SIZE_MASK);

  if (bytes[0] !== START_BYTE || size <= dataIndex || size > MAX_FRAME_SIZE) return "malformed";
  if (bytes.length < size) return "incomplete";
  if (bytes[size - 1] !== END_BYTE) return "malformed";
  return { commandId: view.getUint8(1), data: bytes.slice(dataIndex, size - 1), size };
}

/**
 * Returns a function that consumes a byte stream, in which a frame can span chunks and a chunk can hold several frames.
 * After malformed bytes, it resumes at the next valid frame.
 */
export function createFrameParser(onFrame: (frame: Frame) => void, onMalformedByte?: () => void) {
  let buffer = new Uint8Array();
  return (chunk: Uint8Array): void => {
    buffer = Uint8Array.of(...buffer, ...chunk);
    for (let result = readFrame(buffer); result !== "incomplete"; result = readFrame(buffer)) {
      buffer = buffer.subarray(result === "malformed" ? 1 : result.size);
      if (result === "malformed") onMalformedByte?.();
      else onFrame({ commandId: result.commandId, data: result.data });
    }
  };
}
