import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";

// SKELETON. Keep emitFix and setAccess.
export function createFakeLocationProvider() {
  let access: LocationAccess = {
    permission: "background",
    isPrecise: true,
    areServicesEnabled: true,
    canRequestBackground: false,
  };
  let handleFix = async (_fix: Fix) => {};
  return {
    getAccess: async () => access,
    setFixHandler: (handler: typeof handleFix) => {
      handleFix = handler;
    },
    emitFix: (fix: Fix) => handleFix(fix),
    setAccess: (changes: Partial<LocationAccess>) => {
      access = { ...access, ...changes };
    },
  };
}
