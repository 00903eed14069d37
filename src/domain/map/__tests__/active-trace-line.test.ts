import { range } from "d3-array";
import { MAX_OVERVIEW_VERTEX_COUNT } from "@/domain/traces/overview";
import type { TracePoint } from "@/domain/traces/trace";
import { createMeanderPoint } from "@dev/map/meander-points";
import { createFix } from "@dev/trip/synthetic-fixes";
import { createActiveTraceLineBuilder, extendTail, MAX_TAIL_POINT_COUNT } from "../active-trace-line";

function createPoints(startSeq: number, endSeq: number): TracePoint[] {
  return range(startSeq, endSeq).map(createMeanderPoint);
}

function createBuilder(points: TracePoint[]) {
  const builder = createActiveTraceLineBuilder();
  builder.addPoints(points);
  return builder;
}

it("starts a new line for each segment", () => {
  const points = createPoints(0, 5).map((point) => ({ ...point, segment: point.seq < 3 ? 0 : 1 }));

  expect(createBuilder(points).getLine().tail).toEqual([points.slice(0, 3), points.slice(3)]);
});

it("leaves the history untouched until the tail overflows", () => {
  const builder = createBuilder(createPoints(0, 1000));
  const { history } = builder.getLine();

  builder.addPoints(createPoints(1000, 1000 + MAX_TAIL_POINT_COUNT - 1));

  expect(builder.getLine().history).toBe(history);
});

it("starts the tail where the history ends", () => {
  const { history, tail } = createBuilder(createPoints(0, MAX_TAIL_POINT_COUNT + 1)).getLine();
  const { lat, lon } = createMeanderPoint(MAX_TAIL_POINT_COUNT);

  expect([history.flat().at(-1), ...tail.flat()]).toMatchObject([
    { lat, lon },
    { lat, lon },
  ]);
});

it("has bounded geometry after 144,000 points", () => {
  const builder = createActiveTraceLineBuilder();
  for (const startSeq of range(0, 144_000, 150)) builder.addPoints(createPoints(startSeq, startSeq + 150));

  const { history, tail } = builder.getLine();

  expect([...history, ...tail].flat().length).toBeLessThanOrEqual(MAX_OVERVIEW_VERTEX_COUNT + MAX_TAIL_POINT_COUNT);
});

it("has local bounds across the antimeridian", () => {
  const points = [179.999, -179.999].map((lon, seq) => ({ ...createMeanderPoint(seq), lat: 0, lon }));

  expect(createBuilder(points).getLine().bounds).toEqual([179.999, 0, expect.closeTo(180.001, 6), 0]);
});

describe("between logged points", () => {
  const lastPoint = { ...createMeanderPoint(0), ts: 0 };

  it("reaches a fix within the longest logging interval", () => {
    const fix = createFix({ ts: 30_000 });

    expect(extendTail([[lastPoint]], fix)).toEqual([[lastPoint, fix]]);
  });

  it("does not reach a later fix", () => {
    expect(extendTail([[lastPoint]], createFix({ ts: 30_001 }))).toEqual([[lastPoint]]);
  });
});
