import { useSetAtom } from "jotai";
import { noticeAtom } from "@/atoms/notice-atoms";
import { useOpenTab } from "./use-open-tab";

/** Returns a function that opens the Map tab and shows `hint`, which says what to do there, in a snackbar. */
export function useOpenMapWithHint(hint: string): () => void {
  const openTab = useOpenTab();
  const showNotice = useSetAtom(noticeAtom);
  return () => {
    openTab("Map");
    showNotice({ message: hint, isMapHint: true });
  };
}
