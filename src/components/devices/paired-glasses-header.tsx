import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { glassesBatteryPercentAtom, glassesConnectionAtom } from "@/atoms/glasses-atoms";
import { Button } from "@/components/common/button";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import type { PairedGlasses } from "@/domain/glasses/glasses";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";
import { DeviceHeader } from "./device-header";

const LOW_BATTERY_PERCENT = 15;

function useConnectionStatus(lastConnectedAt: number | null): { status: string; statusColor?: ColorName } {
  const { t } = useTranslation();
  const timeMs = useCurrentTime(60_000);
  const { formatDate, formatDay, formatTime } = useFormatter();
  const { state } = useAtomValue(glassesConnectionAtom);
  const percent = useAtomValue(glassesBatteryPercentAtom);

  if (state === "connecting") return { status: t("glasses.status.connecting") };
  if (state === "connected") {
    if (percent === null) return { status: t("glasses.status.connected"), statusColor: "success" };
    if (percent > LOW_BATTERY_PERCENT)
      return { status: t("glasses.status.battery", { percent }), statusColor: "success" };
    return { status: t("glasses.status.lowBattery", { percent }), statusColor: "accent" };
  }
  if (lastConnectedAt === null) return { status: t("glasses.status.disconnected") };
  const isToday = formatDate(lastConnectedAt) === formatDate(timeMs);
  const time = isToday ? formatTime(lastConnectedAt) : formatDay(lastConnectedAt);
  return { status: t("glasses.status.lastConnected", { time: preventLineBreaks(time) }) };
}

export function PairedGlassesHeader({ name, lastConnectedAt }: PairedGlasses) {
  const { t } = useTranslation();
  const { glasses } = useRuntime();
  const connectionStatus = useConnectionStatus(lastConnectedAt);
  const [isConfirming, setIsConfirming] = useState(false);
  const action =
    lastConnectedAt === null
      ? { label: t("common.cancel"), onPress: glasses.forgetGlasses, testID: "glasses-cancel-pairing" }
      : { label: t("glasses.forget.action"), onPress: () => setIsConfirming(true), testID: "glasses-forget" };
  return (
    <>
      <DeviceHeader
        icon="sunglasses"
        name={name}
        {...connectionStatus}
        action={<Button {...action} variant="text" style={styles.action} />}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("glasses.forget.title", { name })}
          message={t("glasses.forget.message")}
          confirmLabel={t("glasses.forget.action")}
          isDestructive
          onConfirm={glasses.forgetGlasses}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.tight },
});
