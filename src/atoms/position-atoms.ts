import { atom } from "jotai";
import { formatCoordinates } from "@/domain/coordinates/format-coordinates";
import { roundNumber } from "@/utils/round";
import { lastKnownFixAtom, liveFixAtom } from "./location-atoms";
import { settingsAtom } from "./settings-atoms";

export const livePositionTextAtom = atom((get) => {
  const fix = get(liveFixAtom);
  return fix && formatCoordinates(fix, get(settingsAtom).coordinateFormat).text;
});

/** A hundredth of a degree moves sunset by seconds, so sun times need not be computed at every fix. */
function createCoarseAtom(axis: "lat" | "lon") {
  return atom((get) => {
    const fix = get(lastKnownFixAtom);
    return fix && roundNumber(fix[axis], 2);
  });
}

export const coarseLatAtom = createCoarseAtom("lat");
export const coarseLonAtom = createCoarseAtom("lon");
