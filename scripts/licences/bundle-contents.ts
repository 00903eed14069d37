import { readdirSync, readFileSync } from "node:fs";

// Reads the source maps of the release bundles, which `npm run test:build` exports to dist/.

export const PLATFORMS = ["ios", "android"];

/** The innermost package of a module's path, so that a nested dependency is not attributed to its parent. */
const PACKAGE_PATTERN = /^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

export interface InstalledPackage {
  name: string;
  /** Relative to the project's root. */
  directory: string;
}

/** The modules of a release bundle, as paths from the project's root. */
export function listBundledSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => (JSON.parse(readFileSync(`${directory}/${fileName}`, "utf8")) as { sources: string[] }).sources,
    );
}

/** The packages that `sources` belong to. A package with several installed copies has an entry for each. */
export function listPackages(sources: string[]): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();
  for (const source of sources) {
    const [, directory, name] = PACKAGE_PATTERN.exec(source) ?? [];
    if (directory && name) packagesByDirectory.set(directory, { name, directory });
  }
  return [...packagesByDirectory.values()];
}
