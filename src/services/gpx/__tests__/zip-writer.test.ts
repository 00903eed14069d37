import { range } from "d3-array";
import { strToU8, Unzip, unzipSync } from "fflate";
import { DEFLATE_METHOD, STORED_METHOD } from "@/domain/gpx/zip-format";
import { concatenateBytes } from "@/utils/bytes";
import { createTrackElement } from "@dev/gpx/sample-gpx";
import { createZipWriter } from "../zip-writer";

const FILES = { "Pyhä.gpx": strToU8(createTrackElement(200)), "Ylläs (2).gpx": strToU8("<gpx/>") };

const transfer = { showProgress: jest.fn(), yieldOrAbort: jest.fn() };

async function addFiles(files: Record<string, Uint8Array> = FILES) {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter(async (bytes) => void chunks.push(bytes), transfer, Date.UTC(2026, 8, 12));
  for (const [path, bytes] of Object.entries(files)) await writer.addEntry(path, (sink) => sink(bytes));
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

it.each([
  ["stores", 4096, { compression: STORED_METHOD, size: 4096 }],
  ["deflates", 4097, { compression: DEFLATE_METHOD }],
])("%s an entry of %i bytes", async (_verb, byteCount, expectedHeader) => {
  const { chunks } = await addFiles({ "a.gpx": new Uint8Array(byteCount) });
  const onLocalHeader = jest.fn();

  new Unzip(onLocalHeader).push(concatenateBytes(chunks));

  expect(onLocalHeader).toHaveBeenCalledWith(expect.objectContaining(expectedHeader));
});

describe("with 201 entries", () => {
  const files = Object.fromEntries(range(201).map((index) => [`${index}.gpx`, strToU8("<gpx/>")]));

  it("lists them all in the directory", async () => {
    const { writer, chunks } = await addFiles(files);

    await writer.end();

    expect(unzipSync(concatenateBytes(chunks))).toEqual(files);
  });

  it("yields to the event loop for each 100 entries of the directory", async () => {
    const { writer } = await addFiles(files);
    transfer.yieldOrAbort.mockClear();

    await writer.end();

    expect(transfer.yieldOrAbort).toHaveBeenCalledTimes(3);
  });
});
