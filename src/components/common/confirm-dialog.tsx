import { useTranslation } from "react-i18next";
import { Dialog } from "./dialog";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function ConfirmDialog({ title, message, confirmLabel, isDestructive = false, onConfirm, onClose }: Props) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        { label: t("common.cancel"), variant: "secondary", onPress: onClose, testID: "dialog-cancel" },
        {
          label: confirmLabel,
          variant: isDestructive ? "destructive" : "primary",
          onPress: handleConfirm,
          testID: "dialog-confirm",
        },
      ]}
    />
  );
}
