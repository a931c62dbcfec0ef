import type { Database, PublicationTable } from "./schema";

export type Publication = Omit<PublicationTable, "isSingleton">;
type PublicationHeader = Omit<Publication, "snapshotJson">;

export async function loadPublicationHeader(database: Database): Promise<PublicationHeader | undefined> {
  return database
    .selectFrom("publication")
    .select(["publicationId", "schemaVersion", "publishedAt", "edition", "dates"])
    .executeTakeFirst();
}

export async function loadPublication(database: Database): Promise<Publication> {
  return database.selectFrom("publication").selectAll().executeTakeFirstOrThrow();
}

/** One statement, so a reader sees either the previous publication or this one. */
export async function savePublication(database: Database, publication: Publication): Promise<void> {
  await database
    .insertInto("publication")
    .values(publication)
    .onConflict((conflict) => conflict.column("isSingleton").doUpdateSet(publication))
    .execute();
}
