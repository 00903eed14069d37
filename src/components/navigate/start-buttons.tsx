import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { routeRequestAtom } from "@/atoms/navigation-atoms";
import { Button, type ButtonProps } from "@/components/common/button";
import { SPACING } from "@/constants/layout";
import { useLocationBlocker } from "@/hooks/use-location-blocker";
import { useRuntime } from "@/hooks/use-runtime";

function ButtonPair({ secondary, primary }: { secondary: ButtonProps; primary: ButtonProps }) {
  return (
    <View style={styles.row}>
      <Button {...secondary} variant="secondary" isLarge style={styles.secondaryButton} />
      <Button {...primary} isLarge style={styles.primaryButton} />
    </View>
  );
}

interface Props {
  onStartRoute: () => void;
  onStartStraightLine: () => void;
}

export function StartButtons({ onStartRoute, onStartStraightLine }: Props) {
  const { t } = useTranslation();
  const { navigation } = useRuntime();
  const { state } = useAtomValue(routeRequestAtom);
  // Without location access, a start could only time out.
  const isDisabled = Boolean(useLocationBlocker().blocker);

  if (state === "locating" || state === "routing") {
    return (
      <ButtonPair
        secondary={{ label: t("common.cancel"), onPress: navigation.cancelStart, testID: "cancel-start" }}
        primary={{
          label: t(`navigation.destination.${state}`),
          icon: "navigation-variant",
          isLoading: true,
          onPress: onStartRoute,
        }}
      />
    );
  }
  return (
    <ButtonPair
      secondary={{
        label: t("navigation.destination.straightLine"),
        icon: "compass-outline",
        isDisabled,
        onPress: onStartStraightLine,
        testID: "go-straight-line",
      }}
      primary={{
        label: t("navigation.destination.go"),
        icon: "navigation-variant",
        isDisabled,
        onPress: onStartRoute,
        testID: "go",
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 12 },
});
