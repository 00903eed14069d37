import type { Coordinates } from "@/domain/geo/coordinates";
import type { Route, RouteOrigin } from "@/domain/routing/route";
import type { Language } from "@/domain/settings/language";
import type { Settings } from "@/domain/settings/settings";

export interface Router {
  /** Rejects with `RoutingError`, also when a server takes over 10 s, or with `AbortError` once `signal` aborts. */
  route: (
    from: RouteOrigin,
    to: Coordinates,
    mode: Settings["travelMode"],
    lang: Language,
    signal?: AbortSignal,
  ) => Promise<Route>;
}
