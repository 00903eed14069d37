import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/common/list-row";
import { LoadingMessage } from "@/components/common/loading-message";
import { Sheet } from "@/components/common/sheet";
import type { TraceDirection } from "@/domain/navigation/trace-plan";
import { useGuidanceStart } from "@/hooks/use-guidance-start";
import { useRuntime } from "@/hooks/use-runtime";

const DIRECTIONS = [
  { direction: "forward", icon: "arrow-right" },
  { direction: "reverse", icon: "arrow-left" },
] as const;

/** Asks which way to follow a trace, then starts guidance and opens its screen. */
export function TraceDirectionSheet({ traceId, onClose }: { traceId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { navigation } = useRuntime();
  const { isStarting, openWhenStarted } = useGuidanceStart();

  async function followTrace(direction: TraceDirection): Promise<void> {
    await openWhenStarted(navigation.followTrace(traceId, direction));
    onClose();
  }

  function cancelSheet(): void {
    if (isStarting) navigation.cancelStart();
    onClose();
  }

  return (
    <Sheet
      title={t(isStarting ? "navigation.trace.follow" : "navigation.trace.directionTitle")}
      isPadded={false}
      onClose={cancelSheet}
      testID="trace-direction-sheet"
    >
      {isStarting ? (
        <LoadingMessage message={t("navigation.trace.loading")} />
      ) : (
        DIRECTIONS.map(({ direction, icon }) => (
          <ListRow
            key={direction}
            icon={icon}
            title={t(`navigation.trace.${direction}`)}
            subtitle={t(`navigation.trace.${direction}Detail`)}
            onPress={() => void followTrace(direction)}
            testID={`follow-${direction}`}
          />
        ))
      )}
    </Sheet>
  );
}
