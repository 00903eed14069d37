import type { PickedRegionFile } from "@/ports/region-file-store";
import { createPickedFile } from "./picked-file";

export async function pickBrowserFile(): Promise<PickedRegionFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}
