import { type AltitudeProfile, extendAltitudeProfile } from "../altitude-profile";

it("keeps its identity until the next sample is due", () => {
  const profile = extendAltitudeProfile([], 0, 400);

  expect(extendAltitudeProfile(profile, 9, 401)).toBe(profile);
});

it("spans a 500 km trip with at most 120 samples", () => {
  let profile: AltitudeProfile = [];
  for (let distanceM = 0; distanceM <= 500_000; distanceM += 20)
    profile = extendAltitudeProfile(profile, distanceM, 400);

  expect(profile.length).toBeLessThanOrEqual(120);
  expect(profile[0]?.[0]).toBe(0);
  expect(profile.at(-1)?.[0]).toBeGreaterThan(495_000);
});
