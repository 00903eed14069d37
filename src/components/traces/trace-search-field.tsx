import { useTranslation } from "react-i18next";
import { TextField } from "@/components/common/text-field";
import { MAX_NAME_LENGTH } from "@/domain/text/name";
import type { TraceListQuery } from "@/hooks/use-trace-list";

export function TraceSearchField({ list }: { list: TraceListQuery }) {
  const { t } = useTranslation();
  return (
    <TextField
      isSearch
      label={t("traces.search")}
      value={list.searchText}
      onChangeText={list.setSearchText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      testID="trace-search"
    />
  );
}
