import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table reports
      add "lastRecordDate" date,
      add "isStale" boolean not null default false,
      add "isSuperseded" boolean not null default false,
      drop constraint reports_source_period_key;
    create unique index "currentReports" on reports (source, period) where not "isSuperseded";

    -- Their stored rows lack exact fiscal periods and company names.
    update reports set "isStale" = true where kind in ('dividends', 'companies');

    alter table publication add inputs json, add "inputHash" text, add "recentInputHash" text;

    alter table "pipelineState" add "dueAt" timestamptz;

    create table "closedDays" (date date primary key);

    create table "exchangeBlocks" (exchange text primary key, "retryAt" timestamptz not null);
  `.execute(database);
}
