import type { Destination } from "@/domain/navigation/destination";
import type { ContactPicker } from "@/ports/contact-picker";
import type { Geocoder } from "@/ports/geocoder";
import type { PlaceService } from "@/services/places/place-service";
import type { ServiceContext } from "@/services/service-context";

export interface DestinationService {
  /** Fills in the Navigate screen. */
  selectDestination: (destination: Destination | null) => void;
}

// SKELETON
export async function createDestinationService(
  _context: ServiceContext,
  _dependencies: { geocoder: Geocoder; contactPicker: ContactPicker; places: PlaceService },
): Promise<DestinationService> {
  return { selectDestination() {} };
}
