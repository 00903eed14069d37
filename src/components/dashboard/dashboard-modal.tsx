import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { dashboardModalAtom } from "@/atoms/overlay-atoms";
import { hasActiveTraceAtom } from "@/atoms/trip-atoms";
import { ConfirmDialog } from "@/components/common/confirm-dialog";
import { Sheet } from "@/components/common/sheet";
import { PositionSheet } from "@/components/position/position-sheet";
import { LoggingSettings } from "@/components/settings/logging-settings";
import { useLiveValue } from "@/hooks/use-live-value";
import { useRuntime } from "@/hooks/use-runtime";
import { BackgroundPermissionDialog } from "./background-permission-dialog";

/** The open dialog or sheet. It is outside the layouts, because turning the device replaces them. */
export function DashboardModal() {
  const { t } = useTranslation();
  const { trip } = useRuntime();
  const hasActiveTrace = useLiveValue(hasActiveTraceAtom);
  const [modal, setModal] = useAtom(dashboardModalAtom);
  const closeModal = () => setModal(null);

  switch (modal) {
    case null:
      return null;
    case "position":
      return <PositionSheet onClose={closeModal} />;
    case "logging":
      return (
        <Sheet title={t("dashboard.chips.trip.name")} onClose={closeModal}>
          <LoggingSettings />
        </Sheet>
      );
    case "reset":
      return (
        <ConfirmDialog
          title={t("dashboard.resetDialog.title")}
          message={t(hasActiveTrace ? "dashboard.resetDialog.traceMessage" : "dashboard.resetDialog.tripMessage")}
          confirmLabel={t("dashboard.controls.reset")}
          isDestructive={!hasActiveTrace}
          onConfirm={() => void trip.runCommand("reset")}
          onClose={closeModal}
        />
      );
    case "backgroundPermission":
      return (
        <BackgroundPermissionDialog
          title={t("dashboard.backgroundDialog.title")}
          message={t("dashboard.backgroundDialog.message")}
          onAnswered={() => void trip.runCommand("start")}
          onClose={closeModal}
        />
      );
  }
}
