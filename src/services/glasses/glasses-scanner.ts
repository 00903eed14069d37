import { glassesScanAtom } from "@/atoms/glasses-atoms";
import { isActiveLookAdvertisement } from "@/domain/glasses/activelook/gatt-profile";
import type { FoundGlasses, GlassesScan } from "@/domain/glasses/glasses";
import { i18n } from "@/i18n";
import type { Advertisement, GlassesTransport } from "@/ports/glasses-transport";
import type { ServiceContext } from "@/services/service-context";

/** Long enough that repeated scans stay under Android's limit of five in 30 s. */
const SCAN_DURATION_MS = 10_000;

export function createGlassesScanner({ store, scheduler }: ServiceContext, transport: GlassesTransport) {
  let cancelScan: (() => void) | null = null;
  const resultsByDeviceId = new Map<string, FoundGlasses>();

  function handleAdvertisement({ deviceId, name: paddedName, manufacturerData }: Advertisement): void {
    if (!isActiveLookAdvertisement(manufacturerData)) return;
    const knownName = resultsByDeviceId.get(deviceId)?.name;
    // Not every packet of a device carries its name.
    const name = paddedName?.replace(/\s+/g, " ").trim() || knownName || i18n.t("glasses.unnamed");
    if (name === knownName) return;

    resultsByDeviceId.set(deviceId, { deviceId, name });
    store.set(glassesScanAtom, { state: "scanning", results: [...resultsByDeviceId.values()] });
  }

  /** The results stay listed. */
  function stopScan(state: Exclude<GlassesScan["state"], "scanning">): void {
    cancelScan?.();
    cancelScan = null;
    store.set(glassesScanAtom, (scan) => ({ ...scan, state }));
  }

  function resetScan(): void {
    stopScan("idle");
    store.set(glassesScanAtom, { state: "idle", results: [] });
  }

  function startScan(): void {
    if (cancelScan) return;
    resultsByDeviceId.clear();
    store.set(glassesScanAtom, { state: "scanning", results: [] });
    const stopRadioScan = transport.startScan(handleAdvertisement, stopScan);
    const cancelTimeout = scheduler.scheduleTask(SCAN_DURATION_MS, () => stopScan("finished"));
    cancelScan = () => {
      stopRadioScan();
      cancelTimeout();
    };
  }

  return { startScan, stopScan, resetScan };
}
