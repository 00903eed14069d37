import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "@/components/common/button";
import { FailureMessage } from "@/components/common/failure-message";
import { LoadingMessage } from "@/components/common/loading-message";
import { StatusMessage } from "@/components/common/status-message";
import { Text } from "@/components/common/text";
import { TextField } from "@/components/common/text-field";
import { SPACING } from "@/constants/layout";
import { MAX_NAME_LENGTH } from "@/domain/text/name";
import { useFormatter } from "@/hooks/use-formatter";
import type { WaypointListQuery } from "@/hooks/use-waypoint-list";
import { WaypointRow } from "./waypoint-row";

/** In screen heights. Each mounted row measures its distance at every fix, so the default of 21 mounts too many. */
const RENDER_WINDOW_SIZE = 5;

/** Says why the list has no rows. */
function ListStatus({ list, onClearSearch }: { list: WaypointListQuery; onClearSearch: () => void }) {
  const { t } = useTranslation();
  if (list.hasFailed) return <FailureMessage title={t("trek.waypoints.listFailed")} onRetry={list.reload} />;
  if (!list.value) return <LoadingMessage />;

  const { searchText } = list.value;
  if (searchText === "") {
    return (
      <StatusMessage
        icon="flag-outline"
        title={t("trek.waypoints.emptyTitle")}
        message={t("trek.waypoints.emptyMessage")}
      />
    );
  }
  return (
    <StatusMessage icon="magnify" title={t("trek.waypoints.noMatch", { searchText })}>
      <Button label={t("trek.waypoints.clearSearch")} variant="tonal" onPress={onClearSearch} />
    </StatusMessage>
  );
}

interface Props {
  list: WaypointListQuery;
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

export function WaypointList({ list, searchText, onChangeSearchText }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const items = list.value?.items ?? [];
  // The field must stay mounted, and keep the keyboard, while the result of a cleared search is loading.
  const hasSearchField = items.length > 0 || Boolean(list.value?.searchText);
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <WaypointRow waypoint={item} />}
      ListHeaderComponent={
        hasSearchField ? (
          <>
            <TextField
              isSearch
              label={t("trek.waypoints.search")}
              value={searchText}
              onChangeText={onChangeSearchText}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              testID="waypoint-search"
            />
            {list.value?.isTruncated && (
              <Text variant="caption" color="secondaryText" style={styles.truncation} testID="waypoints-truncated">
                {t("trek.waypoints.truncated", { formattedCount: formatNumber(items.length) })}
              </Text>
            )}
          </>
        ) : undefined
      }
      ListEmptyComponent={<ListStatus list={list} onClearSearch={() => onChangeSearchText("")} />}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tight },
  truncation: { paddingTop: SPACING.gap, paddingHorizontal: SPACING.tight },
});
