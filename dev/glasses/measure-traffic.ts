import { glassesScreenAtom } from "@/atoms/glasses-atoms";
import { encodeFactoryConfiguration } from "@/domain/glasses/activelook/commands";
import { encodeScreenChanges, encodeWholeScreen } from "@/domain/glasses/activelook/screen-encoder";
import type { GlassesScreen } from "@/domain/glasses/display/glasses-screen";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import { startGuidance } from "@dev/navigation/start-guidance";
import { launchApp } from "@dev/simulation/simulated-app";
import { createReceiverNoise, type Reception } from "@dev/trip/receiver-noise";
import { createEmulatorFirmware } from "./emulator-firmware";

const SECONDS_PER_HOUR = 3600;

/** The screen of each second of an hour's walk with noisy fixes, from the real runtime. */
export async function recordHourOfScreens(
  reception: Reception,
  display: "data" | "directions",
): Promise<GlassesScreen[]> {
  const app = await launchApp({ settings: { loggingEnabled: false } });
  const destination = unprojectFromPlane(app.walker.position, { x: 2400, y: 2800 });
  app.receiver.transformFix = createReceiverNoise(reception, 1);
  app.walker.path = [destination];
  await app.runtime.trip.runCommand("start");
  if (display === "directions") await startGuidance(app, { ...destination, label: "Kumpula", source: "map" });

  const screens: GlassesScreen[] = [];
  while (screens.length < SECONDS_PER_HOUR) {
    await app.advanceTime(1000);
    screens.push(app.runtime.store.get(glassesScreenAtom));
  }
  return screens;
}

function createConfiguredFirmware() {
  const firmware = createEmulatorFirmware();
  firmware.receiveBytes(Uint8Array.from(encodeFactoryConfiguration()));
  return firmware;
}

/** Sends `screens` to two emulators, as changes and as whole screens, and compares their pictures after each. */
export function measureTraffic(screens: GlassesScreen[]) {
  const changesFirmware = createConfiguredFirmware();
  const wholeScreenFirmware = createConfiguredFirmware();
  const result = { changesByteCount: 0, wholeScreenByteCount: 0, differingPictureCount: 0 };

  screens.forEach((screen, index) => {
    const previousScreen = screens[index - 1];
    const wholeScreenBytes = encodeWholeScreen(screen);
    const changesBytes = previousScreen ? encodeScreenChanges(previousScreen, screen) : wholeScreenBytes;
    changesFirmware.receiveBytes(Uint8Array.from(changesBytes));
    wholeScreenFirmware.receiveBytes(Uint8Array.from(wholeScreenBytes));
    result.changesByteCount += changesBytes.length;
    result.wholeScreenByteCount += wholeScreenBytes.length;
    if (Buffer.compare(changesFirmware.picture.pixels, wholeScreenFirmware.picture.pixels) !== 0) {
      result.differingPictureCount += 1;
    }
  });
  return result;
}
