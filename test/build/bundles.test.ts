import { packages } from "@/assets/licences/licences.json";
import { listBundledSources, listPackages, PLATFORMS } from "../../scripts/licences/bundle-contents";

describe.each(PLATFORMS)("the %s release bundle", (platform) => {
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

  it("contains no package that is missing from the output of `npm run assets:licences`", () => {
    const listedNames = packages.map(({ name }) => name);
    const bundledNames = listPackages(sources).map(({ name }) => name);

    expect(bundledNames).toContain("react-native");
    expect(bundledNames.filter((name) => !listedNames.includes(name))).toEqual([]);
  });
});
