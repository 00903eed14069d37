// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./locales/en";
import { fi } from "./locales/fi";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Services call `i18n.t`. Components call `useTranslation`, which also renders again when the language changes. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, fi: { translation: fi } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // The output is never interpreted as HTML.
  interpolation: { escapeValue: false },
});
