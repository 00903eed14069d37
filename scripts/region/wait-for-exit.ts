import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

/** Rejects with the program's error output unless it exits with status 0. */
export async function waitForExit(child: ChildProcess): Promise<void> {
  const [errorOutput] = await Promise.all([child.stderr ? text(child.stderr) : "", once(child, "close")]);
  if (child.exitCode !== 0) {
    throw new Error(`${child.spawnfile} exited with ${child.signalCode ?? child.exitCode}: ${errorOutput.trim()}`);
  }
}
