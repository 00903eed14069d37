import type { Edge, GraphNode } from "./graph";
import type { GridPoint } from "./grid";

/** The edge after `edge` in the list of `node`. */
export function getNextEdge(node: GraphNode, edge: Edge): Edge | null {
  return edge.start === node ? edge.nextAtStart : edge.nextAtEnd;
}

function appendEdge(node: GraphNode, edge: Edge): void {
  let lastEdge = null;
  for (let next = node.firstEdge; next; next = getNextEdge(node, next)) lastEdge = next;

  if (!lastEdge) node.firstEdge = edge;
  else if (lastEdge.start === node) lastEdge.nextAtStart = edge;
  else lastEdge.nextAtEnd = edge;
}

/** Adds `edge` to the lists of its nodes. A loop is listed once. */
export function linkEdge(edge: Edge): void {
  appendEdge(edge.start, edge);
  if (edge.end !== edge.start) appendEdge(edge.end, edge);
}

export function listEdges(node: GraphNode): Edge[] {
  const edges = [];
  for (let edge = node.firstEdge; edge; edge = getNextEdge(node, edge)) edges.push(edge);
  return edges;
}

/** A new array, from `start` to `end`. */
export function getEdgePoints({ linePoints, startIndex, endIndex }: Edge): GridPoint[] {
  return linePoints.slice(startIndex, endIndex + 1);
}
