import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { SnackbarAnchor } from "@/components/common/snackbar-anchor";
import { SIDE_COLUMN_WIDTH, SPACING } from "@/constants/layout";
import type { Step } from "@/domain/routing/route";
import { useLiveValue } from "@/hooks/use-live-value";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { DirectionsArrow } from "./directions-arrow";
import { getMutedTone } from "./directions-tone";
import { GuidanceSummary } from "./guidance-summary";
import { InstructionCard } from "./instruction-card";
import { StepList } from "./step-list";

const TALL_COLUMN_MIN_HEIGHT = 700;

interface Props {
  steps: Step[] | null;
  onOpenSteps?: () => void;
}

function LargeArrow() {
  const directions = useLiveValue(directionsAtom);
  const guidance = useLiveValue(guidanceAtom);
  if (!directions || !guidance) return null;
  const { content } = getMutedTone(directions, guidance);
  return (
    <View style={styles.largeArrow}>
      <DirectionsArrow directions={directions} size={200} color={content} hasCaption={false} />
    </View>
  );
}

/** Stands beside the map in a wide window. A tall column also lists the steps. */
export function GuidanceSideColumn({ steps, onOpenSteps }: Props) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowLayout();
  const isTall = height / fontScale >= TALL_COLUMN_MIN_HEIGHT;
  return (
    <View
      testID="guidance-side-column"
      style={[styles.column, { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left }]}
    >
      {isTall ? (
        <View style={[styles.content, styles.fill]}>
          <InstructionCard />
          <Panel isPadded={false} style={styles.middlePanel}>
            {steps ? <StepList steps={steps} /> : <LargeArrow />}
          </Panel>
          <SnackbarAnchor>
            <Panel>
              <GuidanceSummary />
            </Panel>
          </SnackbarAnchor>
        </View>
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <InstructionCard onOpenSteps={onOpenSteps} />
          <Panel style={styles.stretchedSummary}>
            <GuidanceSummary />
          </Panel>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: SIDE_COLUMN_WIDTH, maxWidth: "55%" },
  content: {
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
