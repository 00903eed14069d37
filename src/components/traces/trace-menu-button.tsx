import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/common/icon-button";
import type { Trace } from "@/domain/traces/trace";
import { TraceActions } from "./trace-actions";

export function TraceMenuButton({ trace, onDeleted }: { trace: Trace; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
        testID="open-trace-menu"
      />
      {isOpen && (
        <TraceActions trace={trace} initialAction="menu" onClose={() => setIsOpen(false)} onDeleted={onDeleted} />
      )}
    </>
  );
}
