// The part of expo-file-system that the adapter uses, with the refusals of its native code.

export const files = new Map<string, number[]>();
/** Display names by `content:` URL. */
export const contentNames = new Map<string, string>();
export const openHandles = new Set<object>();

export const Paths = { cache: "file:///Caches", document: "file:///Documents" };
export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

function getContent(uri: string): number[] {
  const content = files.get(uri);
  if (!content) throw new Error(`uri ${uri} does not exist`);
  return content;
}

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === "string" ? segment : segment.uri)).join("/");
    if (/[[\]]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }

  get exists(): boolean {
    return this.list().length > 0;
  }

  list(): File[] {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }

  delete(): void {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    for (const { uri } of this.list()) files.delete(uri);
  }
}

export class Directory extends Entry {
  create(): void {}

  createFile(name: string): File {
    const file = new File(this, encodeURIComponent(name));
    if (file.exists) throw new Error(`uri ${file.uri} already exists`);
    files.set(file.uri, []);
    return file;
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get name(): string {
    return decodeURIComponent(this.uri.replace(/.*\//, ""));
  }

  async copy(directory: Directory): Promise<void> {
    files.set(`${directory.uri}/${contentNames.get(this.uri)}`, getContent(this.uri));
  }

  open() {
    if (this.uri.startsWith("content:")) throw new Error("The content provider may not support random access.");
    const content = getContent(this.uri);
    const handle = {
      offset: 0,
      size: content.length,
      readBytes: async (length: number) => Uint8Array.from(content.slice(handle.offset, handle.offset + length)),
      writeBytes: async (bytes: Uint8Array) => void content.push(...bytes),
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }
}
