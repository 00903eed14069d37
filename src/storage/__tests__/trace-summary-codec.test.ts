import type { TraceSummary } from "@/domain/traces/summary";
import { decodeSummary, encodeSummary } from "../trace-summary-codec";

const SUMMARY: TraceSummary = {
  segments: [
    [
      { seq: 2, lat: 60.1, lon: 24.9 },
      { seq: 9, lat: 60.2, lon: 24.8 },
    ],
  ],
  profile: [{ seq: 2, lat: 60.1, lon: 24.9, distanceM: 0, altM: null, speedMps: 1.25 }],
  splits: {
    km: [{ distanceM: 1000, movingMs: 800_000, ascentM: 12.5, descentM: 3 }],
    mi: [{ distanceM: 1609.34, movingMs: 1_287_000, ascentM: 20, descentM: 4 }],
    nmi: [],
  },
};

it("decodes the summary that it encoded", () => {
  expect(decodeSummary(encodeSummary(SUMMARY).summaryJson)).toEqual(SUMMARY);
});

it.each([
  ["a seq delta that is a string", "[2,7]", '[2,"7"]'],
  ["a sample with a null latitude", "[2,60.1,", "[2,null,"],
  ["a sample with a missing value", ",1.25]", "]"],
  ["a split with an infinite distance", "[1000,", "[1e999,"],
])("rejects %s", (_description, validText, invalidText) => {
  const summaryJson = encodeSummary(SUMMARY).summaryJson.replace(validText, invalidText);

  expect(decodeSummary(summaryJson)).toBeNull();
});
