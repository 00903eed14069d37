import { useAtom } from "jotai";
import { useEffect } from "react";
import { hasOpenedGeoUrlAtom } from "@/atoms/destination-atoms";
import { useOpenTab } from "./use-open-tab";

/** Opens the Navigate tab when the app receives a `geo:` URL, including the one that launched it. */
export function useGeoUrlRedirect(): void {
  const [hasOpenedGeoUrl, setHasOpenedGeoUrl] = useAtom(hasOpenedGeoUrlAtom);
  const openTab = useOpenTab();

  useEffect(() => {
    if (!hasOpenedGeoUrl) return;
    setHasOpenedGeoUrl(false);
    openTab("Navigate");
  }, [hasOpenedGeoUrl, setHasOpenedGeoUrl, openTab]);
}
