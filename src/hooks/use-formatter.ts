import { useAtomValue } from "jotai";
import { formatterAtom } from "@/atoms/settings-atoms";
import type { Formatter } from "@/i18n/formatter";

export function useFormatter(): Formatter {
  return useAtomValue(formatterAtom);
}
