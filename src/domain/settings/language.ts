export type Language = "en" | "fi";

const FALLBACK_LOCALE = "en-GB";

/** The device's BCP 47 tag when its language is English or Finnish, otherwise British English. */
export function resolveLocale(deviceLocale: string): string {
  return /^(en|fi)(-|$)/.test(deviceLocale) ? deviceLocale : FALLBACK_LOCALE;
}

export function getLanguage(locale: string): Language {
  return resolveLocale(locale).startsWith("fi") ? "fi" : "en";
}
