import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { findNameError, MAX_NAME_LENGTH } from "@/domain/text/name";
import { logError } from "@/utils/log-error";
import { Dialog } from "./dialog";
import { TextField } from "./text-field";

interface Props {
  title: string;
  initialName: string;
  /** When it rejects, the dialog stays open with the typed name and an error. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
  /** Further fields below the name. */
  children?: ReactNode;
  /** While anything has changed, a stray tap on the backdrop does not close the dialog. */
  hasOtherChanges?: boolean;
}

export function RenameDialog({ title, initialName, onSave, onClose, children, hasOtherChanges = false }: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const nameError = findNameError(name);

  function saveName() {
    if (nameError) return;
    onSave(name).then(onClose, (error: unknown) => {
      logError(error);
      setHasSaveFailed(true);
    });
  }

  return (
    <Dialog
      title={title}
      onDismiss={name === initialName && !hasOtherChanges ? onClose : undefined}
      errorText={hasSaveFailed ? t("common.saveFailed") : null}
      actions={[
        { label: t("common.cancel"), variant: "secondary", onPress: onClose, testID: "dialog-cancel" },
        { label: t("common.save"), isDisabled: nameError !== null, onPress: saveName, testID: "dialog-confirm" },
      ]}
    >
      <TextField
        autoFocus={!children}
        selectTextOnFocus
        label={t("common.name")}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        errorText={nameError && t(`common.${nameError}`, { maxLength: MAX_NAME_LENGTH })}
        testID="name-input"
      />
      {children}
    </Dialog>
  );
}
