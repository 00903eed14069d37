import type { Guidance } from "@/domain/navigation/guidance";
import type { Language } from "@/domain/settings/language";
import { i18n } from "@/i18n";
import { formatInstruction } from "@/services/routing/format-instruction";

/** A route's instructions are in the language of its request, which a voice in another language cannot pronounce. */
export function translateGuidance(guidance: Guidance, language: Language): Guidance {
  const { plan } = guidance;
  if (plan.kind !== "route") return guidance;

  const t = i18n.getFixedT(language);
  const steps = plan.steps.map((step, index) => ({
    ...step,
    instruction: formatInstruction(t, step, plan.steps[index - 1]?.name ?? null),
  }));
  return { ...guidance, plan: { ...plan, steps } };
}
