import { type Kysely, sql } from "kysely";

const REPORT_COLUMN = sql`"reportId" integer not null references reports on delete cascade`;
const SECURITY_COLUMNS = sql`
  ${REPORT_COLUMN},
  code text collate "C" not null,
  market text not null check (market in ('LISTED', 'OTC')),
  primary key ("reportId", code)`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table companies add "fullName" text, add "englishName" text;
    update dividends set "fiscalPeriod" = null where "fiscalPeriod" = 'INTERIM';

    create table "dayTrades" (${SECURITY_COLUMNS}, "dayTradeShares" bigint not null);

    create table valuations (${SECURITY_COLUMNS}, "priceEarningsRatio" numeric, "priceBookRatio" numeric);

    create table attentions (${REPORT_COLUMN}, code text not null, date date not null);

    create table dispositions (
      ${REPORT_COLUMN},
      code text not null,
      "announcedDate" date not null,
      "startDate" date not null,
      "endDate" date not null
    );

    create table indices (
      ${REPORT_COLUMN},
      date date not null,
      market text not null,
      close numeric not null,
      change numeric not null,
      "tradedValue" bigint
    );

    create table futures (${REPORT_COLUMN}, date date not null, "group" text not null, "netOpenInterest" integer not null);

    create table shareholdings (
      ${REPORT_COLUMN},
      code text collate "C" not null,
      date date not null,
      "over1000LotsPct" numeric not null,
      "over400LotsPct" numeric not null,
      "under10LotsPct" numeric not null,
      "holderCount" integer not null,
      primary key ("reportId", code)
    );

    create table revenues (
      ${REPORT_COLUMN},
      code text collate "C" not null,
      month text not null,
      revenue bigint not null,
      "yearEarlierRevenue" bigint,
      primary key ("reportId", code)
    );
  `.execute(database);
}
