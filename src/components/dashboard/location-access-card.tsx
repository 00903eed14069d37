import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isTripActiveAtom } from "@/atoms/trip-atoms";
import { Button } from "@/components/common/button";
import { Panel } from "@/components/common/panel";
import { StatusMessage } from "@/components/common/status-message";
import type { LocationBlocker } from "@/domain/location/location-access";
import { useLocationBlocker } from "@/hooks/use-location-blocker";
import { WelcomeCard } from "./welcome-card";

const ICONS = {
  denied: "map-marker-off-outline",
  approximate: "map-marker-question-outline",
  servicesOff: "crosshairs-off",
} as const;

export function LocationAccessCard({ blocker }: { blocker: LocationBlocker }) {
  const { t } = useTranslation();
  const { resolveBlocker } = useLocationBlocker();
  const isTripActive = useAtomValue(isTripActiveAtom);
  if (blocker === "undetermined") return <WelcomeCard onContinue={resolveBlocker} />;
  const message = t(`dashboard.access.${blocker}.message`);
  return (
    <Panel isPadded={false} style={styles.card} testID="location-access-card">
      <StatusMessage
        icon={ICONS[blocker]}
        title={t(`dashboard.access.${blocker}.title`)}
        message={isTripActive ? t("dashboard.access.duringTrip", { message }) : message}
      >
        <Button isLarge label={t("common.openSettings")} onPress={resolveBlocker} testID="location-access-action" />
      </StatusMessage>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
