import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { bluetoothProblemAtom, glassesScanAtom, pairingFailureAtom } from "@/atoms/glasses-atoms";
import { Banner } from "@/components/common/banner";
import type { IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import type { GlassesScan } from "@/domain/glasses/glasses";
import { BluetoothMessage } from "./bluetooth-message";
import { DisplayMessage } from "./display-message";
import { DisplayPreview } from "./display-preview";
import { DeviceHeader } from "./device-header";
import { ScanResults } from "./scan-results";

const EMPTY_SCAN_ICONS = {
  finished: "magnify-close",
  locationNeeded: "map-marker-off-outline",
  failed: "alert-circle-outline",
} satisfies Record<string, IconName>;

function ScanContent({ state, results }: GlassesScan) {
  const { t } = useTranslation();
  if (results.length > 0) return <ScanResults results={results} />;
  if (state === "scanning")
    return <DisplayMessage title={t("glasses.scan.searching")} message={t("glasses.scan.hint")} />;
  if (state === "idle") {
    return (
      <>
        <DisplayPreview />
        <Text color="secondaryText">{t("glasses.introduction")}</Text>
      </>
    );
  }
  return (
    <DisplayMessage
      icon={EMPTY_SCAN_ICONS[state]}
      title={t(`glasses.scan.${state}.title`)}
      message={t(`glasses.scan.${state}.message`)}
    />
  );
}

export function PairingPanel() {
  const { t } = useTranslation();
  const scan = useAtomValue(glassesScanAtom);
  const bluetoothProblem = useAtomValue(bluetoothProblemAtom);
  const pairingFailure = useAtomValue(pairingFailureAtom);
  return (
    <Panel>
      <DeviceHeader icon="sunglasses" name={t("glasses.title")} status={t("glasses.status.notPaired")} />
      {pairingFailure && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t(`glasses.pairingFailure.${pairingFailure.failure}`, { name: pairingFailure.deviceName })}
        />
      )}
      {bluetoothProblem ? <BluetoothMessage problem={bluetoothProblem} /> : <ScanContent {...scan} />}
    </Panel>
  );
}
