import {
  type FollowEvent,
  type FollowSubjects,
  getFollowTarget,
  INITIAL_FOLLOW_STATE,
  reduceFollowState,
} from "../follow";

const POSITION = { lat: 60, lon: 26 };
const SUBJECTS: FollowSubjects = {
  position: POSITION,
  activeTraceBounds: [24, 60, 25, 61],
  storedTraceBounds: [9, 47, 10, 48],
  defaultZoom: 15,
};

function getTargetAfter(events: FollowEvent[], subjects: Partial<FollowSubjects> = {}) {
  return getFollowTarget(events.reduce(reduceFollowState, INITIAL_FOLLOW_STATE), { ...SUBJECTS, ...subjects });
}

it("follows the position at first", () => {
  expect(getTargetAfter([])).toEqual({ kind: "point", point: POSITION, zoom: 15 });
});

it("has no target before the first fix", () => {
  expect(getTargetAfter([], { position: null })).toBeNull();
});

it("fits the active trace together with the position", () => {
  expect(getTargetAfter([{ type: "selectMode", mode: "activeTrace" }])).toEqual({
    kind: "bounds",
    bounds: [24, 60, 26, 61],
  });
});

it("follows the position while there is no active trace", () => {
  const target = getTargetAfter([{ type: "selectMode", mode: "activeTrace" }], { activeTraceBounds: null });

  expect(target).toMatchObject({ point: POSITION });
});

it("fits a stored trace without the position", () => {
  expect(getTargetAfter([{ type: "selectMode", mode: "storedTrace" }])).toEqual({
    kind: "bounds",
    bounds: [9, 47, 10, 48],
  });
});

it("resumes the mode that a gesture suspended", () => {
  const target = getTargetAfter([
    { type: "selectMode", mode: "storedTrace" },
    { type: "gesture" },
    { type: "resume", zoom: 13 },
  ]);

  expect(target).toMatchObject({ bounds: SUBJECTS.storedTraceBounds });
});

it.each([
  [11, 11],
  [10.9, 15],
])("resumes from zoom %f at zoom %f", (zoom, expectedZoom) => {
  expect(getTargetAfter([{ type: "gesture" }, { type: "resume", zoom }])).toMatchObject({ zoom: expectedZoom });
});

describe("a requested target", () => {
  const target = { kind: "point", point: { lat: 47, lon: 9 }, zoom: 12 } as const;

  it("is shown instead of the position", () => {
    expect(getTargetAfter([{ type: "showTarget", target }])).toBe(target);
  });

  it("is released by a gesture", () => {
    expect(getTargetAfter([{ type: "showTarget", target }, { type: "gesture" }])).toBeNull();
  });
});
