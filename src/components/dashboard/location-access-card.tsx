import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/button";
import type { IconName } from "@/components/common/icon";
import { Panel } from "@/components/common/panel";
import { StatusMessage } from "@/components/common/status-message";
import type { LocationBlocker } from "@/domain/location/location-access";
import { useRuntime } from "@/hooks/use-runtime";

export function LocationAccessCard({ blocker }: { blocker: LocationBlocker }) {
  const { t } = useTranslation();
  const { location, device } = useRuntime();
  const variants: Record<LocationBlocker, { icon: IconName; resolveBlocker: () => Promise<void> }> = {
    undetermined: { icon: "map-marker-radius-outline", resolveBlocker: location.requestForegroundPermission },
    denied: { icon: "map-marker-off-outline", resolveBlocker: device.openAppSettings },
    approximate: { icon: "map-marker-question-outline", resolveBlocker: device.openAppSettings },
    servicesOff: { icon: "crosshairs-off", resolveBlocker: device.openLocationSettings },
  };
  const { icon, resolveBlocker } = variants[blocker];
  return (
    <Panel isPadded={false} style={styles.card} testID="location-access-card">
      <StatusMessage
        icon={icon}
        title={t(`dashboard.access.${blocker}.title`)}
        message={t(`dashboard.access.${blocker}.message`)}
      >
        <Button
          isLarge
          label={t(`dashboard.access.${blocker}.action`)}
          onPress={() => void resolveBlocker()}
          testID="location-access-action"
        />
      </StatusMessage>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
