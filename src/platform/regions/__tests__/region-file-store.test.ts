import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { createRegionFileStore } from "../region-file-store";

// jest-expo runs expo-file-system on the in-memory native module that the library ships.
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

const fileStore = createRegionFileStore();

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

async function pickFile(file: File) {
  await file.write(Uint8Array.of(1, 2, 3));
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: new File(file.uri) } as never);
  const pickedFile = await fileStore.pickFile();
  if (!pickedFile) throw new Error("pickFile must return the chosen file");
  return pickedFile;
}

describe("the region directory", () => {
  it("is under the documents directory, and its paths have no scheme", () => {
    expect(fileStore.getPath("a.mbtiles")).toBe("/mock/document/regions/a.mbtiles");
  });

  it("holds the databases that it opens", async () => {
    await fileStore.openDatabase("a.mbtiles");

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      "a.mbtiles",
      expect.anything(),
      expect.stringMatching(/^\/mock\/document\/regions\/?$/),
    );
  });

  it("lists a file with the size of all appended chunks", async () => {
    await fileStore.appendBytes("a.mbtiles", Uint8Array.of(1, 2));
    await fileStore.appendBytes("a.mbtiles", Uint8Array.of(3));

    expect(fileStore.listFiles()).toEqual([{ name: "a.mbtiles", sizeBytes: 3 }]);
  });

  it("deletes a file", async () => {
    await fileStore.appendBytes("a.mbtiles", Uint8Array.of(1));

    fileStore.deleteFile("a.mbtiles");

    expect(fileStore.listFiles()).toEqual([]);
  });
});

it("returns null when the picker is cancelled", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null } as never);

  expect(await fileStore.pickFile()).toBeNull();
});

describe("a temporary copy from the iOS picker", () => {
  const getTemporaryCopy = () => new File(Paths.cache, "Käsivarsi 2026.mbtiles");

  it("keeps its name", async () => {
    expect(await pickFile(getTemporaryCopy())).toMatchObject({ name: "Käsivarsi 2026.mbtiles", sizeBytes: 3 });
  });

  it("survives closing once it has been moved", async () => {
    const pickedFile = await pickFile(getTemporaryCopy());

    await pickedFile.moveToStore?.("a.mbtiles");
    pickedFile.close();

    expect(fileStore.listFiles()).toEqual([{ name: "a.mbtiles", sizeBytes: 3 }]);
  });

  it("is deleted when it is closed without being moved", async () => {
    (await pickFile(getTemporaryCopy())).close();

    expect(getTemporaryCopy().exists).toBe(false);
  });
});

describe("a document from the Android picker", () => {
  function createDocument(documentId: string): File {
    const directory = new Directory("content://provider/document");
    directory.create({ intermediates: true, idempotent: true });
    return new File(`content://provider/document/${encodeURIComponent(documentId)}`);
  }

  it("is read in consecutive chunks", async () => {
    const { readBytes } = await pickFile(createDocument("msf:42"));

    const chunks = [await readBytes(2), await readBytes(2), await readBytes(2)];

    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });

  it("is neither moved nor deleted", async () => {
    const document = createDocument("msf:42");
    const pickedFile = await pickFile(document);

    await pickedFile.moveToStore?.("a.mbtiles");
    pickedFile.close();

    expect(document.exists).toBe(true);
  });

  it.each([
    ["primary:Download/alps.mbtiles", "alps.mbtiles"],
    ["primary:alps.mbtiles", "alps.mbtiles"],
    ["msf:42", ""],
  ])("with the id %s is named %j", async (documentId, expectedName) => {
    expect((await pickFile(createDocument(documentId))).name).toBe(expectedName);
  });
});
