import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { MissingDetailCause } from "@/domain/map/detail-sources";
import { MapNotice } from "./map-notice";

const ICONS = {
  notCovered: "map-search-outline",
  tileSourceFailing: "cloud-off-outline",
  zoomTooLow: "magnify-plus-outline",
} as const;

export function MissingDetailNotice({ cause }: { cause: MissingDetailCause }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t("map.layers.offlineMaps"), onPress: () => navigation.navigate("OfflineMaps") };
  return (
    <MapNotice
      icon={ICONS[cause]}
      message={t(`map.missingDetail.${cause}`)}
      action={cause === "zoomTooLow" ? undefined : action}
      testID="map-missing-detail"
    />
  );
}
