import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { directionsAtom, guidanceAtom, rerouteStateAtom } from "@/atoms/navigation-atoms";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import type { Directions } from "@/domain/navigation/directions";
import type { Guidance } from "@/domain/navigation/guidance";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useArrowHeading } from "@/hooks/use-arrow-heading";
import { useDirectionsText } from "@/hooks/use-directions-text";
import { useLiveValue } from "@/hooks/use-live-value";
import { useWindowLayout } from "@/hooks/use-window-layout";
import { preventLineBreaks } from "@/i18n/prevent-line-breaks";
import { DirectionsSymbol } from "./directions-symbol";
import { getTone } from "./directions-tone";
import { InstructionFooter } from "./instruction-footer";

const COMPACT_MAX_HEIGHT = 640;
const HOUSE_NUMBER_PATTERN = / \d+\w?$/;

const OFF_ROUTE_KEYS = { none: "offRoute", routing: "rerouting", failed: "rerouteFailed" } as const;

interface Props {
  /** Omitted when there are no steps, or when they are already in view. */
  onOpenSteps?: () => void;
}

function CardContent({ directions, guidance, onOpenSteps }: Props & { directions: Directions; guidance: Guidance }) {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const isCompact = useWindowLayout().height < COMPACT_MAX_HEIGHT;
  const rerouteState = useLiveValue(rerouteStateAtom);
  const heading = useArrowHeading(directions);
  const { headline, instruction, hasDistance } = useDirectionsText(directions, heading);
  const { fill, content } = getTone(directions, guidance, dark);

  const hasFooter = directions.kind !== "arrived" && (heading !== null || guidance.plan.kind === "route");
  return (
    <Panel isPadded={false} isFloating testID="instruction-card">
      <View style={[styles.main, hasFooter && styles.aboveFooter, { backgroundColor: colors[fill] }]}>
        <DirectionsSymbol directions={directions} heading={heading} size={isCompact ? 48 : 64} color={content} />
        <View accessible style={styles.text}>
          {directions.kind === "offRoute" && (
            <Text role="alert" variant="control" color={content} maxFontSizeMultiplier={1.4} testID="off-route-status">
              {t(`navigation.guidance.${guidance.navState.hasJoined ? OFF_ROUTE_KEYS[rerouteState] : "notJoined"}`)}
            </Text>
          )}
          <Text
            variant="screenTitle"
            color={content}
            isTabular={hasDistance}
            maxFontSizeMultiplier={1.2}
            testID="guidance-headline"
            style={hasDistance && (isCompact ? styles.compactDistance : styles.distance)}
          >
            {headline}
          </Text>
          <Text
            variant={isCompact || !hasDistance ? "subtitle" : "title"}
            color={content}
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
            testID="guidance-instruction"
            style={!hasDistance && styles.message}
          >
            {instruction.replace(HOUSE_NUMBER_PATTERN, preventLineBreaks)}
          </Text>
        </View>
      </View>
      {hasFooter && (
        <InstructionFooter directions={directions} heading={heading} guidance={guidance} onOpenSteps={onOpenSteps} />
      )}
    </Panel>
  );
}

export function InstructionCard({ onOpenSteps }: Props) {
  const directions = useLiveValue(directionsAtom);
  const guidance = useLiveValue(guidanceAtom);
  return (
    directions && guidance && <CardContent directions={directions} guidance={guidance} onOpenSteps={onOpenSteps} />
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.panel,
    padding: SPACING.panel,
    borderRadius: RADIUS,
  },
  aboveFooter: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  text: { flex: 1 },
  distance: { fontSize: 46, lineHeight: 52, letterSpacing: -1.6 },
  compactDistance: { fontSize: 34, lineHeight: 38, letterSpacing: -1.2 },
  message: { fontFamily: FONTS.medium },
});
