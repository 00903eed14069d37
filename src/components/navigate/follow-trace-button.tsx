/** Asks for the direction, starts guidance and opens its screen. Renders nothing where navigation is unsupported. */
// SKELETON
export function FollowTraceButton(_props: { traceId: string }) {
  return null;
}
