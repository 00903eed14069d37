import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { bluetoothProblemAtom, glassesBrightnessAtom, glassesConnectionAtom } from "@/atoms/glasses-atoms";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { BackgroundLocationBanner } from "@/components/navigate/background-location-banner";
import type { GlassesConnection, PairedGlasses } from "@/domain/glasses/glasses";
import { useCountdown } from "@/hooks/use-countdown";
import { useRuntime } from "@/hooks/use-runtime";
import { BluetoothMessage } from "./bluetooth-message";
import { BrightnessControl, LayoutControl } from "./display-controls";
import { DisplayMessage } from "./display-message";
import { DisplayPreview } from "./display-preview";
import { PairedGlassesHeader } from "./paired-glasses-header";

function ReconnectingMessage({
  retryAtMs,
  isProbablyPoweredOff,
}: Extract<GlassesConnection, { state: "reconnecting" }>) {
  const { t } = useTranslation();
  const { glasses } = useRuntime();
  const seconds = useCountdown(retryAtMs);
  return (
    <DisplayMessage
      icon={isProbablyPoweredOff ? "power" : "bluetooth-connect"}
      title={t("glasses.reconnecting.title", { seconds })}
      message={t(isProbablyPoweredOff ? "glasses.reconnecting.poweredOff" : "glasses.reconnecting.outOfRange")}
    >
      <Button
        label={t("glasses.reconnecting.tryNow")}
        icon="refresh"
        onPress={glasses.retryNow}
        testID="glasses-retry"
      />
    </DisplayMessage>
  );
}

function ConnectionDisplay({ connection }: { connection: GlassesConnection }) {
  const { t } = useTranslation();
  const bluetoothProblem = useAtomValue(bluetoothProblemAtom);
  const brightness = useAtomValue(glassesBrightnessAtom);

  if (bluetoothProblem) return <BluetoothMessage problem={bluetoothProblem} />;
  if (connection.state === "connected") return <DisplayPreview brightness={brightness} />;
  if (connection.state === "reconnecting") return <ReconnectingMessage {...connection} />;
  return <DisplayMessage title={t("glasses.connecting.title")} message={t("glasses.connecting.message")} />;
}

export function PairedGlassesPanel({ pairedGlasses }: { pairedGlasses: PairedGlasses }) {
  const { t } = useTranslation();
  const connection = useAtomValue(glassesConnectionAtom);
  return (
    <Panel>
      <PairedGlassesHeader {...pairedGlasses} />
      {connection.state === "connected" && (
        <BackgroundLocationBanner message={t("glasses.backgroundLocation.message")} />
      )}
      <ConnectionDisplay connection={connection} />
      {connection.state === "connected" && <BrightnessControl />}
      <LayoutControl />
    </Panel>
  );
}
