import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/icon";
import { Text } from "@/components/common/text";
import { SPACING } from "@/constants/layout";
import { getDaylight } from "@/domain/daylight/daylight";
import type { Coordinates } from "@/domain/geo/coordinates";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";

const ICONS = {
  day: "weather-sunset-down",
  night: "weather-sunset-up",
  polarDay: "white-balance-sunny",
  polarNight: "weather-night",
} as const;

export function DaylightSummary({ lat, lon }: Coordinates) {
  const { t } = useTranslation();
  const { formatTime, formatRoundedDuration } = useFormatter();
  const timeMs = useCurrentTime(60_000);
  const daylight = getDaylight({ lat, lon }, timeMs);
  return (
    <View style={styles.summary} testID="daylight">
      <Icon name={ICONS[daylight.state]} size={20} color="secondaryText" />
      {"endsAt" in daylight ? (
        <View>
          <Text
            variant="captionStrong"
            isTabular
            aria-label={t(`trek.daylight.${daylight.state}`, { time: formatTime(daylight.endsAt) })}
          >
            {formatTime(daylight.endsAt)}
          </Text>
          <Text color="secondaryText" isTabular style={styles.remainingTime}>
            {t(daylight.state === "day" ? "trek.daylight.timeLeft" : "trek.daylight.timeUntil", {
              duration: formatRoundedDuration(Math.max(60_000, daylight.endsAt - timeMs)),
            })}
          </Text>
        </View>
      ) : (
        <Text variant="captionStrong">{t(`trek.daylight.${daylight.state}`)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  remainingTime: { fontSize: 11, lineHeight: 14 },
});
