import type { Coordinates } from "@/domain/geo/coordinates";
import type { RawRoute } from "@/domain/routing/raw-route";
import type { Route, Step } from "@/domain/routing/route";
import { assembleRoute, type RouteWithoutText, type StepWithoutText } from "@/domain/routing/steps/assemble-route";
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

export function addInstructions(steps: StepWithoutText[], lang: Language, startName: Route["startName"]): Step[] {
  const { t } = TRANSLATORS[lang];
  return steps.map((step, index) => {
    const previousStep = steps[index - 1];
    return { ...step, instruction: formatInstruction(t, step, previousStep ? previousStep.name : startName) };
  });
}

export function formatTurns(
  { startTurn, steps, startName }: Pick<RouteWithoutText, "startTurn" | "steps" | "startName">,
  lang: Language,
): Pick<Route, "startTurn" | "steps"> {
  return {
    startTurn: startTurn && { ...startTurn, instruction: formatInstruction(TRANSLATORS[lang].t, startTurn, startName) },
    steps: addInstructions(steps, lang, startTurn ? startTurn.name : startName),
  };
}

/** The last stage of both routers, so that their steps are condensed and formatted alike. */
export function buildRoute(rawRoute: RawRoute, { from, to, lang, fetchedAt }: RouteOptions): Route {
  const route = assembleRoute(rawRoute, from, to);
  return { ...route, ...formatTurns(route, lang), fetchedAt };
}
