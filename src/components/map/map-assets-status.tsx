import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/common/button";
import { LoadingMessage } from "@/components/common/loading-message";
import { StatusMessage } from "@/components/common/status-message";
import { useRuntime } from "@/hooks/use-runtime";

/** Covers its parent in place of a map whose bundled files are not ready. */
export function MapAssetsStatus({ status }: { status: "pending" | "failed" }) {
  const { t } = useTranslation();
  const { map } = useRuntime();
  if (status === "pending") {
    return (
      <View testID="map-loading" style={StyleSheet.absoluteFill}>
        <LoadingMessage />
      </View>
    );
  }
  return (
    <ScrollView nestedScrollEnabled style={StyleSheet.absoluteFill} contentContainerStyle={styles.failure}>
      <StatusMessage icon="map-outline" title={t("map.assetsFailed.title")} message={t("map.assetsFailed.message")}>
        <Button label={t("common.retry")} onPress={() => void map.loadAssets()} testID="map-retry" />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
});
