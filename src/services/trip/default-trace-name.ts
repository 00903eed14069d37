import { i18n } from "@/i18n";

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const;

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** "Saturday morning trek", in the device's time zone. Weekdays are translated because Finnish inflects them. */
export function getDefaultTraceName(startedAt: number): string {
  const date = new Date(startedAt);
  const weekday = i18n.t(`trip.defaultNameWeekday.${WEEKDAYS[date.getDay()] ?? "sunday"}`);
  return i18n.t(`trip.defaultName.${getDayPeriod(date.getHours())}`, { weekday });
}
