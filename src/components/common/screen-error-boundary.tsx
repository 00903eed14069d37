import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { StatusMessage } from "./status-message";

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="alert-circle-outline"
      title={t("common.screenFailed.title")}
      message={t("common.screenFailed.message")}
    >
      <Button label={t("common.retry")} onPress={resetErrorBoundary} />
    </StatusMessage>
  );
}

/** An uncaught render error would end the process, and the recording with it. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
