import type { Device } from "./device";

export const MAX_INPUT_BYTES = 1_000_000;

export class TextFileError extends Error {
  override readonly name = "TextFileError";
  readonly reason: "tooLarge" | "notUtf8" | "empty";

  constructor(reason: TextFileError["reason"], byteCount: number) {
    super(`Cannot read the file of ${byteCount} bytes as text: ${reason}`);
    this.reason = reason;
  }
}

/** Null when `bytes` is not valid UTF-8, such as a Big5 or UTF-16 file or a workbook. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** The text of the file that the user picks, without a byte order mark. Null when the user cancels. */
export async function pickTextFile(device: Pick<Device, "pickFile">): Promise<string | null> {
  const file = await device.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_INPUT_BYTES) throw new TextFileError("tooLarge", file.byteCount);
  const text = decodeUtf8(await file.readBytes());
  if (text === null) throw new TextFileError("notUtf8", file.byteCount);
  if (text.trim() === "") throw new TextFileError("empty", file.byteCount);
  return text;
}
