import {
  createGuidance,
  getGuidanceProgress,
  getTravelState,
  type Guidance,
  restoreTravelState,
} from "@/domain/navigation/guidance";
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
import { deleteTravelState, loadTravelState, saveTravelState } from "@/storage/travel-state-repository";
import { logError } from "@/utils/log-error";

const SAVE_INTERVAL_MS = 10_000;

/** Long enough for a night with the phone switched off. Anything older was abandoned. */
const MAX_RESTORE_AGE_MS = DAY_MS;

interface GuidanceStorage {
  /** Saves a new plan or a turn back at once, and progress at intervals. */
  saveGuidance: (guidance: Guidance) => void;
  loadGuidance: () => Promise<Guidance | null>;
  clearGuidance: () => void;
}

/** A storage failure is only logged: guidance continues from memory, and the next save tries again. */
export function createGuidanceStorage({ database, keyValueStore, clock }: ServiceContext): GuidanceStorage {
  let storedPlan: GuidancePlan | null = null;
  let lastSave: { guidance: Guidance; monotonicMs: number } | null = null;

  function isSaveDue({ plan, navState }: Guidance): boolean {
    return (
      plan !== lastSave?.guidance.plan ||
      navState.hasTurnedBack !== lastSave.guidance.navState.hasTurnedBack ||
      clock.getMonotonicMs() - lastSave.monotonicMs >= SAVE_INTERVAL_MS
    );
  }

  async function writeGuidance(guidance: Guidance): Promise<void> {
    const savedAt = clock.getTimeMs();
    await database.runTransaction(async (transaction) => {
      if (guidance.plan !== storedPlan) await saveGuidancePlan(transaction, guidance.plan);
      await saveGuidanceProgress(transaction, { ...getGuidanceProgress(guidance), savedAt });
    });
    storedPlan = guidance.plan;
    await saveTravelState(keyValueStore, getTravelState(guidance), savedAt);
  }

  async function deleteStoredGuidance(): Promise<void> {
    await database.runTransaction(deleteGuidance);
    await deleteTravelState(keyValueStore);
  }

  return {
    saveGuidance(guidance) {
      if (!isSaveDue(guidance)) return;
      lastSave = { guidance, monotonicMs: clock.getMonotonicMs() };
      writeGuidance(guidance).catch(logError);
    },
    async loadGuidance() {
      try {
        const progress = await loadGuidanceProgress(database);
        if (!progress) return null;
        if (clock.getTimeMs() - progress.savedAt > MAX_RESTORE_AGE_MS) {
          await deleteStoredGuidance();
          return null;
        }
        storedPlan = await loadGuidancePlan(database);
        if (!storedPlan) return null;
        const guidance = createGuidance(storedPlan, progress);
        const travelState = await loadTravelState(keyValueStore, progress.savedAt).catch(logError);
        return travelState ? restoreTravelState(guidance, travelState) : guidance;
      } catch (error) {
        logError(error);
        return null;
      }
    },
    clearGuidance() {
      storedPlan = null;
      lastSave = null;
      deleteStoredGuidance().catch(logError);
    },
  };
}
