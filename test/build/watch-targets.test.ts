import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { IOSConfig } from "expo/config-plugins";
import { expo as appConfig } from "../../app.json";

const LIBRARY_NAME = "react-native-watch-connectivity";

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(execSync(`npx expo-modules-autolinking ${command} --platform ${platform} --json`).toString());
}

function readLinkedLibraries(platform: "ios" | "android") {
  type Libraries = Record<string, { platforms: { ios: { podspecPath: string } } }>;
  return (runAutolinking("react-native-config", platform) as { dependencies: Libraries }).dependencies;
}

describe("Apple Watch", () => {
  const projectText = readFileSync("ios/Taival.xcodeproj/project.pbxproj", "utf8");

  it.each(["Debug", "Release"])("has a %s target that is the phone app's companion", (buildConfiguration) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      IOSConfig.XcodeUtils.getPbxproj("."),
      {
        targetName: "TaivalWatch",
        buildConfiguration,
      },
    ) as { buildSettings: unknown };

    expect(buildSettings).toMatchObject({
      SDKROOT: "watchos",
      PRODUCT_BUNDLE_IDENTIFIER: `${appConfig.ios.bundleIdentifier}.watchkitapp`,
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: appConfig.ios.bundleIdentifier,
      INFOPLIST_KEY_CFBundleDisplayName: appConfig.name,
      MARKETING_VERSION: appConfig.version,
    });
  });

  it("is embedded in the phone app", () => {
    expect(projectText).toContain("TaivalWatch.app in Embed Watch Content");
  });

  it("has Finnish among the project's languages", () => {
    expect(projectText).toMatch(/knownRegions = \([^)]*\bfi,/);
  });

  it("has an icon", () => {
    expect(readdirSync("targets/watch/Assets.xcassets/AppIcon.appiconset")).toContain("App-Icon-1024x1024@1x.png");
  });

  it("links the library under a pod name that differs from Apple's framework", () => {
    const podspecPath = readLinkedLibraries("ios")[LIBRARY_NAME]?.platforms.ios.podspecPath ?? "";

    expect(podspecPath).toMatch(/\/RNWatchConnectivity\.podspec$/);
    expect(readFileSync(podspecPath, "utf8")).toMatch(/s\.name += "RNWatchConnectivity"/);
  });
});

describe("Wear OS", () => {
  it("is the :wear module of the Gradle project", () => {
    expect(readFileSync("android/settings.gradle", "utf8")).toContain(
      "include ':wear'\nproject(':wear').projectDir = new File(rootDir, '../wear')",
    );
  });

  it.each([`taival.applicationId=${appConfig.android.package}`, `taival.versionName=${appConfig.version}`])(
    "gets %s from the phone app",
    (property) => {
      expect(readFileSync("android/gradle.properties", "utf8").split("\n")).toContain(property);
    },
  );

  it("has a versionCode of its own", () => {
    expect(readFileSync("android/gradle.properties", "utf8")).toMatch(/^taival\.wearVersionCode=1\d{6}$/m);
  });

  it("links the local module", () => {
    const { modules } = runAutolinking("resolve", "android") as { modules: { packageName: string }[] };

    expect(modules.map((linkedModule) => linkedModule.packageName)).toContain("taival-wear-link");
  });

  it("does not link the iOS library, whose Android half does not compile", () => {
    expect(Object.keys(readLinkedLibraries("android"))).not.toContain(LIBRARY_NAME);
  });
});
