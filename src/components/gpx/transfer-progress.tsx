import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isTripRunningAtom, type TransferProgress as Progress } from "@/atoms/transfer-atoms";
import { ProgressBar } from "@/components/common/progress-bar";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";

export function TransferProgress({ progress: { phase, fileName, fraction } }: { progress: Progress }) {
  const { t } = useTranslation();
  const isTripRunning = useAtomValue(isTripRunningAtom);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text color="secondaryText" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
          {fileName || t("gpx.progress.openingFile")}
        </Text>
        {fraction !== null && (
          <Text variant="bodyStrong" isTabular>
            {t("gpx.progress.percent", { percent: Math.round(fraction * 100) })}
          </Text>
        )}
      </View>
      <ProgressBar label={t(`gpx.progress.${phase}`)} fraction={fraction} />
      {isTripRunning && (
        <Text variant="caption" color="secondaryText">
          {t("gpx.progress.stillRecording")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  row: { flexDirection: "row", gap: SPACING.screen },
  fileName: { flex: 1 },
});
