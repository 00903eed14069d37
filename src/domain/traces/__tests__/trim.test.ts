import { moveTrimHandle, sliceSegments } from "../trim";

describe("moveTrimHandle", () => {
  const fullRange = { firstSeq: 10, lastSeq: 90 };
  const keptRange = { firstSeq: 30, lastSeq: 60 };

  it.each([
    ["moves to the nearest point", "firstSeq", 40.6, 41],
    ["stops at the trace's start", "firstSeq", -5, 10],
    ["stops at the trace's end", "lastSeq", 200, 90],
    ["keeps the start before the end", "firstSeq", 80, 59],
    ["keeps the end after the start", "lastSeq", 0, 31],
  ] as const)("%s", (_title, handle, seq, expectedSeq) => {
    expect(moveTrimHandle(keptRange, handle, seq, fullRange)).toEqual({ ...keptRange, [handle]: expectedSeq });
  });
});

describe("sliceSegments", () => {
  const createVertex = (seq: number) => ({ seq, lat: 60, lon: 25 + seq / 1000 });
  const segments = [[0, 10, 20].map(createVertex), [21, 30, 40].map(createVertex)];

  it.each([
    ["cuts between two vertices", 4, 15, ["4,10,15"]],
    ["does not repeat a vertex at which it cuts", 10, 20, ["10,20"]],
    ["keeps the gap between segments", 15, 35, ["15,20", "21,30,35"]],
    ["is empty when the cuts coincide", 10, 10, []],
  ])("%s", (_title, startSeq, endSeq, expectedSeqs) => {
    const slice = sliceSegments(segments, createVertex(startSeq), createVertex(endSeq));

    expect(slice.map((segment) => segment.map(({ seq }) => seq).join())).toEqual(expectedSeqs);
  });
});
