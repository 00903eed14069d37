import { useCallback, useState } from "react";
import { useRuntime } from "./use-runtime";
import { useStoredQuery } from "./use-stored-query";

/** About one screenful on a tablet in portrait. */
export const FIRST_PAGE_SIZE = 12;

/** The stored traces, newest first. Each `loadMore` doubles the number read, so the whole list costs two passes. */
export function useTraceList() {
  const { traces } = useRuntime();
  const [{ searchText, limit }, setRequest] = useState({ searchText: "", limit: FIRST_PAGE_SIZE });
  const query = useStoredQuery(
    traces,
    useCallback(() => traces.listTraces(searchText, limit), [traces, searchText, limit]),
  );
  return {
    ...query,
    searchText,
    setSearchText: (text: string) => setRequest({ searchText: text, limit: FIRST_PAGE_SIZE }),
    loadMore: () => {
      if (query.value?.items.length === limit) setRequest({ searchText, limit: 2 * limit });
    },
  };
}

export type TraceListQuery = ReturnType<typeof useTraceList>;
