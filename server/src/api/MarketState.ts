import type { TradingCalendar } from "@lotwise/core";
import PQueue from "p-queue";
import { loadCalendar } from "../database/calendar";
import type { MarketHistoryLoader } from "../database/MarketHistoryLoader";
import { INITIAL_PIPELINE_STATE, loadPipelineState, type PipelineState } from "../database/pipelineState";
import { isServable, loadPublication, loadPublicationHeader } from "../database/publication";
import type { Database } from "../database/schema";
import { type LoadedPublication, preparePublication } from "./preparePublication";

/** Everything that the API serves. It is in memory, so no request touches the database. */
export interface MarketView {
  readonly publication: LoadedPublication | null;
  readonly pipelineState: PipelineState;
  readonly calendar: TradingCalendar;
  /** Increases whenever any of the above may have changed. */
  readonly revision: number;
}

export class MarketState implements MarketView {
  publication: LoadedPublication | null = null;
  pipelineState = INITIAL_PIPELINE_STATE;
  calendar: TradingCalendar = { tradedDates: [], holidays: [] };
  revision = 0;

  private readonly database: Database;
  private readonly historyLoader: MarketHistoryLoader;
  /** Keeps a slow load of an older publication from finishing after a newer one. */
  private readonly refreshQueue = new PQueue({ concurrency: 1 });

  constructor(database: Database, historyLoader: MarketHistoryLoader) {
    this.database = database;
    this.historyLoader = historyLoader;
  }

  /** Reads the current state from the database. On a failure, the previous state stays in service. */
  async refresh(): Promise<void> {
    await this.refreshQueue.add(async () => {
      // Read first and applied last, so that a finished run is never reported before its publication is served.
      const pipelineState = await loadPipelineState(this.database);
      const calendar = await loadCalendar(this.database);
      this.publication = (await this.loadNewPublication()) ?? this.publication;
      this.pipelineState = pipelineState;
      this.calendar = calendar;
      this.revision += 1;
    });
  }

  private async loadNewPublication(): Promise<LoadedPublication | null> {
    const header = await loadPublicationHeader(this.database);
    if (!isServable(header) || header?.publicationId === this.publication?.publicationId) return null;

    const publication = await loadPublication(this.database);
    const { inputs, inputHash } = publication;
    if (!inputs || !inputHash) return null;
    return preparePublication(publication, await this.historyLoader.loadHistory(inputs, inputHash));
  }
}
