import { i18n } from "@/i18n";

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const;

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** "Saturday morning trek", in the device's time zone. Weekdays are translated because Finnish inflects them. */
export function getDefaultTraceName(startedAt: number): string {
  // On Hermes, `Date` stays in the time zone of the launch.
  const localText = new Date(startedAt).toLocaleString("en-GB", { weekday: "long", hour: "2-digit", hourCycle: "h23" });
  const weekdayKey = WEEKDAYS.find((key) => localText.toLowerCase().includes(key)) ?? "sunday";
  const hour = Number(/\d+/.exec(localText)?.[0]);
  return i18n.t(`trip.defaultName.${getDayPeriod(hour)}`, { weekday: i18n.t(`trip.defaultNameWeekday.${weekdayKey}`) });
}
