import { strToU8, Unzip, unzipSync } from "fflate";
import { concatenateBytes } from "@/utils/bytes";
import { createTrackElement } from "@dev/gpx/sample-gpx";
import { createZipWriter } from "../zip-writer";

const FILES = { "Pyhä.gpx": strToU8(createTrackElement(200)), "Ylläs (2).gpx": strToU8("<gpx/>") };

const transfer = { showProgress: jest.fn(), yieldOrAbort: jest.fn() };

async function addFiles() {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter(async (bytes) => void chunks.push(bytes), transfer, Date.UTC(2026, 8, 12));
  for (const [path, bytes] of Object.entries(FILES)) await writer.addEntry(path, (sink) => sink(bytes));
  return { writer, chunks };
}

it("writes a zip that another library extracts", async () => {
  const { writer, chunks } = await addFiles();

  await writer.end();

  expect(unzipSync(concatenateBytes(chunks))).toEqual(FILES);
});

it("writes local headers that a streaming reader finds", async () => {
  const { chunks } = await addFiles();
  const paths: string[] = [];

  new Unzip(({ name }) => paths.push(name)).push(concatenateBytes(chunks));

  expect(paths).toEqual(Object.keys(FILES));
});

it("yields to the event loop for each entry of the directory", async () => {
  const { writer } = await addFiles();
  transfer.yieldOrAbort.mockClear();

  await writer.end();

  expect(transfer.yieldOrAbort).toHaveBeenCalledTimes(2);
});
