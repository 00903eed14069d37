import type { PickedRegionFile } from "@/ports/region-file-store";
import { chooseFiles } from "../browser/choose-files";
import { createPickedFile } from "./picked-file";

export async function pickBrowserFile(): Promise<PickedRegionFile | null> {
  const [file] = await chooseFiles();
  return file ? createPickedFile(file.name, file.bytes) : null;
}
