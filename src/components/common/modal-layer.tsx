import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";

interface Props {
  position: "center" | "bottom";
  /** Called for a tap on the backdrop and for Android's back button. Without it, neither closes the modal. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The backdrop and surface that dialogs and sheets share. It is visible for as long as it is mounted. */
export function ModalLayer({ position, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // Paper's Portal renders outside the screen, so the screen's context has to be passed on.
  const navigation = use(NavigationContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Modal
              visible
              dismissable={Boolean(onDismiss)}
              onDismiss={onDismiss}
              overlayAccessibilityLabel={t("common.close")}
              style={[styles.wrapper, position === "bottom" && styles.bottom]}
              contentContainerStyle={[styles.surface, { backgroundColor: colors.surface, borderColor: colors.divider }]}
            >
              {children}
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrapper: { alignItems: "center", padding: SPACING.screen },
  bottom: { justifyContent: "flex-end" },
  surface: { width: "100%", maxWidth: 480, flexShrink: 1, borderWidth: 1, borderRadius: RADIUS },
});
