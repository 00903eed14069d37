import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { glassesScanAtom } from "@/atoms/glasses-atoms";
import { Button } from "@/components/common/button";
import { useLocationBlocker } from "@/hooks/use-location-blocker";
import { useRuntime } from "@/hooks/use-runtime";

export function ScanButton() {
  const { t } = useTranslation();
  const { glasses } = useRuntime();
  const { state } = useAtomValue(glassesScanAtom);
  const { blocker, resolveBlocker } = useLocationBlocker();
  if (state === "locationNeeded" && blocker) {
    return (
      <Button label={t("glasses.scan.locationNeeded.action")} icon="crosshairs-gps" isLarge onPress={resolveBlocker} />
    );
  }

  const isScanning = state === "scanning";
  const startLabel = t(state === "idle" ? "glasses.scan.start" : "glasses.scan.repeat");
  return (
    <Button
      label={isScanning ? t("glasses.status.scanning") : startLabel}
      icon="bluetooth-audio"
      isLarge
      isLoading={isScanning}
      onPress={() => void glasses.scanForGlasses()}
      testID="glasses-scan"
    />
  );
}

export function BluetoothSettingsButton({ problem }: { problem: "off" | "denied" }) {
  const { t } = useTranslation();
  const { glasses, device } = useRuntime();
  const openSettings = problem === "off" ? glasses.openBluetoothSettings : device.openAppSettings;
  return (
    <Button
      label={t("common.openSettings")}
      icon="bluetooth-settings"
      isLarge
      onPress={() => void openSettings()}
      testID="glasses-open-settings"
    />
  );
}
