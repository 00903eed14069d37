import { languageAtom } from "@/atoms/device-atoms";
import { liveFixAtom } from "@/atoms/location-atoms";
import { guidanceAtom } from "@/atoms/navigation-atoms";
import type { Fix } from "@/domain/location/fix";
import {
  createGuidance,
  type Guidance,
  measureTravel,
  reduceGuidance,
  replacePlan,
} from "@/domain/navigation/guidance";
import type { GuidancePlan } from "@/domain/navigation/guidance-plan";
import type { Announcer } from "@/ports/announcer";
import type { Router } from "@/ports/router";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";
import { createGuidanceStorage } from "./guidance-storage";
import { createPrompter } from "./prompter";
import { createRerouter } from "./rerouter";
import { translateGuidance } from "./translate-guidance";

/** After this long, an arrival that nobody dismissed stops occupying the screen and the glasses. */
const ARRIVAL_DISPLAY_MS = 5 * 60_000;

export interface GuidanceDependencies {
  location: LocationService;
  router: Router;
  announcer: Announcer;
}

interface GuidanceRunner {
  /** Replaces any running guidance. */
  startGuidance: (plan: GuidancePlan) => void;
  endGuidance: () => void;
}

/** Feeds fixes to the reducer and acts on the result. It continues guidance that an earlier process left running. */
export async function createGuidanceRunner(
  context: ServiceContext,
  { location, router, announcer }: GuidanceDependencies,
): Promise<GuidanceRunner> {
  const { store, scheduler } = context;
  const storage = createGuidanceStorage(context);
  const prompter = createPrompter(context, announcer);
  const rerouter = createRerouter(context, router, (plan) => {
    const guidance = store.get(guidanceAtom);
    if (guidance) runGuidance(replacePlan(guidance, plan));
  });
  const locationRequest = location.createRequest("background");
  const arrivalTimer = scheduler.createTimer();

  function stopTracking(): void {
    locationRequest.release();
    rerouter.cancelReroute();
    storage.clearGuidance();
  }

  function applyFix(previousGuidance: Guidance, fix: Fix): void {
    const guidance = reduceGuidance(previousGuidance, fix);
    store.set(guidanceAtom, guidance);
    prompter.announceGuidance(guidance, fix);
    if (guidance.navState.state === "arrived") {
      stopTracking();
      arrivalTimer.restart(ARRIVAL_DISPLAY_MS, endGuidance);
    } else {
      rerouter.checkGuidance(guidance, fix);
      storage.saveGuidance(guidance);
    }
  }

  function runGuidance(guidance: Guidance): void {
    arrivalTimer.cancel();
    rerouter.cancelReroute();
    prompter.resetPrompts();
    locationRequest.acquire();

    const fix = store.get(liveFixAtom);
    if (fix) return applyFix(guidance, fix);
    store.set(guidanceAtom, guidance);
    storage.saveGuidance(guidance);
  }

  function endGuidance(): void {
    arrivalTimer.cancel();
    prompter.resetPrompts();
    stopTracking();
    store.set(guidanceAtom, null);
  }

  location.subscribeToFixes((event) => {
    const guidance = store.get(guidanceAtom);
    if (!guidance || guidance.navState.state === "arrived") return;
    applyFix(event.isProvisional ? guidance : measureTravel(guidance, event), event.fix);
  });

  store.sub(languageAtom, () => {
    store.set(guidanceAtom, (guidance) => guidance && translateGuidance(guidance, store.get(languageAtom)));
  });

  const restoredGuidance = await storage.loadGuidance();
  if (restoredGuidance) runGuidance(translateGuidance(restoredGuidance, store.get(languageAtom)));

  return { startGuidance: (plan) => runGuidance(createGuidance(plan)), endGuidance };
}
