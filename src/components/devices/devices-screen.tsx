import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { bluetoothProblemAtom, pairedGlassesAtom } from "@/atoms/glasses-atoms";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { WatchPanel } from "@/components/watch/watch-panel";
import type { BluetoothProblem } from "@/domain/glasses/glasses";
import { BluetoothSettingsButton, ScanButton } from "./main-action-buttons";
import { PairedGlassesPanel } from "./paired-glasses-panel";
import { PairingPanel } from "./pairing-panel";

function renderMainAction(bluetoothProblem: BluetoothProblem | null, isPaired: boolean) {
  if (bluetoothProblem === "unsupported") return null;
  if (bluetoothProblem) return <BluetoothSettingsButton problem={bluetoothProblem} />;
  return isPaired ? null : <ScanButton />;
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const pairedGlasses = useAtomValue(pairedGlassesAtom);
  const bluetoothProblem = useAtomValue(bluetoothProblemAtom);
  return (
    <Screen
      header={<TabHeader title={t("common.tabs.Devices")} />}
      footer={renderMainAction(bluetoothProblem, pairedGlasses !== null)}
      testID="devices-screen"
    >
      {pairedGlasses ? <PairedGlassesPanel pairedGlasses={pairedGlasses} /> : <PairingPanel />}
      <WatchPanel />
    </Screen>
  );
}
