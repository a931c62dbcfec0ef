import { sql } from "kysely";
import type { RecordsByKind } from "../exchanges/reportSource";
import type { StoredReport } from "./reports";
import type { Database, StoredKind } from "./schema";

const RECORD_FIELDS: { [Kind in StoredKind]: (keyof RecordsByKind[Kind][number] & string)[] } = {
  quotes: ["code", "market", "name", "open", "high", "low", "close", "change", "volume", "tradedValue", "issuedShares"],
  flows: [
    "code",
    "market",
    "foreignBuy",
    "foreignSell",
    "trustBuy",
    "trustSell",
    "dealerOwnBuy",
    "dealerOwnSell",
    "dealerHedgeBuy",
    "dealerHedgeSell",
  ],
  margins: ["code", "market", "marginBalance", "marginChange", "shortBalance", "shortChange"],
  shortSales: ["code", "market", "soldShares", "returnedShares", "outstandingShares"],
  borrowings: ["code", "market", "borrowNew", "borrowReturn", "borrowBalance"],
  holdings: ["code", "market", "foreignHoldingPct", "issuedShares"],
  marketTotals: ["market", "group", "netAmount"],
  companies: ["code", "industry"],
  dividends: [
    "code",
    "exDate",
    "announcedAt",
    "fiscalYear",
    "fiscalPeriod",
    "cashDividend",
    "stockDividend",
    "parValue",
    "rightsIssueRatioPct",
    "rightsIssuePrice",
    "paymentDate",
  ],
  priceEvents: ["code", "date", "type", "previousClose", "referencePrice", "basePrice"],
  holidays: ["date"],
};

function transposeColumns(fields: readonly string[], columns: readonly (unknown[] | null)[]): unknown[] {
  const template: Record<string, unknown> = Object.fromEntries(fields.map((field) => [field, null]));
  const records = (columns[0] ?? []).map(() => ({ ...template }));
  fields.forEach((field, fieldIndex) => {
    const values = columns[fieldIndex] ?? [];
    records.forEach((record, index) => (record[field] = values[index]));
  });
  return records;
}

/** The records of those `reports` that are of `kind`, sorted by their fields. */
export async function loadRecords<Kind extends StoredKind>(
  database: Database,
  kind: Kind,
  reports: readonly StoredReport[],
): Promise<RecordsByKind[Kind]> {
  const fields = RECORD_FIELDS[kind];
  const columnList = sql.join(fields.map((field) => sql.ref(field)));
  const reportIds = reports.filter((report) => report.kind === kind).map(({ id }) => id);
  // One JSON array per column is a third of the size of an object per row, and keeps bigint and numeric
  // values as numbers.
  const { rows } = await sql<{ columns: (unknown[] | null)[] }>`
    select json_build_array(${sql.join(fields.map((field) => sql`array_agg(${sql.ref(field)})`))}) as columns
    from (select ${columnList} from ${sql.table(kind)} where "reportId" = any(${reportIds}) order by ${columnList}) as sorted
  `.execute(database);
  return transposeColumns(fields, rows[0]?.columns ?? []) as RecordsByKind[Kind];
}
