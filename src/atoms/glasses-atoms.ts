import { atom } from "jotai";
import { getDisplayContent } from "@/domain/glasses/display/display-content";
import { layOutScreen } from "@/domain/glasses/display/screen-layout";
import {
  type BluetoothState,
  type GlassesConnection,
  type GlassesScan,
  MAX_BRIGHTNESS,
  type PairedGlasses,
  type PairingFailure,
} from "@/domain/glasses/glasses";
import { i18n } from "@/i18n";
import { isAppActiveAtom, languageAtom } from "./device-atoms";
import { liveFixAtom, locationAccessAtom } from "./location-atoms";
import { directionsAtom, travelledDistanceAtom } from "./navigation-atoms";
import { formatterAtom, settingsAtom } from "./settings-atoms";
import { tripAtom } from "./trip-atoms";

export const bluetoothStateAtom = atom<BluetoothState>("unknown");
export const bluetoothProblemAtom = atom((get) => {
  const state = get(bluetoothStateAtom);
  return state === "on" || state === "unknown" ? null : state;
});

export const glassesScanAtom = atom<GlassesScan>({ state: "idle", results: [] });
export const pairedGlassesAtom = atom<PairedGlasses | null>(null);
export const pairingFailureAtom = atom<{ failure: PairingFailure; deviceName: string } | null>(null);
export const glassesConnectionAtom = atom<GlassesConnection>({ state: "disconnected" });
export const glassesBatteryPercentAtom = atom<number | null>(null);

/** The glasses store their brightness, and report it on each connection. */
export const glassesBrightnessAtom = atom(MAX_BRIGHTNESS);

/** For the Dashboard's chip. */
export const glassesStateAtom = atom((get): "notPaired" | "disconnected" | "connecting" | "connected" => {
  if (!get(pairedGlassesAtom)) return "notPaired";
  const { state } = get(glassesConnectionAtom);
  return state === "reconnecting" ? "disconnected" : state;
});

/** True when no fix can come until the user opens the app. */
export const glassesNeedAppAtom = atom(false);

const displayLabelsAtom = atom((get) => {
  const labels = i18n.t("glasses.display", { lng: get(languageAtom), returnObjects: true });
  return get(glassesNeedAppAtom) && !get(isAppActiveAtom) ? { ...labels, noFix: labels.needsApp } : labels;
});

/** Without background permission, iOS can suspend the app before its fix turns stale, leaving an arrow on display. */
const displayedFixAtom = atom((get) =>
  get(isAppActiveAtom) || get(locationAccessAtom).permission === "background" ? get(liveFixAtom) : null,
);

/** What the wearer should see now. The link and the preview both draw it. */
export const glassesScreenAtom = atom((get) => {
  const content = getDisplayContent({
    fix: get(displayedFixAtom),
    trip: get(tripAtom),
    directions: get(settingsAtom).glassesLayout === "dataAndDirections" ? get(directionsAtom) : null,
    travelledDistanceM: get(travelledDistanceAtom),
    formatter: get(formatterAtom),
    labels: get(displayLabelsAtom),
  });
  return layOutScreen(content);
});
