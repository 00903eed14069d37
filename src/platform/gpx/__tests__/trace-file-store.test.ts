import { shareAsync } from "expo-sharing";
import { createTraceFileStore } from "../trace-file-store";
import { contentNames, File, files, openHandles } from "./fake-file-system";

jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CONTENT_URL = "content://mail/attachments/42";
const INBOX_URL = "file:///Documents/Inbox/hike.gpx";
const PICKER_COPY_URL = "file:///tmp/Taival-Inbox/hike.gpx";
const EXTERNAL_URL = "file:///sdcard/hike.gpx";

const store = createTraceFileStore();

beforeEach(() => {
  files.clear();
  openHandles.clear();
  contentNames.set(CONTENT_URL, "Hetta.gpx");
});

describe("importing", () => {
  it("lets the user pick several files of any type", async () => {
    File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: [new File(CONTENT_URL)] });

    expect(await store.pickFiles()).toEqual([CONTENT_URL]);
    expect(File.pickFileAsync).toHaveBeenCalledWith({ multipleFiles: true });
  });

  it("picks nothing when the user cancels", async () => {
    File.pickFileAsync.mockResolvedValueOnce({ canceled: true, result: null });

    expect(await store.pickFiles()).toEqual([]);
  });

  it.each([INBOX_URL, CONTENT_URL])("reads from an offset in %s", async (url) => {
    files.set(url, [1, 2, 3, 4]);

    expect(await (await store.openFile(url)).readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it("gives a content URL its provider's display name", async () => {
    files.set(CONTENT_URL, [1, 2]);

    expect(await store.openFile(CONTENT_URL)).toMatchObject({ name: "Hetta.gpx", byteCount: 2 });
  });

  it.each([CONTENT_URL, EXTERNAL_URL, "file:///sdcard/hike%5B2%5D.gpx"])(
    "leaves only the original of %s on closing",
    async (url) => {
      files.set(url, [1]);

      (await store.openFile(url)).close();

      expect([...files.keys()]).toEqual([url]);
    },
  );

  it("deletes the copy that iOS made of a file that is refused unopened", () => {
    files.set(INBOX_URL, [1]);

    store.discardUnopenedFile(INBOX_URL);

    expect(files.size).toBe(0);
  });

  describe("the copy that the iOS picker made", () => {
    beforeEach(async () => {
      files.set(PICKER_COPY_URL, [1]);
      File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: [new File(PICKER_COPY_URL)] });
      await store.pickFiles();
    });

    it("is deleted on closing", async () => {
      (await store.openFile(PICKER_COPY_URL)).close();

      expect(files.size).toBe(0);
    });

    it("is deleted when it is discarded unopened", () => {
      store.discardUnopenedFile(PICKER_COPY_URL);

      expect(files.size).toBe(0);
    });
  });

  it("deletes the copy that iOS made on closing", async () => {
    files.set(INBOX_URL, [1]);

    (await store.openFile(INBOX_URL)).close();

    expect(files.size).toBe(0);
  });
});

describe("exporting", () => {
  async function writeFile(...chunks: number[][]) {
    const file = store.createExportFile("Hike.gpx", "gpx");
    for (const chunk of chunks) await file.appendBytes(Uint8Array.from(chunk));
    return file;
  }

  it("shares a GPX file with its types and an anchor for the iPad's popover", async () => {
    await (await writeFile([1])).share();

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/\/Caches\/.*\/Hike\.gpx$/), {
      mimeType: "application/gpx+xml",
      UTI: "com.topografix.gpx",
      anchor: { x: expect.any(Number), y: expect.any(Number) },
    });
  });

  it("shares a file whose name has square brackets", async () => {
    await store.createExportFile("Hike[2].gpx", "gpx").share();

    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining("/Hike%5B2%5D.gpx"), expect.anything());
  });

  it("closes a shared file", async () => {
    await (await writeFile([1])).share();

    expect(openHandles.size).toBe(0);
  });

  it("keeps a shared file when another of the same name is written", async () => {
    await (await writeFile([1], [2])).share();
    await (await writeFile([3])).share();

    expect([...files.values()]).toEqual([[1, 2], [3]]);
  });

  it("deletes a discarded file", async () => {
    (await writeFile([1])).discard();

    expect(files.size).toBe(0);
  });

  it("deletes earlier exports, but not the file that launched the app", async () => {
    await (await writeFile([1])).share();
    files.set(INBOX_URL, [1]);

    store.deleteTemporaryFiles();

    expect([...files.keys()]).toEqual([INBOX_URL]);
  });

  it("has nothing to delete at the first launch", () => {
    expect(store.deleteTemporaryFiles).not.toThrow();
  });
});
