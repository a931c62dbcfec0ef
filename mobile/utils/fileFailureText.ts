import type { TFunction } from "i18next";
import { BackupError } from "@/services/backup";
import { TextFileError } from "@/services/textFile";

export function describeImportFailure(t: TFunction, error: unknown): string {
  return t(`stockImport.failures.${error instanceof TextFileError ? error.reason : "unreadable"}`);
}

export function describeBackupFailure(t: TFunction, error: unknown): string {
  if (error instanceof BackupError) return t(`backup.failures.${error.reason}`, { path: error.path });
  return t(`backup.failures.${error instanceof TextFileError ? error.reason : "unreadable"}`);
}
