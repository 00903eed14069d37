import { readFileSync } from "node:fs";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import finnishTexts from "@/i18n/ios/fi.json";

const readAndroidManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync("android/app/src/main/AndroidManifest.xml");

async function readPermissions() {
  const { manifest } = await readAndroidManifest();
  return [...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])]
    .map((element) => element.$)
    .filter((attributes) => attributes["tools:node"] !== "remove");
}

describe("Android", () => {
  it("requests exactly the permissions that the app uses", async () => {
    const names = (await readPermissions()).map((attributes) =>
      attributes["android:name"].replace("android.permission.", ""),
    );

    expect(new Set(names)).toEqual(
      new Set([
        "ACCESS_BACKGROUND_LOCATION",
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "BLUETOOTH",
        "BLUETOOTH_ADMIN",
        "BLUETOOTH_CONNECT",
        "BLUETOOTH_SCAN",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "INTERNET",
        "POST_NOTIFICATIONS",
        "READ_CONTACTS",
        // The location task's jobs are persisted, which Android allows only with this permission.
        "RECEIVE_BOOT_COMPLETED",
        "VIBRATE",
      ]),
    );
  });

  it("limits no location permission to old Android versions", async () => {
    const locationPermissions = (await readPermissions()).filter((attributes) =>
      attributes["android:name"].endsWith("_LOCATION"),
    );

    expect(locationPermissions.filter((attributes) => "android:maxSdkVersion" in attributes)).toEqual([]);
  });

  it("keeps the location task's consumers, which are created by reflection, in a minified build", () => {
    expect(readFileSync("android/app/proguard-rules.pro", "utf8")).toContain(
      "-keep class * extends expo.modules.location.next.LocationTaskConsumer { *; }",
    );
  });

  it("keeps the names of exception classes, from which Expo derives error codes, in a minified build", () => {
    expect(readFileSync("android/app/proguard-rules.pro", "utf8")).toContain(
      "-keepnames class * extends expo.modules.kotlin.exception.CodedException",
    );
  });

  it("turns cloud backup off", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it.each([{ "android:scheme": "geo" }, { "android:scheme": "content", "android:mimeType": "application/gpx+xml" }])(
    "opens %j",
    async (attributes) => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest());

      expect(activity["intent-filter"]?.flatMap((filter) => filter.data)).toContainEqual({ $: attributes });
    },
  );
});

describe("iOS", () => {
  const infoPlist = plist.parse(readFileSync("ios/Taival/Info.plist", "utf8")) as Record<string, unknown>;

  it("declares exactly the background modes for speech, glasses and recording", () => {
    expect(new Set(infoPlist.UIBackgroundModes as string[])).toEqual(
      new Set(["audio", "bluetooth-central", "location"]),
    );
  });

  it("has exactly the usage descriptions that are translated", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.includes("UsageDescription"));

    expect(new Set(usageKeys)).toEqual(new Set(Object.keys(finnishTexts.ios)));
  });

  it("opens GPX files", () => {
    expect(infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: ["com.topografix.gpx"] }),
    );
  });
});
