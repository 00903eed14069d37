/** OpenStreetMap tags, which the `routing` tile layer carries verbatim. */
export type Tags = Partial<Record<string, string>>;

export type WayKind =
  "majorRoad" | "street" | "service" | "track" | "footway" | "crossing" | "path" | "stairs" | "ferry";

/** A way that a pedestrian may use. */
export interface Way {
  kind: WayKind;
  name: string | null;
  /** The waymarked route that the way is part of. */
  trailName: string | null;
  /** 1 to 6 on the SAC hiking scale, or 0 when ungraded. */
  grade: number;
  /** Above 0 on a bridge, below 0 in a tunnel. */
  level: number;
  /** 1 when it may be walked only in its own direction, -1 only against it, 0 in both. */
  onewayDirection: number;
  /** Open only to those who have business there, such as a private road or a driveway. */
  isRestricted: boolean;
  costPerMetre: number;
}

export function isRoad({ kind }: Pick<Way, "kind">): boolean {
  return kind === "majorRoad" || kind === "street";
}
