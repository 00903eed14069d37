/** Formats Unix milliseconds in the device's time zone. */
export function createDateFormatter(locale: string, uses24HourClock: boolean | null) {
  /** Constructing an Intl.DateTimeFormat is slow on Hermes, and an instance keeps the time zone it was created in. */
  function createFormatFunction(options: Intl.DateTimeFormatOptions) {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (timeMs: number): string => (dateFormat ??= new Intl.DateTimeFormat(locale, options)).format(timeMs);
  }

  const hourCycle = uses24HourClock ? "h23" : "h12";
  return {
    /** "19:48". */
    formatTime: createFormatFunction({
      hour: "numeric",
      minute: "2-digit",
      ...(uses24HourClock !== null && { hourCycle }),
    }),
    /** "Sat 12 Sep". */
    formatDay: createFormatFunction({ weekday: "short", day: "numeric", month: "short" }),
    /** "12 Sept". */
    formatDayAndMonth: createFormatFunction({ day: "numeric", month: "short" }),
    /** "12 September 2026". */
    formatDate: createFormatFunction({ day: "numeric", month: "long", year: "numeric" }),
    /** "September 2026". */
    formatMonth: createFormatFunction({ month: "long", year: "numeric" }),
  };
}
