import { createFrameParser } from "../frames";

export function parseFrames(...chunks: Iterable<number>[]) {
  const frames: { commandId: number; data: number[] }[] = [];
  const parseChunk = createFrameParser(({ commandId, data }) => frames.push({ commandId, data: [...data] }));
  for (const chunk of chunks) parseChunk(Uint8Array.from(chunk));
  return frames;
}
