import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import type { StartFailure } from "@/atoms/navigation-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { Banner } from "@/components/common/banner";
import type { IconName } from "@/components/common/icon";

interface Props {
  failure: StartFailure;
  requiredGrade: number | null;
  onRetry: () => void;
  onStartStraightLine: () => void;
}

export function StartFailureBanner({ failure, requiredGrade, onRetry, onStartStraightLine }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maxHikingDifficulty, travelMode } = useAtomValue(settingsAtom);

  const retry = { label: t("common.retry"), onPress: onRetry };
  const goStraight = { label: t("navigation.useStraightLine"), onPress: onStartStraightLine };
  const openSettings = { label: t("common.openSettings"), onPress: () => navigation.navigate("Settings") };
  const openMaps = { label: t("navigation.openOfflineMaps"), onPress: () => navigation.navigate("OfflineMaps") };
  const variants: Record<StartFailure, { icon: IconName; action: typeof retry }> = {
    noConnection: { icon: "wifi-off", action: goStraight },
    noRoute: { icon: "sign-direction-remove", action: goStraight },
    tooFar: { icon: "map-marker-distance", action: goStraight },
    tooDifficult: { icon: "image-filter-hdr", action: { ...openSettings, label: t("navigation.changeDifficulty") } },
    notConfigured: { icon: "map-outline", action: travelMode === "walk" ? openMaps : openSettings },
    invalidReply: { icon: "server-off", action: openSettings },
    noFix: { icon: "crosshairs-question", action: retry },
  };
  const message =
    failure === "tooDifficult" && requiredGrade !== null
      ? t("navigation.startFailure.tooDifficultGrade", { requiredGrade, maxGrade: maxHikingDifficulty })
      : t(`navigation.startFailure.${failure}`);
  return <Banner tone="warning" message={message} {...variants[failure]} testID="start-failure" />;
}
