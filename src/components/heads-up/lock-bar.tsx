import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { atom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { directionsAtom, guidanceAtom } from "@/atoms/navigation-atoms";
import { Icon } from "@/components/common/icon";
import { IconButton } from "@/components/common/icon-button";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { SpeedCaption } from "@/components/dashboard/speed-caption";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { MAX_BAR_TEXT_SCALE } from "@/constants/typography";
import { useLiveValue } from "@/hooks/use-live-value";
import { useLocationBlockerNotice } from "@/hooks/use-location-blocker-notice";
import { useWindowLayout } from "@/hooks/use-window-layout";

const UNLOCK_PRESS_DURATION_MS = 800;

const routeWarningAtom = atom((get) => {
  if (get(directionsAtom)?.kind !== "offRoute") return null;
  return get(guidanceAtom)?.navState.hasJoined ? "offRoute" : "notJoined";
});

function BarCaption() {
  const { t } = useTranslation();
  const routeWarning = useLiveValue(routeWarningAtom);
  const variant = useWindowLayout().hasTwoColumns ? "screenTitle" : "control";
  if (!routeWarning) return <SpeedCaption warningVariant={variant} maxTextScale={MAX_BAR_TEXT_SCALE} />;
  return (
    <Text
      role="alert"
      variant={variant}
      color={routeWarning === "offRoute" ? "error" : "warning"}
      maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
    >
      {t(`navigation.guidance.${routeWarning}`)}
    </Text>
  );
}

export function LockBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationAction = useLocationBlockerNotice()?.action;
  const [isLocked, setIsLocked] = useState(false);
  // Also blocks Android's back button and the back swipe on iOS.
  usePreventRemove(isLocked, () => undefined);
  return (
    <View style={styles.bar}>
      <View style={styles.caption}>
        <BarCaption />
      </View>
      {isLocked ? (
        <Touchable
          delayLongPress={UNLOCK_PRESS_DURATION_MS}
          onLongPress={() => setIsLocked(false)}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={() => setIsLocked(false)}
          testID="heads-up-unlock"
          style={styles.unlock}
        >
          <Text variant="control" color="primary" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
            {t("trek.headsUp.unlock")}
          </Text>
          <Icon name="lock" size={24} color="primary" />
        </Touchable>
      ) : (
        <>
          {locationAction && <IconButton icon="cog-outline" color="accent" {...locationAction} />}
          <IconButton
            icon="lock-open-variant-outline"
            label={t("trek.headsUp.lock")}
            onPress={() => setIsLocked(true)}
            testID="heads-up-lock"
          />
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={() => navigation.goBack()}
            testID="heads-up-close"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", height: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.tight },
  caption: { flex: 1, paddingLeft: SPACING.screen },
  unlock: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
