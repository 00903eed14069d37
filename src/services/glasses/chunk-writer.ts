import { CHARACTERISTICS } from "@/domain/glasses/activelook/gatt-profile";
import type { GattConnection } from "@/ports/glasses-transport";
import type { Scheduler } from "@/services/scheduler/scheduler";
import { clamp } from "@/utils/clamp";

const ATT_HEADER_SIZE = 3;
const MIN_CHUNK_SIZE = 20;

/** The largest write that the maker's own iOS library sends. */
const MAX_CHUNK_SIZE = 253;

/** The resume notification can be lost, so the maker's Android library also waits only this long. */
const MAX_PAUSE_MS = 1000;

const WRITE_TIMEOUT_MS = 5000;

/** Writes a byte stream to the command characteristic, one acknowledged chunk at a time, under flow control. */
export function createChunkWriter(connection: GattConnection, scheduler: Scheduler) {
  const chunkSize = clamp(connection.mtu - ATT_HEADER_SIZE, MIN_CHUNK_SIZE, MAX_CHUNK_SIZE);
  const pauseTimer = scheduler.createTimer();
  let isPaused = false;
  let continueWriting: (() => void) | undefined;

  function resumeWrites(): void {
    isPaused = false;
    pauseTimer.cancel();
    continueWriting?.();
  }

  function pauseWrites(): void {
    isPaused = true;
    pauseTimer.restart(MAX_PAUSE_MS, resumeWrites);
  }

  /** Calls must not overlap. */
  async function writeBytes(bytes: number[]): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      while (isPaused) await new Promise<void>((resolve) => (continueWriting = resolve));
      const chunk = Uint8Array.from(bytes.slice(offset, offset + chunkSize));
      await scheduler.runWithTimeout(WRITE_TIMEOUT_MS, () => connection.write(CHARACTERISTICS.commands, chunk));
    }
  }

  return { writeBytes, pauseWrites, resumeWrites };
}
