import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Dimensions, Platform } from "react-native";
import uuid from "react-native-uuid";
import type { ExportFile, ExportFileType, ImportFile, TraceFileStore } from "@/ports/trace-file-store";

const TEMPORARY_DIRECTORY_NAME = "trace-files";

const SHARED_TYPES: Record<ExportFileType, SharingOptions> = {
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

function deleteIfExists(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Each file has a directory of its own, so that it keeps its name and overwrites nothing that is still being read. */
function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, uuid.v4());
  directory.create({ intermediates: true });
  return directory;
}

/** For "Open with", iOS puts a copy in Documents/Inbox, which the app has to delete. */
function deleteInboxCopy(file: File): void {
  const inbox = new Directory(Paths.document, "Inbox");
  const copy = inbox.exists ? inbox.list().find(({ name }) => name === file.name) : undefined;
  copy?.delete();
}

function openLocalFile(file: File, deleteTemporaryCopy: () => void): ImportFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: file.name,
    byteCount: handle.size ?? 0,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      deleteTemporaryCopy();
    },
  };
}

/**
 * An Android content provider may serve a pipe, which a file handle cannot read, and its URL need not contain the
 * file's name. A copy into a directory is seekable and gets the provider's display name.
 */
async function openContentUrl(url: string): Promise<ImportFile> {
  const directory = createTemporaryDirectory();
  try {
    await new File(url).copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) throw new Error(`copying url ${url} produced no file`);
    return openLocalFile(copy, () => deleteIfExists(directory));
  } catch (error) {
    directory.delete();
    throw error;
  }
}

function createExportFile(fileName: string, type: ExportFileType): ExportFile {
  const directory = createTemporaryDirectory();
  // `new File(directory, fileName)` would leave square brackets unescaped, and Android throws on such a URI.
  const file = directory.createFile(fileName, null);
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    async share() {
      handle.close();
      // An iPad's popover needs an anchor, and the menu that started the export has closed by now.
      const { width, height } = Dimensions.get("window");
      await shareAsync(file.uri, { ...SHARED_TYPES[type], anchor: { x: width / 2, y: height / 2 } });
    },
    discard() {
      handle.close();
      directory.delete();
    },
  };
}

export function createTraceFileStore(): TraceFileStore {
  const pickerCopyUrls = new Set<string>();

  function deleteSystemCopy(url: string): void {
    const file = new File(url);
    if (!pickerCopyUrls.delete(url)) deleteInboxCopy(file);
    else if (file.exists) file.delete();
  }

  return {
    async pickFiles() {
      // No type filter: Android has no MIME type for GPX, so each provider labels it differently.
      const { result } = await File.pickFileAsync({ multipleFiles: true });
      const urls = result?.map((file) => file.uri) ?? [];
      // iOS hands over temporary copies, and Android the user's own files.
      if (Platform.OS === "ios") for (const url of urls) pickerCopyUrls.add(url);
      return urls;
    },
    getByteCount: (url) => new File(url).size ?? 0,
    async openFile(url) {
      if (url.startsWith("content:")) return openContentUrl(url);
      return openLocalFile(new File(url), () => deleteSystemCopy(url));
    },
    discardUnopenedFile(url) {
      if (url.startsWith("file:")) deleteSystemCopy(url);
    },
    createExportFile,
    deleteTemporaryFiles: () => deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)),
  };
}
