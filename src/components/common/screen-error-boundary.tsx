import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { FailureMessage } from "./failure-message";
import { Screen } from "./screen";

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={null}>
      <FailureMessage
        title={t("common.screenFailed.title")}
        message={t("common.screenFailed.message")}
        onRetry={resetErrorBoundary}
      >
        {navigation.canGoBack() && (
          <Button label={t("common.back")} variant="text" onPress={() => navigation.goBack()} />
        )}
      </FailureMessage>
    </Screen>
  );
}

/** An uncaught render error would end the process, and the recording with it. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
