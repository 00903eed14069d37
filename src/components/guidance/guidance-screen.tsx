import { useIsFocused } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom, guidancePlanAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Sheet } from "@/components/common/sheet";
import { LocationBanner } from "@/components/navigate/location-banner";
import { RADIUS, SIDE_COLUMN_WIDTH, SPACING } from "@/constants/layout";
import type { Step } from "@/domain/routing/route";
import { useKeepScreenAwake } from "@/hooks/use-keep-screen-awake";
import { useLiveValue } from "@/hooks/use-live-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { DirectionsArrow } from "./directions-arrow";
import { GuidanceMapArea } from "./guidance-map-area";
import { GuidanceSummary } from "./guidance-summary";
import { InstructionCard } from "./instruction-card";
import { StepList } from "./step-list";

const TALL_COLUMN_MIN_HEIGHT = 700;

const hasArrivedAtom = atom((get) => get(directionsAtom)?.kind === "arrived");

interface LayoutProps {
  hasArrived: boolean;
  onOpenSteps: () => void;
}

function LargeArrow() {
  const directions = useLiveValue(directionsAtom);
  return (
    <View style={styles.largeArrow}>
      {directions && <DirectionsArrow directions={directions} size={200} color="primary" hasCaption={false} />}
    </View>
  );
}

function StackedLayout({ hasArrived, onOpenSteps }: LayoutProps) {
  const insets = useSafeAreaInsets();
  // With large text, the banner would cover what the card leaves of the map.
  const isBannerOnMap = !useWindowLayout().hasLargeText;
  return (
    <>
      <GuidanceMapArea hasArrived={hasArrived} bottomInset={RADIUS}>
        <InstructionCard onOpenSteps={onOpenSteps} />
        {isBannerOnMap && <LocationBanner />}
      </GuidanceMapArea>
      <Panel isFloating isPadded={false} style={[styles.bottomPanel, { paddingBottom: insets.bottom }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
          <GuidanceSummary />
          {!isBannerOnMap && <LocationBanner />}
        </ScrollView>
      </Panel>
    </>
  );
}

function SideBySideLayout({ steps, hasArrived, onOpenSteps }: LayoutProps & { steps: Step[] | null }) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowLayout();
  const isTall = height / fontScale >= TALL_COLUMN_MIN_HEIGHT;
  return (
    <View style={styles.columns}>
      <View
        style={[styles.sideColumn, { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left }]}
      >
        {isTall ? (
          <View style={[styles.sideContent, styles.fill]}>
            <InstructionCard onOpenSteps={onOpenSteps} />
            <Panel isPadded={false} style={styles.middlePanel}>
              {steps ? <StepList steps={steps} /> : <LargeArrow />}
            </Panel>
            <Panel>
              <GuidanceSummary />
            </Panel>
          </View>
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sideContent}>
            <InstructionCard onOpenSteps={onOpenSteps} />
            <Panel style={styles.stretchedSummary}>
              <GuidanceSummary />
            </Panel>
          </ScrollView>
        )}
      </View>
      <GuidanceMapArea hasArrived={hasArrived} bottomInset={insets.bottom}>
        <LocationBanner />
      </GuidanceMapArea>
    </View>
  );
}

export function GuidanceScreen() {
  const { t } = useTranslation();
  const { width, height, hasTwoColumns } = useWindowLayout();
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
  const openSteps = () => setAreStepsOpen(true);
  return (
    <View style={styles.fill} testID="guidance-screen">
      {hasTwoColumns || width > height ? (
        <SideBySideLayout steps={steps} hasArrived={hasArrived} onOpenSteps={openSteps} />
      ) : (
        <StackedLayout hasArrived={hasArrived} onOpenSteps={openSteps} />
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
  bottomPanel: { maxHeight: "45%", marginTop: -RADIUS, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  summary: { gap: SPACING.gap, padding: SPACING.panel },
  columns: { flex: 1, flexDirection: "row" },
  sideColumn: { width: SIDE_COLUMN_WIDTH, maxWidth: "55%" },
  sideContent: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.gap,
  },
  middlePanel: { flex: 1, overflow: "hidden" },
  largeArrow: { flex: 1, justifyContent: "center" },
  stretchedSummary: { flexGrow: 1, justifyContent: "space-around" },
});
