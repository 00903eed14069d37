import { readdirSync, readFileSync } from "node:fs";
import { expo } from "../../package.json";

/** The Expo packages whose native sources for `platform` are changed by a file in patches/. */
function listPatchedModules(platform: string): string[] {
  const changedFilePattern = new RegExp(`^\\+\\+\\+ b/node_modules/(expo-[^/]+)/${platform}/`, "m");
  return readdirSync("patches").flatMap(
    (fileName) => changedFilePattern.exec(readFileSync(`patches/${fileName}`, "utf8"))?.[1] ?? [],
  );
}

it.each(["ios", "android"] as const)("builds each patched Expo module from source on %s", (platform) => {
  expect(expo.autolinking[platform].buildFromSource).toEqual(listPatchedModules(platform));
});
