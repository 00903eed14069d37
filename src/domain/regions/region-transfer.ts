import type { RegionDescription } from "./region";
import type { RegionFailure } from "./region-error";

export type RegionImport =
  | { status: "copying" | "checking"; fileName: string; fraction: number }
  | { status: "failed"; fileName: string; failure: RegionFailure };

/** A download as it is stored. `completedTileCount` is for display: the tile file tells what is left to request. */
export interface DownloadProgress {
  region: RegionDescription;
  tileSourceUrl: string;
  completedTileCount: number;
}

export interface RegionDownload extends DownloadProgress {
  status: "downloading" | "indexing" | "paused";
  /** Why the download paused by itself. */
  failure: RegionFailure | null;
  sizeBytes: number;
}

/** Tiles of the server's new map would not match those that are already stored. */
export function canResumeDownload({ status, failure }: RegionDownload): boolean {
  return status === "paused" && failure !== "sourceChanged";
}

export interface DownloadPlan {
  region: Omit<RegionDescription, "id" | "name">;
  tileSourceUrl: string;
  tileCount: number;
  estimatedBytes: number;
  /** The most prominent place in the area, when the sampled tiles name one. */
  suggestedName: string | null;
}

export type DownloadEstimate =
  | { status: "ready"; plan: DownloadPlan }
  | { status: "tooManyTiles"; tileCount: number }
  | { status: "insufficientStorage"; estimatedBytes: number; availableBytes: number }
  | { status: "failed"; failure: RegionFailure };
