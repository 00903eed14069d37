import type { TileAddress } from "@/domain/regions/region";
import type { Way } from "../walking/way";
import type { GridPoint } from "./grid";

/** A junction, a way's end, a barrier, or the point at which a way crosses the tile's border. */
export interface GraphNode {
  point: GridPoint;
  edges: Edge[];
  /** Infinite for a barrier that cannot be passed. */
  barrierCost: number;
  isOnBorder: boolean;
}

/** The part of a way between two nodes. `points` runs from `start` to `end`, in the way's own direction. */
export interface Edge {
  start: GraphNode;
  end: GraphNode;
  points: GridPoint[];
  lengthM: number;
  way: Way;
  tile: TileGraph;
}

/** It refers to no other tile, so each tile can be cached and evicted by itself. */
export interface TileGraph {
  address: TileAddress;
  metresPerUnit: number;
  edges: Edge[];
  borderNodes: GraphNode[];
  /** The measure of the graph's memory use. */
  pointCount: number;
}

/** Awaited between small units of work. It yields to the event loop when due, and rejects after cancellation. */
export type YieldOrAbort = () => Promise<void>;

export interface GraphSource {
  /** A tile without data has an empty graph. Rejects when the request has reached a limit. */
  loadTile: (address: TileAddress) => Promise<TileGraph>;
  yieldOrAbort: YieldOrAbort;
}
