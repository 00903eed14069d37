import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/dialog";

interface Props {
  onAnswer: (isAllowed: boolean) => void;
  onDismiss: () => void;
}

export function ServerUseDialog({ onAnswer, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="map-search-outline"
      title={t("navigation.serverUse.title")}
      message={t("navigation.serverUse.message")}
      onDismiss={onDismiss}
      actions={[
        {
          label: t("navigation.serverUse.decline"),
          variant: "secondary",
          onPress: () => onAnswer(false),
          testID: "decline-server-use",
        },
        { label: t("navigation.serverUse.allow"), onPress: () => onAnswer(true), testID: "allow-server-use" },
      ]}
    />
  );
}
