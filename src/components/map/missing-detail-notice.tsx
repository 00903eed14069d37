import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { MissingDetailCause } from "@/hooks/use-map-detail";
import { MapNotice } from "./map-notice";

export function MissingDetailNotice({ cause }: { cause: MissingDetailCause }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MapNotice
      icon={cause === "tileSourceFailing" ? "cloud-off-outline" : "map-search-outline"}
      message={t(`map.missingDetail.${cause}`)}
      action={{ label: t("map.layers.offlineMaps"), onPress: () => navigation.navigate("OfflineMaps") }}
      testID="map-missing-detail"
    />
  );
}
