import { getLineBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/geo/coordinates";
import { NO_INSETS } from "@/domain/map/camera";
import { createLineFeatures, createPointFeatures, createTraceEndFeatures } from "@/domain/map/overlay-features";
import { MapCanvas } from "./map-canvas";

/** Keeps the trace above the credit. */
const CAMERA_PADDING = { ...NO_INSETS, bottom: 16 };

interface Props {
  segments: Coordinates[][];
  dimmedSegments?: Coordinates[][];
  cursor?: Coordinates | null;
}

/** A map that fills its parent and fits a stored trace. `dimmedSegments` are the parts that a trim would remove. */
export function TraceMap({ segments, dimmedSegments, cursor = null }: Props) {
  const bounds = getLineBounds([...segments, ...(dimmedSegments ?? [])].flat());
  return (
    <MapCanvas
      target={bounds && { kind: "bounds", bounds }}
      cameraPadding={CAMERA_PADDING}
      overlays={{
        dimmedTrace: createLineFeatures(dimmedSegments ?? []),
        storedTrace: createLineFeatures(segments),
        traceEnds: createTraceEndFeatures(segments),
        cursor: createPointFeatures(cursor),
      }}
    />
  );
}
