import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { noticeAtom } from "@/atoms/notice-atoms";
import { logError } from "@/utils/log-error";

/** Returns a rejection handler for an action that has no error state of its own. */
export function useReportFailure(): (error: unknown) => void {
  const { t } = useTranslation();
  const showNotice = useSetAtom(noticeAtom);
  return (error) => {
    logError(error);
    showNotice({ message: t("common.actionFailed") });
  };
}
