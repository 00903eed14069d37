import { useIsFocused } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom, guidancePlanAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Sheet } from "@/components/common/sheet";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { LocationBanner } from "@/components/navigate/location-banner";
import { RADIUS, SPACING } from "@/constants/layout";
import { useKeepScreenAwake } from "@/hooks/use-keep-screen-awake";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { GuidanceMapArea } from "./guidance-map-area";
import { GuidanceSideColumn } from "./guidance-side-column";
import { GuidanceSummary } from "./guidance-summary";
import { InstructionCard } from "./instruction-card";
import { StepList } from "./step-list";

const hasArrivedAtom = atom((get) => get(directionsAtom)?.kind === "arrived");

export function GuidanceScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height, hasTwoColumns, hasLargeText } = useWindowLayout();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const plan = useAtomValue(guidancePlanAtom);
  const hasArrived = useLiveValue(hasArrivedAtom);
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  useKeepScreenAwake();

  const shouldClose = isFocused && !plan;
  useEffect(() => {
    if (shouldClose) openTab("Dashboard");
  }, [shouldClose, openTab]);

  const steps = plan?.kind === "route" && !hasArrived ? plan.steps : null;
  const openSteps = steps ? () => setAreStepsOpen(true) : undefined;
  const isSideBySide = hasTwoColumns || width > height;
  // With large text, the banner would cover what the card leaves of the map.
  const isBannerOnMap = isSideBySide || !hasLargeText;
  return (
    <View style={[styles.fill, isSideBySide && styles.columns]} testID="guidance-screen">
      {isSideBySide && <GuidanceSideColumn steps={steps} onOpenSteps={openSteps} />}
      <GuidanceMapArea hasArrived={hasArrived} bottomInset={isSideBySide ? insets.bottom : RADIUS}>
        {!isSideBySide && <InstructionCard onOpenSteps={openSteps} />}
        {isBannerOnMap && <LocationBanner />}
      </GuidanceMapArea>
      {!isSideBySide && (
        <Panel isFloating isPadded={false} style={[styles.bottomPanel, { paddingBottom: insets.bottom }]}>
          <SnackbarAnchor style={styles.anchor}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
              <GuidanceSummary />
              {!isBannerOnMap && <LocationBanner />}
            </ScrollView>
          </SnackbarAnchor>
        </Panel>
      )}
      {areStepsOpen && steps && (
        <Sheet title={t("navigation.guidance.steps")} isScrollable={false} onClose={() => setAreStepsOpen(false)}>
          <StepList steps={steps} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: "row" },
  bottomPanel: { maxHeight: "45%", marginTop: -RADIUS, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  anchor: { flexShrink: 1 },
  summary: { gap: SPACING.gap, padding: SPACING.panel },
});
