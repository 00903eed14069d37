import { NavigationContext } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import { type ReactNode, use, useEffect, useEffectEvent, useId } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { openModalIdsAtom } from "@/atoms/overlay-atoms";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useAppTheme } from "@/hooks/use-app-theme";

function getCoveredProps(isCovered: boolean) {
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
  } as const;
}

/** Wraps the screens, so that screen readers cannot reach them while a modal covers them. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const isCovered = useAtomValue(openModalIdsAtom).length > 0;
  return (
    <View {...getCoveredProps(isCovered)} style={styles.fill}>
      {children}
    </View>
  );
}

interface Props {
  position: "center" | "bottom";
  /** Called for a tap on the backdrop and for Android's back button. Without it, neither closes the modal. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * The backdrop and surface that dialogs and sheets share. It is visible for as long as it is mounted.
 * It replaces Paper's `Modal`, whose surface on iOS is two views that do not pass on `flexShrink` and `maxWidth`.
 */
export function ModalLayer({ position, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const modalId = useId();
  const [openModalIds, setOpenModalIds] = useAtom(openModalIdsAtom);
  const isCovered = openModalIds.slice(0, -1).includes(modalId);
  // Paper's Portal renders outside the screen, so the screen's context has to be passed on.
  const navigation = use(NavigationContext);
  const isSheet = position === "bottom";

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setOpenModalIds((ids) => [...ids, modalId]);
    return () => setOpenModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [modalId, setOpenModalIds]);

  // An opened link or file can navigate away from the screen that owns the modal.
  const handleBlur = useEffectEvent(() => onDismiss?.());
  useEffect(() => navigation?.addListener("blur", () => handleBlur()), [navigation]);

  useAndroidBack(() => onDismiss?.());

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          importantForAccessibility="no"
          disabled={!onDismiss}
          onPress={() => onDismiss?.()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          testID="modal-backdrop"
        />
        <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={() => onDismiss?.()} style={styles.layer}>
          <View
            style={[
              styles.layer,
              { marginTop: insets.top },
              isSheet ? styles.sheetArea : [styles.dialogArea, { marginBottom: insets.bottom }],
            ]}
          >
            <View
              {...getCoveredProps(isCovered)}
              style={[
                styles.surface,
                { backgroundColor: colors.surface, borderColor: colors.divider },
                isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              ]}
            >
              {children}
            </View>
          </View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: "box-none" },
  dialogArea: { justifyContent: "center", padding: SPACING.screen },
  sheetArea: { justifyContent: "flex-end", paddingTop: SPACING.gap },
  surface: { alignSelf: "center", width: "100%", maxWidth: 480, flexShrink: 1 },
  dialog: { borderWidth: 1, borderRadius: RADIUS },
  sheet: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
});
