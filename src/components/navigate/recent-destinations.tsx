import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { recentDestinationsAtom } from "@/atoms/destination-atoms";
import { Button } from "@/components/common/button";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { Icon } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { SectionLabel } from "@/components/common/section-label";
import { Text } from "@/components/common/text";
import { useRuntime } from "@/hooks/use-runtime";
import { DestinationList } from "./destination-list";

export function RecentDestinations() {
  const { t } = useTranslation();
  const { destinations } = useRuntime();
  const recents = useAtomValue(recentDestinationsAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionLabel>{t("navigation.recents.title")}</SectionLabel>
      {recents.length > 0 ? (
        <>
          <DestinationList items={recents} testID="recent" />
          <Button
            label={t("navigation.recents.clearLabel")}
            variant="text"
            onPress={() => setIsConfirming(true)}
            testID="clear-recents"
          />
        </>
      ) : (
        <Panel style={styles.empty}>
          <Icon name="history" color="secondaryText" />
          <Text color="secondaryText" style={styles.emptyText}>
            {t("navigation.recents.empty")}
          </Text>
        </Panel>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t("navigation.recents.clearTitle")}
          message={t("navigation.recents.clearMessage")}
          confirmLabel={t("common.clear")}
          isDestructive
          onConfirm={destinations.clearRecents}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: "row", alignItems: "center" },
  emptyText: { flex: 1 },
});
