import { SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import type { Selectable } from "kysely";
import { hashText } from "./hashText";
import type { StoredReport } from "./reports";
import type { Database, PublicationInputs, PublicationTable } from "./schema";

export type Publication = Omit<Selectable<PublicationTable>, "isSingleton">;
export type PublicationHeader = Omit<Publication, "snapshotJson" | "inputs">;

/** `reports` are those of `inputs.reportIds`. The hash is of their content, so it is the same in any database. */
export function hashInputs({ dates, tradedDates, gaps }: PublicationInputs, reports: readonly StoredReport[]): string {
  const contents = reports.map(({ source, period, contentHash }) => [source, period, contentHash]);
  return hashText(JSON.stringify([dates, tradedDates, gaps, contents]));
}

/** False for the publication of a release with another snapshot schema. */
export function isServable(header: PublicationHeader | undefined): boolean {
  return header?.schemaVersion === SNAPSHOT_SCHEMA_VERSION;
}

export async function loadPublicationHeader(database: Database): Promise<PublicationHeader | undefined> {
  return database
    .selectFrom("publication")
    .select(["publicationId", "schemaVersion", "publishedAt", "edition", "dates", "inputHash", "recentInputHash"])
    .executeTakeFirst();
}

export async function loadPublication(database: Database): Promise<Publication> {
  return database.selectFrom("publication").selectAll().executeTakeFirstOrThrow();
}

/** One statement, so a reader sees either the previous publication or this one. */
export async function savePublication(database: Database, publication: Publication): Promise<void> {
  const row = { ...publication, inputs: JSON.stringify(publication.inputs) };
  await database
    .insertInto("publication")
    .values(row)
    .onConflict((conflict) => conflict.column("isSingleton").doUpdateSet(row))
    .execute();
}
