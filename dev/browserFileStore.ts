import type { FileStore, StoredFile } from "@/services/fileStore";

async function getFileHandle(name: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  return (await navigator.storage.getDirectory()).getFileHandle(name, options);
}

async function getFile(name: string): Promise<File> {
  return (await getFileHandle(name)).getFile();
}

/** expo-file-system has no browser implementation, so the preview uses the origin private file system. */
export const browserFileStore: FileStore = {
  async listFiles() {
    const files: StoredFile[] = [];
    for await (const name of (await navigator.storage.getDirectory()).keys()) {
      // The temporary file of a write in progress is listed too, and can vanish before it is opened.
      const file = await getFile(name).catch(() => null);
      if (file) files.push({ name, byteCount: file.size, modifiedAt: file.lastModified });
    }
    return files;
  },
  readText: async (name) => (await getFile(name)).text(),
  async writeText(name, text) {
    // The stream writes to a temporary file, which `close` renames.
    const stream = await (await getFileHandle(name, { create: true })).createWritable();
    await stream.write(text);
    await stream.close();
  },
  removeFile: async (name) => (await navigator.storage.getDirectory()).removeEntry(name),
};
