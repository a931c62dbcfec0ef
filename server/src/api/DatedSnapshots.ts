import { listDatedDays, type Snapshot } from "@lotwise/core";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { decodeJson, type EncodedJson } from "./encodedJson";
import { HttpError } from "./errors";
import { buildPastSnapshot, type LoadedPublication } from "./preparePublication";
import { ResponseCache } from "./ResponseCache";

/** The cache has room for every dated day of a publication, so none is built twice. */
const ENCODED_SNAPSHOT_LIMITS = { maxMegabytes: 24, maxTaskCount: 256, maxTaskCountPerClient: 64 };
/** A parsed snapshot takes over ten times the memory of an encoded one. */
const MAX_PARSED_SNAPSHOT_COUNT = 3;

/** The snapshots of the days that a `date` parameter accepts. Each is built when it is first requested. */
export class DatedSnapshots {
  private readonly encodedSnapshots = new ResponseCache(ENCODED_SNAPSHOT_LIMITS);
  private readonly parsedSnapshots = new LRUCache<EncodedJson, Snapshot>({ max: MAX_PARSED_SNAPSHOT_COUNT });

  /** Rejects with a 400 for any other `date`. */
  async getEncodedSnapshot(reply: FastifyReply, publication: LoadedPublication, date: string): Promise<EncodedJson> {
    const dates = listDatedDays(publication.snapshot);
    if (!dates.includes(date)) {
      const range = [dates[0], dates.at(-1)].join(" to ");
      throw new HttpError(400, `querystring/date Expected a trading day from ${range}, received ${date}`);
    }
    return (
      publication.encodedSnapshots.get(date) ??
      this.encodedSnapshots.getResponse(reply, `${publication.publicationId} ${date}`, (signal) =>
        buildPastSnapshot(publication, date, signal),
      )
    );
  }

  async parseSnapshot(encodedSnapshot: EncodedJson): Promise<Snapshot> {
    const snapshot =
      this.parsedSnapshots.get(encodedSnapshot) ?? (JSON.parse(await decodeJson(encodedSnapshot)) as Snapshot);
    this.parsedSnapshots.set(encodedSnapshot, snapshot);
    return snapshot;
  }
}
