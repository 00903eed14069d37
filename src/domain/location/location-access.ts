export interface LocationAccess {
  permission: "undetermined" | "denied" | "foreground" | "background";
  /** False for an approximate grant, whose fixes are all too inaccurate to use. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
  /** True while a request for background permission would still show the system's prompt. */
  canRequestBackground: boolean;
}

export type LocationBlocker = "undetermined" | "denied" | "servicesOff" | "approximate";

/** The first thing that the user must change before fixes can arrive, or null when there is none. */
export function findLocationBlocker({
  permission,
  isPrecise,
  areServicesEnabled,
}: LocationAccess): LocationBlocker | null {
  if (!areServicesEnabled) return "servicesOff";
  if (permission === "undetermined" || permission === "denied") return permission;
  return isPrecise ? null : "approximate";
}

export function isSameAccess(a: LocationAccess, b: LocationAccess): boolean {
  return (
    a.permission === b.permission &&
    a.isPrecise === b.isPrecise &&
    a.areServicesEnabled === b.areServicesEnabled &&
    a.canRequestBackground === b.canRequestBackground
  );
}
