import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { IconButton } from "./icon-button";
import { ModalLayer } from "./modal-layer";
import { Text } from "./text";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False for `ListRow`s, which have padding of their own. */
  isPadded?: boolean;
  /** False when `children` is a virtualised list. */
  isScrollable?: boolean;
  testID?: string;
}

/** A panel at the bottom of the screen, for choices and details. */
export function Sheet({ title, onClose, children, isPadded = true, isScrollable = true, testID }: Props) {
  const { t } = useTranslation();
  return (
    <ModalLayer position="bottom" onDismiss={onClose}>
      <View testID={testID} style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.6} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} testID="sheet-close" />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={isPadded && styles.padded}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, paddingBottom: SPACING.gap },
  header: { flexDirection: "row", alignItems: "center", padding: SPACING.tight, paddingLeft: SPACING.panel },
  title: { flex: 1 },
  padded: { gap: SPACING.screen, paddingHorizontal: SPACING.panel, paddingBottom: SPACING.gap },
});
