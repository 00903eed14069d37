import type { TileAddress } from "@/domain/regions/region";
import type { Way } from "../walking/way";
import type { GridPoint } from "./grid";

/** A junction, a way's end, a barrier, or the point at which a way crosses the tile's border. */
export interface GraphNode {
  /** Unique within its tile, from 0 to `nodeCount` - 1. */
  index: number;
  point: GridPoint;
  /** The head of a linked list, which `getNextEdge` follows. It takes far less memory than an array per node. */
  firstEdge: Edge | null;
  /** Infinite for a barrier that cannot be passed. */
  barrierCost: number;
  isOnBorder: boolean;
}

/** The part of a way between two nodes. It runs from `start` to `end`, in the way's own direction. */
export interface Edge {
  start: GraphNode;
  end: GraphNode;
  nextAtStart: Edge | null;
  nextAtEnd: Edge | null;
  /** Shared by the edges of one line. This edge covers `startIndex` to `endIndex`, inclusive. */
  linePoints: GridPoint[];
  startIndex: number;
  endIndex: number;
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
  nodeCount: number;
  /** The measure of the graph's memory use. */
  pointCount: number;
}

/** Awaited between small units of work. It yields to the event loop when due, and rejects after cancellation. */
export type YieldOrAbort = () => Promise<void>;

export interface GraphSource {
  /** A tile that this request has already loaded, without the cost of an `await`. */
  getLoadedTile: (address: TileAddress) => TileGraph | undefined;
  /** A tile without data has an empty graph. Rejects when the request has reached a limit. */
  loadTile: (address: TileAddress) => Promise<TileGraph>;
  yieldOrAbort: YieldOrAbort;
}
