import { createGuidance, getGuidanceProgress, type Guidance } from "@/domain/navigation/guidance";
import type { GuidancePlan } from "@/domain/navigation/guidance-plan";
import { DAY_MS } from "@/domain/units/durations";
import type { ServiceContext } from "@/services/service-context";
import {
  deleteGuidance,
  loadGuidancePlan,
  loadGuidanceProgress,
  saveGuidancePlan,
  saveGuidanceProgress,
} from "@/storage/guidance-repository";
import { logError } from "@/utils/log-error";

const SAVE_INTERVAL_MS = 10_000;

/** Long enough for a night with the phone switched off. Anything older was abandoned. */
const MAX_RESTORE_AGE_MS = DAY_MS;

interface GuidanceStorage {
  /** Saves a new plan at once, and progress at intervals. */
  saveGuidance: (guidance: Guidance) => void;
  loadGuidance: () => Promise<Guidance | null>;
  clearGuidance: () => void;
}

/** A storage failure is only logged: guidance continues from memory, and the next save tries again. */
export function createGuidanceStorage({ database, clock }: ServiceContext): GuidanceStorage {
  let storedPlan: GuidancePlan | null = null;
  let lastSave: { plan: GuidancePlan; monotonicMs: number } | null = null;

  async function writeGuidance(guidance: Guidance): Promise<void> {
    await database.runTransaction(async (transaction) => {
      if (guidance.plan !== storedPlan) await saveGuidancePlan(transaction, guidance.plan);
      await saveGuidanceProgress(transaction, { ...getGuidanceProgress(guidance), savedAt: clock.getTimeMs() });
    });
    storedPlan = guidance.plan;
  }

  return {
    saveGuidance(guidance) {
      const monotonicMs = clock.getMonotonicMs();
      if (lastSave?.plan === guidance.plan && monotonicMs - lastSave.monotonicMs < SAVE_INTERVAL_MS) return;
      lastSave = { plan: guidance.plan, monotonicMs };
      writeGuidance(guidance).catch(logError);
    },
    async loadGuidance() {
      try {
        const progress = await loadGuidanceProgress(database);
        if (!progress) return null;
        if (clock.getTimeMs() - progress.savedAt > MAX_RESTORE_AGE_MS) {
          await database.runTransaction(deleteGuidance);
          return null;
        }
        storedPlan = await loadGuidancePlan(database);
        return storedPlan && createGuidance(storedPlan, progress);
      } catch (error) {
        logError(error);
        return null;
      }
    },
    clearGuidance() {
      storedPlan = null;
      lastSave = null;
      database.runTransaction(deleteGuidance).catch(logError);
    },
  };
}
