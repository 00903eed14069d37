import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/common/screen";
import { StackHeader } from "@/components/common/screen-header";
import { useTraceDetail } from "@/hooks/use-trace-detail";
import { TraceDetailContent } from "./trace-detail-content";
import { TraceDetailStatus } from "./trace-detail-status";
import { TraceMenuButton } from "./trace-menu-button";

export function TraceDetailScreen({ route }: StaticScreenProps<{ traceId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTraceDetail(route.params.traceId);
  const detail = query.value;
  return (
    <Screen
      isFullWidth
      isScrollable={false}
      header={
        <StackHeader
          title={detail?.trace.name ?? t("traces.detailTitle")}
          actions={detail && <TraceMenuButton trace={detail.trace} onDeleted={() => navigation.goBack()} />}
        />
      }
      testID="trace-detail-screen"
    >
      {detail ? <TraceDetailContent detail={detail} /> : <TraceDetailStatus query={query} />}
    </Screen>
  );
}
