import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { bluetoothProblemAtom, pairedGlassesAtom } from "@/atoms/glasses-atoms";
import { Panel } from "@/components/common/panel";
import { Screen } from "@/components/common/screen";
import { TabHeader } from "@/components/common/screen-header";
import { Text } from "@/components/common/text";
import { WatchPanel } from "@/components/watch/watch-panel";
import { SPACING } from "@/constants/layout";
import type { BluetoothProblem } from "@/domain/glasses/glasses";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { BluetoothSettingsButton, ScanButton } from "./main-action-buttons";
import { PairedGlassesPanel } from "./paired-glasses-panel";
import { PairingPanel } from "./pairing-panel";

function SupportedGlassesPanel() {
  const { t } = useTranslation();
  return (
    <Panel style={styles.supportedGlasses}>
      <Text role="heading" variant="label" color="secondaryText">
        {t("glasses.supported.title")}
      </Text>
      <Text>{t("glasses.supported.message")}</Text>
    </Panel>
  );
}

function renderMainAction(bluetoothProblem: BluetoothProblem | null, isPaired: boolean) {
  if (bluetoothProblem === "unsupported") return null;
  if (bluetoothProblem) return <BluetoothSettingsButton problem={bluetoothProblem} />;
  return isPaired ? null : <ScanButton />;
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const { isLandscape, isShort } = useWindowLayout();
  const pairedGlasses = useAtomValue(pairedGlassesAtom);
  const mainAction = renderMainAction(useAtomValue(bluetoothProblemAtom), pairedGlasses !== null);
  return (
    <Screen
      header={<TabHeader title={t("common.tabs.Devices")} />}
      footer={!isLandscape && mainAction}
      isFullWidth
      testID="devices-screen"
    >
      <View style={[styles.stack, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.mainColumn}>
          {pairedGlasses ? <PairedGlassesPanel pairedGlasses={pairedGlasses} /> : <PairingPanel />}
        </View>
        <View style={[styles.stack, isLandscape && styles.sideColumn]}>
          {isLandscape && mainAction}
          {(!pairedGlasses || (isLandscape && !isShort)) && <SupportedGlassesPanel />}
          <WatchPanel />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  columns: { flexDirection: "row" },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
  supportedGlasses: { gap: SPACING.tight },
});
