import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { useTraceDetail } from "@/hooks/use-trace-detail";
import { useTraceEndpoints } from "@/hooks/use-trace-endpoints";
import { TraceDetailStatus } from "./trace-detail-status";
import { TrimEditor } from "./trim-editor";

export function TrimTraceScreen({ route }: StaticScreenProps<{ traceId: string }>) {
  const { t } = useTranslation();
  const detailQuery = useTraceDetail(route.params.traceId);
  const endpointsQuery = useTraceEndpoints(route.params.traceId);

  if (detailQuery.value && endpointsQuery.value) {
    return <TrimEditor detail={detailQuery.value} endpoints={endpointsQuery.value} />;
  }
  return (
    <Screen isFullWidth header={<StackHeader title={t("traces.trim.title")} />}>
      <TraceDetailStatus query={detailQuery.value ? endpointsQuery : detailQuery} />
    </Screen>
  );
}
