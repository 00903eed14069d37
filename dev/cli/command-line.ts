import { existsSync } from "node:fs";
import path from "node:path";
import { z } from "zod/v3";

/** npm runs scripts in the project's root, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argumentPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argumentPath);
}

export function resolveExistingPath(optionName: string, argumentPath: string): string {
  const filePath = resolveArgumentPath(argumentPath);
  if (!existsSync(filePath)) throw new Error(`${optionName} must be an existing file, received ${filePath}`);
  return filePath;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `${issue.path.join(".") || "input"}: ${issue.message}`).join("\n");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reports a failure without a stack trace, followed by `usage`. */
export function runCommand(command: () => Promise<void>, usage?: string): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    if (usage) console.error(usage);
    process.exitCode = 1;
  });
}
