import type { Coordinates } from "@/domain/geo/coordinates";
import type { RawRoute } from "@/domain/routing/raw-route";
import type { Route } from "@/domain/routing/route";
import { assembleRoute } from "@/domain/routing/steps/assemble-route";
import type { Language } from "@/domain/settings/language";
import { i18n } from "@/i18n";
import { formatInstruction } from "./format-instruction";

/** The function from `getFixedT` takes twice as long per call, which adds up over a long route. */
const TRANSLATORS = { en: i18n.cloneInstance({ lng: "en" }), fi: i18n.cloneInstance({ lng: "fi" }) };

interface RouteOptions {
  from: Coordinates;
  to: Coordinates;
  lang: Language;
  fetchedAt: number;
}

/** The last stage of both routers, so that their steps are condensed and worded alike. */
export function buildRoute(rawRoute: RawRoute, { from, to, lang, fetchedAt }: RouteOptions): Route {
  const { t } = TRANSLATORS[lang];
  const route = assembleRoute(rawRoute, from, to);
  const steps = route.steps.map((step, index) => {
    const previousStep = route.steps[index - 1];
    return { ...step, instruction: formatInstruction(t, step, previousStep ? previousStep.name : rawRoute.startName) };
  });
  return { ...route, steps, fetchedAt };
}
