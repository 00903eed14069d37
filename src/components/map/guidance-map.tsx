/** A map that fills its parent, with the route, destination and position. `insets` are covered by other views. */
// SKELETON
export function GuidanceMap(_props: { camera: "courseUp" | "overview"; insets: { top: number; bottom: number } }) {
  return null;
}
