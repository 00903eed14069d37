import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import type { ButtonProps } from "./button";
import { ButtonRow } from "./button-row";
import { ErrorText } from "./error-text";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { ModalLayer } from "./modal-layer";
import { Text } from "./text";

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  /** The main action comes last. */
  actions: ButtonProps[];
  /** Why the main action failed. It stays in view above the actions. */
  errorText?: string | null;
  onDismiss?: () => void;
  children?: ReactNode;
  testID?: string;
}

export function Dialog({ title, message, icon, actions, errorText, onDismiss, children, testID }: Props) {
  return (
    <ModalLayer position="center" onDismiss={onDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        testID={testID}
      >
        {icon && <IconTile icon={icon} />}
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(message) && <Text color="secondaryText">{message}</Text>}
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <ErrorText message={errorText} />
        <ButtonRow buttons={actions} />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.screen, padding: SPACING.wide, paddingBottom: SPACING.gap },
  actions: { gap: SPACING.gap, padding: SPACING.wide, paddingTop: SPACING.screen },
});
