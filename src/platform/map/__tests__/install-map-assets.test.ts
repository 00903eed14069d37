import { OfflineManager } from "@maplibre/maplibre-react-native";
import { Directory, File, Paths } from "expo-file-system";
import { strToU8, zipSync } from "fflate";
import { installMapAssets } from "../install-map-assets";

const GLYPH_PATH = "fonts/Inter/0-255.pbf";
const mockPackage = { hash: "", directoryUri: Paths.cache.uri };

jest.mock("@maplibre/maplibre-react-native", () => ({ OfflineManager: { resetDatabase: jest.fn(async () => {}) } }));
jest.mock("@/assets/map/base.mbtiles", () => "base.mbtiles");
jest.mock("@/assets/map/style-resources.zip", () => "style-resources.zip");
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (fileName: string) => ({
      hash: mockPackage.hash,
      downloadAsync: async () => ({ localUri: mockPackage.directoryUri + fileName }),
    }),
  },
}));

/** Every file of the app package has the content `text`. */
async function writePackage(hash: string, text: string): Promise<void> {
  mockPackage.hash = hash;
  await new File(Paths.cache, "base.mbtiles").write(text);
  await new File(Paths.cache, "style-resources.zip").write(zipSync({ [GLYPH_PATH]: strToU8(text) }));
}

async function installAndReadGlyphs(): Promise<string> {
  const { resourcesUrl } = await installMapAssets();
  return new File(resourcesUrl + GLYPH_PATH).text();
}

beforeEach(async () => {
  const directory = new Directory(Paths.document, "map");
  if (directory.exists) directory.delete();
  await writePackage("a", "first");
});

it("copies the base to the path of its mbtiles URL", async () => {
  const { baseTilesUrl } = await installMapAssets();

  expect(baseTilesUrl).toMatch(/^mbtiles:\/\/\//);
  expect(await new File(baseTilesUrl.replace("mbtiles:", "file:")).text()).toBe("first");
});

it("unpacks the archive under resourcesUrl", async () => {
  expect(await installAndReadGlyphs()).toBe("first");
});

it("does not unpack the same version again", async () => {
  await installMapAssets();
  await writePackage("a", "second");

  expect(await installAndReadGlyphs()).toBe("first");
});

it("replaces the files of another version", async () => {
  await installMapAssets();
  await writePackage("b", "second");

  expect(await installAndReadGlyphs()).toBe("second");
});

it("repeats an installation that failed halfway", async () => {
  jest.spyOn(File.prototype, "write").mockRejectedValueOnce(new Error("No space left on device"));
  await expect(installMapAssets()).rejects.toThrow("No space left on device");

  expect(await installAndReadGlyphs()).toBe("first");
});

it("resets MapLibre's tile cache once for each version", async () => {
  await installMapAssets();
  await installMapAssets();

  expect(OfflineManager.resetDatabase).toHaveBeenCalledTimes(1);
});
