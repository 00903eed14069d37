import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/dialog";
import { useRuntime } from "@/hooks/use-runtime";

interface Props {
  title: string;
  message: string;
  /** Called once the user has declined here, or has answered the system's prompt either way. */
  onAnswered?: () => void;
  onClose: () => void;
}

/** Explains the system's prompt before it appears. */
export function BackgroundPermissionDialog({ title, message, onAnswered, onClose }: Props) {
  const { t } = useTranslation();
  const { location } = useRuntime();

  function requestPermission() {
    onClose();
    void location.requestBackgroundPermission().finally(onAnswered);
  }

  function declinePermission() {
    onClose();
    onAnswered?.();
  }

  return (
    <Dialog
      icon="cellphone-lock"
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        {
          label: t("dashboard.backgroundDialog.decline"),
          variant: "secondary",
          onPress: declinePermission,
          testID: "dialog-cancel",
        },
        { label: t("dashboard.backgroundDialog.accept"), onPress: requestPermission, testID: "dialog-confirm" },
      ]}
    />
  );
}
