import { Directory, File, Paths } from "expo-file-system";

const DIRECTORY_NAME = "market-data";
const TEMPORARY_FILE_NAME = "write.tmp";

export interface StoredFile {
  name: string;
  byteCount: number;
  /** In milliseconds since the epoch. */
  modifiedAt: number;
}

/** One directory of text files. */
export interface FileStore {
  listFiles: () => StoredFile[] | Promise<StoredFile[]>;
  /** Rejects when the file does not exist. */
  readText: (name: string) => Promise<string>;
  /** A failed or interrupted write never leaves part of `text` under `name`. */
  writeText: (name: string, text: string) => Promise<void>;
  removeFile: (name: string) => void | Promise<void>;
}

/** The operating system can remove the directory at any time. */
function ensureDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(ensureDirectory(), name);
}

export const nativeFileStore: FileStore = {
  listFiles: () =>
    ensureDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({ name, byteCount: size, modifiedAt: lastModified ?? 0 })),
  readText: async (name) => getFile(name).text(),
  async writeText(name, text) {
    // `write` blocks the JS thread, so it runs in another task than the parsing that precedes it.
    await new Promise((resolve) => setTimeout(resolve));
    const temporaryFile = getFile(TEMPORARY_FILE_NAME);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  },
  removeFile: (name) => getFile(name).delete(),
};
