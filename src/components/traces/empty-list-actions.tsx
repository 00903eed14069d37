import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/button";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRuntime } from "@/hooks/use-runtime";

/** The two ways to get a first trace. `onAction` is called before either leads to another screen. */
export function EmptyListActions({ onAction }: { onAction?: () => void }) {
  const { t } = useTranslation();
  const { gpx } = useRuntime();
  const openTab = useOpenTab();

  function openDashboard() {
    onAction?.();
    openTab("Dashboard");
  }

  function importFiles() {
    onAction?.();
    void gpx.importPickedFiles();
  }

  return (
    <>
      <Button label={t("traces.empty.openDashboard")} onPress={openDashboard} />
      <Button label={t("traces.empty.import")} variant="text" onPress={importFiles} />
    </>
  );
}
