import { MarketApiError, type MarketApiErrorKind } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { Failure } from "@/services/syncMeta";

const OFFLINE_KINDS: readonly Failure["kind"][] = ["NETWORK", "TIMEOUT", "SERVER", "BUSY"];

export function convertToFailure(error: unknown): Failure {
  if (error instanceof MarketApiError) return { kind: error.kind, message: error.message };
  return { kind: "UNEXPECTED", message: String(error) };
}

/** A slow or unreachable server, a 5xx or a 429. These show the offline banner. */
export function isOfflineFailure(failure: Failure): failure is Failure & { kind: MarketApiErrorKind } {
  return OFFLINE_KINDS.includes(failure.kind);
}

/** The cause, and what the user can do about it. */
export function describeFailure(t: TFunction, error: unknown): string {
  return t(`failures.${convertToFailure(error).kind}`);
}
