import which from "which";

/** `CHROMIUM_PATH`, or else the `chromium` on PATH. Playwright's own browser download is not used. */
export function findChromiumPath(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? "chromium");
}
