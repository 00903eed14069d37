import { Directory, File, FileMode, Paths } from "expo-file-system";
import { openSqlDatabase } from "@/platform/system/sql-database";
import type { PickedRegionFile, RegionFileStore } from "@/ports/region-file-store";

/** Under the documents directory, because the system empties the cache directory when storage runs low. */
const DIRECTORY_NAME = "regions";

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ""));
}

/** An Android URI ends in a document id, which is "primary:alps.mbtiles" for some providers and "msf:42" for others. */
function getDisplayName(file: File): string {
  return /[^:]+\.\w+$/.exec(file.name)?.[0] ?? "";
}

function openPickedFile(file: File): PickedRegionFile {
  const handle = file.open(FileMode.ReadOnly);
  const pickedFile: PickedRegionFile = {
    name: getDisplayName(file),
    sizeBytes: file.size,
    readBytes: (maxByteCount) => handle.readBytes(maxByteCount),
    close: () => handle.close(),
  };
  // Android grants access to the user's own file, with a content: URI. iOS hands over a temporary copy.
  if (!file.uri.startsWith("file:")) return pickedFile;

  // `move` changes the URI of the object that it is called on.
  const temporaryCopy = new File(file.uri);
  return {
    ...pickedFile,
    moveToStore: (fileName) => file.move(getFile(fileName)),
    close() {
      handle.close();
      if (temporaryCopy.exists) temporaryCopy.delete();
    },
  };
}

export function createRegionFileStore(): RegionFileStore {
  return {
    getPath: (fileName) => convertUriToPath(getFile(fileName).uri),
    openDatabase: async (fileName) => openSqlDatabase(fileName, convertUriToPath(getDirectory().uri)),
    appendBytes: (fileName, bytes) => getFile(fileName).write(bytes, { append: true }),
    listFiles: () =>
      getDirectory()
        .list()
        .map(({ name, size }) => ({ name, sizeBytes: size ?? 0 })),
    deleteFile: (fileName) => getFile(fileName).delete(),
    getFreeBytes: () => Paths.availableDiskSpace,
    async pickFile() {
      // MBTiles has no registered media type, so any filter would hide the user's maps.
      const { result } = await File.pickFileAsync({ mimeTypes: "*/*" });
      return result && openPickedFile(result);
    },
  };
}
