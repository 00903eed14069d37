import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { FONTS, MAX_TEXT_SCALE } from "@/constants/typography";
import { useAppTheme } from "@/hooks/use-app-theme";
import { ErrorText } from "./error-text";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface Props extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorText?: string | null;
  /** A search field stands on the screen's background, has a magnifier and uses `label` as its placeholder. */
  isSearch?: boolean;
}

export function TextField({ label, value, onChangeText, errorText, isSearch = false, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  // In a Portal, `value` arrives one commit after the keystroke. TextInput would meanwhile restore the previous text,
  // which moves the cursor and interrupts the keyboard's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  const idleBorderColor = isSearch ? colors.divider : colors.secondaryText;
  const validBorderColor = isFocused ? colors.primary : idleBorderColor;
  return (
    <View style={styles.field}>
      {!isSearch && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          text === "" && styles.boxWithoutButton,
          { backgroundColor: colors.surface, borderColor: errorText ? colors.error : validBorderColor },
        ]}
      >
        {isSearch && <Icon name="magnify" color="secondaryText" />}
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // iOS also draws the cursor in this colour and lightens it behind selected text. Android does neither.
          selectionColor={Platform.OS === "ios" ? colors.primary : colors.primaryContainer}
          keyboardAppearance={scheme}
          returnKeyType={isSearch ? "search" : "done"}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {text !== "" && (
          <IconButton icon="close" color="secondaryText" label={t("common.clear")} onPress={() => changeText("")} />
        )}
      </View>
      <ErrorText message={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingLeft: SPACING.screen,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  boxWithoutButton: { paddingRight: SPACING.screen },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.screen,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
