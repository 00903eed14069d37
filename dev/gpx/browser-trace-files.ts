import type { TraceFileStore } from "@/ports/trace-file-store";
import { chooseFiles } from "../browser/choose-files";
import type { FakeTraceFileStore, SharedFile } from "./fake-trace-file-store";

function downloadFile({ name, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The in-memory store, with the browser's file chooser as its picker and a download as its share sheet. */
export function createBrowserTraceFiles(store: FakeTraceFileStore): TraceFileStore {
  store.onShare = downloadFile;
  return {
    ...store,
    async pickFiles() {
      // A scenario has already chosen.
      if (store.pickedUrls.length > 0) return store.pickFiles();
      const files = await chooseFiles({ multiple: true });
      return files.map(({ name, bytes }) => store.addFile(name, bytes));
    },
  };
}
