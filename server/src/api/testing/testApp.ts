import { SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import { buildDividend, buildSnapshotOfDay, buildTestHistory } from "@lotwise/core/testing";
import { pino } from "pino";
import { parseConfig } from "../../config";
import { INITIAL_PIPELINE_STATE } from "../../database/pipelineState";
import { buildApp } from "../buildApp";
import { preparePublication } from "../preparePublication";

export const SCREEN = { logic: "AND", conditions: [{ type: "CONSEC_BUY", n: 2, group: null, m: null }] };
export const POST_URLS = ["/v1/screen", "/v1/screen/backtest"];

export function buildPublication(history, { publicationId = "abc", edition = "FINAL" } = {}) {
  const snapshot = { schemaVersion: SNAPSHOT_SCHEMA_VERSION, publicationId, edition, ...buildSnapshotOfDay(history) };
  return preparePublication(
    { publicationId, edition, publishedAt: new Date(0), snapshotJson: JSON.stringify(snapshot) },
    history,
  );
}

/** 25 days of 2330, which foreign investors bought on the last two. */
export const PUBLICATION = await buildPublication(
  buildTestHistory([{ foreign: [1000, 2000], netSold: [0] }], { dividends: [buildDividend("2026-12-10", 7)] }),
);

/** The API without a database. `sendRequest` posts `SCREEN` to the routes that take a screen. */
export async function createTestApp({
  publication = PUBLICATION,
  environment = {},
  logger = pino({ level: "silent" }),
} = {}) {
  const { calendar } = PUBLICATION.history;
  const market = { publication, pipelineState: INITIAL_PIPELINE_STATE, calendar, revision: 0 };
  const config = parseConfig({ DATABASE_URL: "postgres://unused", ...environment });
  const app = await buildApp({ config, market, logger, clock: () => new Date("2026-12-09T23:00+08:00") });
  const sendRequest = (url, options = {}) =>
    app.inject({ url, ...(POST_URLS.includes(url) && { method: "POST", body: SCREEN }), ...options });
  const getJson = async (url, options = {}) => (await sendRequest(url, options)).json();
  return { app, market, sendRequest, getJson };
}
