import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/button";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import type { RegionDownload } from "@/domain/regions/region-transfer";
import { useRegionFormatter } from "@/hooks/use-region-formatter";
import { useRuntime } from "@/hooks/use-runtime";
import { DownloadProgressView } from "./download-progress-view";

export function DownloadCard({ download }: { download: RegionDownload }) {
  const { t } = useTranslation();
  const { regions } = useRuntime();
  const { formatBytes } = useRegionFormatter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, name } = download.region;
  return (
    <Panel testID="download-card">
      <Text variant="subtitle" numberOfLines={2}>
        {name}
      </Text>
      <DownloadProgressView download={download} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t("regions.download.discard")}
          onPress={() => setIsConfirmingDiscard(true)}
          testID="discard-download"
          style={styles.action}
        />
        {download.status === "paused" ? (
          <Button
            variant="tonal"
            icon="play"
            label={t("regions.download.resume")}
            onPress={() => void regions.resumeDownload(id)}
            testID="resume-download"
            style={styles.action}
          />
        ) : (
          <Button
            variant="tonal"
            icon="pause"
            label={t("regions.download.pause")}
            onPress={() => void regions.pauseDownload(id)}
            testID="pause-download"
            style={styles.action}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("regions.download.discardTitle", { name })}
          message={t("regions.download.discardMessage", { size: formatBytes(download.sizeBytes).text })}
          confirmLabel={t("regions.download.discard")}
          onConfirm={() => void regions.deleteRegion(id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  action: { flexGrow: 1, minWidth: "40%" },
});
