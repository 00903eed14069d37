import type { Coordinates } from "@/domain/geo/coordinates";
import type { Route, RouteOrigin } from "@/domain/routing/route";
import type { Language } from "@/domain/settings/language";
import type { Settings } from "@/domain/settings/settings";

interface RouteOptions {
  signal?: AbortSignal;
  /** Decides whether a walk that the installed regions cannot complete is sent to the server. By default it is not. */
  confirmServerUse?: () => Promise<boolean>;
  /** Routes a walk on the device even when an end is outside the installed regions. */
  isOnDevice?: boolean;
}

export interface Router {
  /** Rejects with `RoutingError`, also when a server takes over 10 s, or with `AbortError` once `signal` aborts. */
  route: (
    from: RouteOrigin,
    to: Coordinates,
    mode: Settings["travelMode"],
    lang: Language,
    options?: RouteOptions,
  ) => Promise<Route>;
}
