import { atom } from "jotai";
import { atomWithReducer } from "jotai/utils";
import type { Coordinates } from "@/domain/geo/coordinates";
import { EMPTY_ACTIVE_TRACE_LINE } from "@/domain/map/active-trace-line";
import type { DetailSource } from "@/domain/map/detail-sources";
import { INITIAL_FOLLOW_STATE, reduceFollowState } from "@/domain/map/follow";
import type { MapAssets } from "@/domain/map/map-assets";
import type { Trace } from "@/domain/traces/trace";

export const mapAssetsAtom = atom<MapAssets | "pending" | "failed">("pending");

/** What the Map tab's camera follows. */
export const followStateAtom = atomWithReducer(INITIAL_FOLLOW_STATE, reduceFollowState);

/** Up to date only while a map is visible. */
export const activeTraceLineAtom = atom(EMPTY_ACTIVE_TRACE_LINE);

/** The stored trace that the Map tab draws, in every follow mode. */
export const shownTraceAtom = atom<{ trace: Trace; segments: Coordinates[][] } | null>(null);

export const droppedPinAtom = atom<Coordinates | null>(null);

/** The outcome of the latest check of the configured tile source. `source` is null until its TileJSON has loaded. */
export const tileSourceCheckAtom = atom<{ source: DetailSource | null } | null>(null);

/** The user's choice to use the tile source in the blank parts of regions. It lasts until the process ends. */
export const isTileSourceAllowedInRegionsAtom = atom(false);
