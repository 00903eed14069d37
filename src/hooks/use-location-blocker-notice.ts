import { useTranslation } from "react-i18next";
import type { Notice } from "@/atoms/notice-atoms";
import { useLocationBlocker } from "./use-location-blocker";

/** Names what prevents fixes, with the action that removes it. Null when nothing does. */
export function useLocationBlockerNotice(): Notice | null {
  const { t } = useTranslation();
  const { blocker, resolveBlocker } = useLocationBlocker();
  if (!blocker) return null;
  const label = t(blocker === "undetermined" ? "common.locationBlocker.allow" : "common.openSettings");
  return { message: t(`common.locationBlocker.${blocker}`), action: { label, onPress: resolveBlocker } };
}
