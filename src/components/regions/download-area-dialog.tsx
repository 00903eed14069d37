import type { Bounds } from "@/domain/geo/bounds";

// SKELETON
export function DownloadAreaDialog(_props: { bounds: Bounds; onClose: () => void }) {
  return null;
}
