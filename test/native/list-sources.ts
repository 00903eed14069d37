import { readdirSync } from "node:fs";
import path from "node:path";

const NATIVE_DIRECTORIES = ["modules", "targets", "wear", "test/native"];

export function listNativeSources(extension: string): string[] {
  return NATIVE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" }).map((entry) => path.join(directory, entry)),
  ).filter((filePath) => filePath.endsWith(extension) && !filePath.includes("/build/"));
}
