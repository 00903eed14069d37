import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  setFixHandler: (handleFix: (fix: Fix) => Promise<void>) => void;
}
