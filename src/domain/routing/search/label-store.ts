import type { Edge, GraphNode, TileGraph } from "../graph/graph";

/** The cheapest known way to `node`, which arrives along `edge`. */
export interface Label {
  node: GraphNode;
  edge: Edge;
  direction: number;
  cost: number;
  previous: Label | null;
  /** True once it has been expanded, or replaced by a cheaper label. */
  isClosed: boolean;
  /** The labels of the tile that holds `node`, and therefore its neighbours too. */
  tileLabels: TileLabels;
}

/** Each frontier's labels by `GraphNode.index`, which is faster than a `Map` by node. */
export interface TileLabels {
  forward: (Label | undefined)[];
  backward: (Label | undefined)[];
}

export type LabelStore = ReturnType<typeof createLabelStore>;

/** The labels of one search. They are not kept on the nodes, because concurrent searches share cached tiles. */
export function createLabelStore() {
  const labelsByTile = new Map<TileGraph, TileLabels>();

  function getTileLabels(tile: TileGraph): TileLabels {
    let tileLabels = labelsByTile.get(tile);
    if (!tileLabels) {
      tileLabels = { forward: new Array<Label>(tile.nodeCount), backward: new Array<Label>(tile.nodeCount) };
      labelsByTile.set(tile, tileLabels);
    }
    return tileLabels;
  }

  return { getTileLabels };
}
