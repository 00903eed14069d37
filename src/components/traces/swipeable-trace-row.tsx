import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/common/icon";
import { IconButton } from "@/components/common/icon-button";
import { Panel } from "@/components/common/panel";
import { Text } from "@/components/common/text";
import { Touchable } from "@/components/common/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import type { TraceListItem } from "@/domain/traces/trace";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { TraceAction } from "./trace-actions";
import { TraceRow } from "./trace-row";

const RENAME_ACTION = { name: "rename", icon: "pencil-outline", fill: "primary", content: "onPrimary" } as const;
/** The dark theme's primary colour is close to its error colour. */
const DARK_RENAME_ACTION = { ...RENAME_ACTION, fill: "primaryContainer", content: "primary" } as const;
const DELETE_ACTION = { name: "delete", icon: "trash-can-outline", fill: "error", content: "onError" } as const;

interface Props {
  trace: TraceListItem;
  /** True for the trace that is shown beside the list. */
  isSelected: boolean;
  /** The list owns this, so that swiping one row closes another. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onSwipeClose: () => void;
  onOpen: () => void;
  onAction: (action: TraceAction) => void;
}

export function SwipeableTraceRow({
  trace,
  isSelected,
  isSwiped,
  onSwipeStart,
  onSwipeClose,
  onOpen,
  onAction,
}: Props) {
  const { t } = useTranslation();
  const { colors, dark: isDark } = useAppTheme();
  const swipeActions = [isDark ? DARK_RENAME_ACTION : RENAME_ACTION, DELETE_ACTION];
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "rename" || actionName === "delete") onAction(actionName);
  }

  // With a mouse, releasing a swipe also counts as a press on the control under the pointer.
  function ignoreWhileSwiped(onPress: () => void) {
    return () => {
      if (!isSwiped) onPress();
    };
  }

  function renderActions() {
    return (
      <View aria-hidden={!isSwiped} style={styles.actions}>
        {swipeActions.map(({ name, icon, fill, content }) => (
          <Touchable
            key={name}
            tabIndex={-1}
            onPress={() => onAction(name)}
            testID={`swipe-${name}-${trace.id}`}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon name={icon} color={content} />
            <Text variant="captionStrong" color={content} maxFontSizeMultiplier={1.4}>
              {t(`common.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onSwipeClose}
      childrenContainerStyle={[styles.cover, { backgroundColor: colors.background }]}
    >
      <Panel isPadded={false} style={[styles.panel, { borderColor: isSelected ? colors.primary : colors.surface }]}>
        <TraceRow
          isInMonthGroup
          trace={trace}
          onPress={ignoreWhileSwiped(onOpen)}
          accessibilityState={{ selected: isSelected }}
          accessibilityActions={swipeActions.map(({ name }) => ({ name, label: t(`common.${name}`) }))}
          onAccessibilityAction={handleAccessibilityAction}
          testID={`trace-row-${trace.id}`}
        />
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          label={t("traces.actionsFor", { name: trace.name })}
          onPress={ignoreWhileSwiped(() => onAction("menu"))}
          testID={`trace-actions-${trace.id}`}
        />
      </Panel>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  cover: { paddingHorizontal: SPACING.screen },
  panel: { flexDirection: "row", borderWidth: 2 },
  actions: { flexDirection: "row", gap: SPACING.screen, paddingRight: SPACING.screen },
  action: { minWidth: 72, alignItems: "center", justifyContent: "center", padding: SPACING.gap, borderRadius: RADIUS },
});
