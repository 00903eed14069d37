import { useTranslation } from "react-i18next";
import type { BluetoothProblem } from "@/domain/glasses/glasses";
import { DisplayMessage } from "./display-message";

export function BluetoothMessage({ problem }: { problem: BluetoothProblem }) {
  const { t } = useTranslation();
  return (
    <DisplayMessage
      icon={problem === "denied" ? "bluetooth-settings" : "bluetooth-off"}
      title={t(`glasses.bluetooth.${problem}.title`)}
      message={t(`glasses.bluetooth.${problem}.message`)}
    />
  );
}
