import sanitizeFileName from "sanitize-filename";

/** Safe on Android, iOS and Windows. A 60-character name is at most 240 bytes, which leaves room for a suffix. */
export function getFileStem(traceName: string): string {
  // A leading dot would hide the file.
  return sanitizeFileName(traceName, { replacement: "_" }).replace(/^[.\s]+/, "") || "trace";
}

/** Returns a function that numbers repeated stems, ignoring case as most file systems do. */
export function createUniqueNamer(): (stem: string) => string {
  const usedNames = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (stem) => {
    let name = stem;
    while (usedNames.has(name.toLowerCase())) {
      const number = (lastNumbers.get(stem) ?? 1) + 1;
      lastNumbers.set(stem, number);
      name = `${stem} (${number})`;
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}

/** Named for the date in the device's time zone. */
export function getBackupFileName(timeMs: number): string {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * 60_000;
  return `Taival-${new Date(localTimeMs).toISOString().slice(0, 10)}.zip`;
}

/** Zips made on Windows may separate directories with backslashes. */
export function getBaseName(path: string): string {
  return path.replace(/^.*[/\\]/, "");
}

/** macOS adds a "._" metadata file for each file that it zips. */
export function isGpxPath(path: string): boolean {
  return /\.gpx$/i.test(path) && !getBaseName(path).startsWith("._");
}

/** Empty for a `content:` URL, which ends in an opaque id, and for a URL with invalid escapes. */
export function getUrlFileName(url: string): string {
  try {
    return url.startsWith("file:") ? decodeURIComponent(getBaseName(url)) : "";
  } catch {
    return "";
  }
}
