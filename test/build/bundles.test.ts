import { readdirSync, readFileSync } from "node:fs";

/** The modules of a release bundle, as paths from the project's root. */
function listBundledSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => (JSON.parse(readFileSync(`${directory}/${fileName}`, "utf8")) as { sources: string[] }).sources,
    );
}

describe.each(["ios", "android"])("the %s release bundle", (platform) => {
  const sources = listBundledSources(platform);

  it("contains the platform adapters", () => {
    expect(sources).toContain("/src/platform/platform-adapters.ts");
  });

  it("contains nothing from dev/ or from tests", () => {
    expect(sources.filter((source) => /^\/(dev|test|e2e)\/|^\/src\/.*__tests__/.test(source))).toEqual([]);
  });

  it("leaves out Paper's index, which imports every component", () => {
    expect(sources.filter((source) => /react-native-paper\/(src|lib\/\w+)\/index\./.test(source))).toEqual([]);
  });

  it("leaves out Zod 4, whose entry points import every locale", () => {
    expect(sources.filter((source) => source.includes("/zod/v4/"))).toEqual([]);
  });

  it("contains only the used icons", () => {
    expect(sources.filter((source) => /vector-icons\/.*(Fonts|glyphmaps)\//.test(source))).toEqual([]);
  });

  it("contains none of the preview's libraries", () => {
    expect(
      sources.filter((source) => /node_modules\/(sql\.js|maplibre-gl|react-native-web|react-dom)\//.test(source)),
    ).toEqual([]);
  });
});
