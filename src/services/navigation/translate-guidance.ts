import type { Guidance } from "@/domain/navigation/guidance";
import type { Language } from "@/domain/settings/language";
import { formatTurns } from "@/services/routing/build-route";

/** A route's instructions are in the language of its request, which a voice in another language cannot pronounce. */
export function translateGuidance(guidance: Guidance, language: Language): Guidance {
  const { plan } = guidance;
  if (plan.kind !== "route") return guidance;
  return { ...guidance, plan: { ...plan, ...formatTurns(plan, language) } };
}
