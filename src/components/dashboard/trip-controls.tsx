import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { dashboardModalAtom } from "@/atoms/overlay-atoms";
import { hasTripTotalsAtom, isTripActiveAtom, tripStatusAtom } from "@/atoms/trip-atoms";
import { Button, type ButtonProps } from "@/components/common/button";
import { SPACING } from "@/constants/layout";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { useWindowLayout } from "@/hooks/use-window-layout";

/** In a narrower row, the icons would leave the main button narrower than the other two, in Finnish. */
const MIN_WIDTH_WITH_ICONS = 310;
/** Without icons, the three labels fit one row of the narrowest phone up to this scale. */
const MAX_LABEL_SCALE = 1.5;

function ControlButton({ rowWidth, icon, ...buttonProps }: ButtonProps & { rowWidth: number }) {
  const hasIcon = rowWidth >= MIN_WIDTH_WITH_ICONS * useWindowLayout().fontScale;
  return <Button {...buttonProps} isLarge icon={hasIcon ? icon : undefined} maxTextScale={MAX_LABEL_SCALE} />;
}

export function TripControls({ width }: { width: number }) {
  const { t } = useTranslation();
  const { trip } = useRuntime();
  const status = useLiveValue(tripStatusAtom);
  const isTripActive = useLiveValue(isTripActiveAtom);
  const hasTotals = useLiveValue(hasTripTotalsAtom);
  const access = useLiveValue(locationAccessAtom);
  const openModal = useSetAtom(dashboardModalAtom);
  const pauseAction = status === "paused" || status === "autoPaused" ? "resume" : "pause";
  const resetTrip = () => void trip.runCommand("reset");
  const startTrip = () => void trip.runCommand("start");
  const canUpgradePermission = access.permission === "foreground" && access.canRequestBackground;

  return (
    <View style={styles.row}>
      {hasTotals && (
        <ControlButton
          rowWidth={width}
          variant="secondary"
          icon="restore"
          label={t("dashboard.controls.reset")}
          onPress={isTripActive ? () => openModal("reset") : resetTrip}
          style={styles.sideButton}
          testID="trip-reset"
        />
      )}
      {isTripActive ? (
        <>
          <ControlButton
            rowWidth={width}
            icon={pauseAction === "pause" ? "pause" : "play"}
            label={t(`dashboard.controls.${pauseAction}`)}
            onPress={() => void trip.runCommand(pauseAction)}
            style={styles.mainButton}
            testID={`trip-${pauseAction}`}
          />
          <ControlButton
            rowWidth={width}
            variant="secondary"
            icon="stop"
            iconColor="error"
            label={t("dashboard.controls.stop")}
            onPress={() => void trip.runCommand("stop")}
            style={styles.sideButton}
            testID="trip-stop"
          />
        </>
      ) : (
        <ControlButton
          rowWidth={width}
          icon="play"
          label={t(status === "ready" ? "dashboard.controls.startTrace" : "dashboard.controls.startTrip")}
          onPress={canUpgradePermission ? () => openModal("backgroundPermission") : startTrip}
          style={styles.mainButton}
          testID="trip-start"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  mainButton: { flexGrow: 4, paddingHorizontal: SPACING.tight },
  sideButton: { flexGrow: 1, paddingHorizontal: 6 },
});
