import { type Kysely, sql } from "kysely";

const REPORT_COLUMN = sql`"reportId" integer not null references reports on delete cascade`;
const SECURITY_COLUMNS = sql`
  ${REPORT_COLUMN},
  code text collate "C" not null,
  market text not null check (market in ('LISTED', 'OTC')),
  primary key ("reportId", code)`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "tradingDays" (date date primary key);

    create table reports (
      id integer generated always as identity primary key,
      source text not null,
      kind text not null,
      period text not null,
      "fetchedAt" timestamptz not null,
      "isPreliminary" boolean not null,
      "recordCount" integer not null,
      "contentHash" text not null,
      unique (source, period)
    );

    create table quotes (
      ${SECURITY_COLUMNS},
      name text not null,
      open numeric,
      high numeric,
      low numeric,
      close numeric,
      change numeric,
      volume bigint not null,
      "tradedValue" bigint not null,
      "issuedShares" bigint
    );

    create table flows (
      ${SECURITY_COLUMNS},
      "foreignBuy" bigint not null,
      "foreignSell" bigint not null,
      "trustBuy" bigint not null,
      "trustSell" bigint not null,
      "dealerOwnBuy" bigint not null,
      "dealerOwnSell" bigint not null,
      "dealerHedgeBuy" bigint not null,
      "dealerHedgeSell" bigint not null
    );

    create table margins (
      ${SECURITY_COLUMNS},
      "marginBalance" bigint not null,
      "marginChange" bigint not null,
      "shortBalance" bigint not null,
      "shortChange" bigint not null
    );

    create table "shortSales" (
      ${SECURITY_COLUMNS},
      "soldShares" bigint not null,
      "returnedShares" bigint not null,
      "outstandingShares" bigint not null
    );

    create table borrowings (
      ${SECURITY_COLUMNS},
      "borrowNew" bigint not null,
      "borrowReturn" bigint not null,
      "borrowBalance" bigint not null
    );

    create table holdings (
      ${SECURITY_COLUMNS},
      "foreignHoldingPct" numeric not null,
      "issuedShares" bigint
    );

    create table "marketTotals" (
      ${REPORT_COLUMN},
      market text not null,
      "group" text not null,
      "netAmount" bigint not null,
      primary key ("reportId", "group")
    );

    create table companies (${REPORT_COLUMN}, code text not null, industry text);

    create table dividends (
      ${REPORT_COLUMN},
      code text not null,
      "exDate" date not null,
      "announcedAt" text,
      "fiscalYear" integer,
      "fiscalPeriod" text,
      "cashDividend" numeric,
      "stockDividend" numeric not null,
      "parValue" numeric,
      "rightsIssueRatioPct" numeric,
      "rightsIssuePrice" numeric,
      "paymentDate" date
    );

    create table "priceEvents" (
      ${REPORT_COLUMN},
      code text not null,
      date date not null,
      type text not null,
      "previousClose" numeric not null,
      "referencePrice" numeric not null,
      "basePrice" numeric not null
    );

    create table holidays (${REPORT_COLUMN}, date date not null);

    create table publication (
      "isSingleton" boolean primary key default true check ("isSingleton"),
      "publicationId" text not null,
      "schemaVersion" integer not null,
      "publishedAt" timestamptz not null,
      edition text not null,
      dates text[] not null,
      "snapshotJson" text not null
    );

    create table "pipelineState" (
      "isSingleton" boolean primary key default true check ("isSingleton"),
      status text not null,
      "lastRunAt" timestamptz,
      reports json not null
    );
  `.execute(database);
}
