import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isNavigationSupportedAtom } from "@/atoms/device-atoms";
import { Button } from "@/components/common/button";
import { TraceDirectionSheet } from "./trace-direction-sheet";

/** Asks for the direction, starts guidance and opens its screen. Renders nothing where navigation is unsupported. */
export function FollowTraceButton({ traceId }: { traceId: string }) {
  const { t } = useTranslation();
  const isNavigationSupported = useAtomValue(isNavigationSupportedAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isNavigationSupported) return null;
  return (
    <>
      <Button
        label={t("navigation.trace.followThis")}
        icon="navigation-variant"
        isLarge
        onPress={() => setIsSheetOpen(true)}
        testID="follow-trace"
      />
      {isSheetOpen && <TraceDirectionSheet traceId={traceId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
