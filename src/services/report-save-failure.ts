import { noticeAtom } from "@/atoms/notice-atoms";
import { i18n } from "@/i18n";
import { logError } from "@/utils/log-error";
import type { ServiceContext } from "./service-context";

/** For a write that no screen is waiting on. */
export function reportSaveFailure(store: ServiceContext["store"], error: unknown): void {
  logError(error);
  store.set(noticeAtom, { message: i18n.t("common.saveFailed") });
}
