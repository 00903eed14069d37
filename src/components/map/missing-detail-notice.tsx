import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { MissingDetailCause } from "@/domain/map/detail-sources";
import { useRuntime } from "@/hooks/use-runtime";
import { MapNotice } from "./map-notice";

export function MissingDetailNotice({ cause, isDocked }: { cause: MissingDetailCause; isDocked?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map } = useRuntime();
  const openMaps = { label: t("map.layers.offlineMaps"), onPress: () => navigation.navigate("OfflineMaps") };
  const allowTileSource = { label: t("map.missingDetail.allowTileSource"), onPress: map.allowTileSourceInRegions };
  const variants = {
    notCovered: { icon: "map-search-outline", action: openMaps },
    tileSourceNotAllowed: { icon: "map-search-outline", action: allowTileSource },
    tileSourceFailing: { icon: "cloud-off-outline", action: openMaps },
    zoomTooLow: { icon: "magnify-plus-outline" },
  } as const;
  return (
    <MapNotice
      {...variants[cause]}
      message={t(`map.missingDetail.${cause}`)}
      isDocked={isDocked}
      testID="map-missing-detail"
    />
  );
}
