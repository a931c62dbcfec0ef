import type { Database } from "./schema";

/** By exchange, the time before which it must not get a request. */
export async function loadRetryTimes(database: Database): Promise<Map<string, Date>> {
  const blocks = await database.selectFrom("exchangeBlocks").selectAll().execute();
  return new Map(blocks.map(({ exchange, retryAt }) => [exchange, retryAt]));
}

export async function saveRetryTime(database: Database, exchange: string, retryAt: Date): Promise<void> {
  await database
    .insertInto("exchangeBlocks")
    .values({ exchange, retryAt })
    .onConflict((conflict) => conflict.column("exchange").doUpdateSet({ retryAt }))
    .execute();
}
