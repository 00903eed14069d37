import { spawn } from "node:child_process";
import { text } from "node:stream/consumers";
import { waitForExit } from "./wait-for-exit";

/** Resolves to the standard output. */
export async function runOsmium(...args: string[]): Promise<string> {
  const osmium = spawn("osmium", args);
  const [output] = await Promise.all([text(osmium.stdout), waitForExit(osmium)]);
  return output;
}
