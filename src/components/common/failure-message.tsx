import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { StatusMessage } from "./status-message";

interface Props {
  title: string;
  message?: string;
  onRetry: () => void;
  /** A second action, below Try again. */
  children?: ReactNode;
}

export function FailureMessage({ title, message, onRetry, children }: Props) {
  const { t } = useTranslation();
  return (
    <StatusMessage icon="alert-circle-outline" title={title} message={message}>
      <Button label={t("common.retry")} onPress={onRetry} />
      {children}
    </StatusMessage>
  );
}
