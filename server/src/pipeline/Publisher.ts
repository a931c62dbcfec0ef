import { getLastDayIndex, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import type { Logger } from "pino";
import { buildValidatedSnapshot } from "../buildValidatedSnapshot";
import { hashText } from "../database/hashText";
import type { MarketHistoryLoader } from "../database/MarketHistoryLoader";
import type { PipelineLock } from "../database/pipelineLock";
import { type Publication, type PublicationHeader, savePublication } from "../database/publication";
import { deleteSupersededReports } from "../database/reports";
import { runInSlices, yieldToRequests } from "../runInSlices";
import type { Clock } from "./clock";
import type { PublicationPlan } from "./publicationPlan";

const PUBLICATION_ID_LENGTH = 16;

export interface PublisherDependencies {
  historyLoader: MarketHistoryLoader;
  clock: Clock;
  logger: Logger;
  onPublished: () => Promise<void>;
}

/** Computes and stores publications. It lives as long as the process. */
export class Publisher {
  private readonly dependencies: PublisherDependencies;
  /** A publication that this process has not computed may come from a release with other calculations. */
  private computedPublicationId: string | undefined;

  constructor(dependencies: PublisherDependencies) {
    this.dependencies = dependencies;
  }

  /** The identifier is a hash of the content, so a run that changes nothing makes no phone download anything. */
  async publishPlan(plan: PublicationPlan, current: PublicationHeader | undefined, lock: PipelineLock): Promise<void> {
    const hasSameInputs = current?.inputHash === plan.inputHash && current.edition === plan.edition;
    if (hasSameInputs && current.publicationId === this.computedPublicationId) return;

    const publication = await this.buildPublication(plan, lock.signal);
    const { publicationId, edition, dates } = publication;
    this.computedPublicationId = publicationId;
    if (publicationId === current?.publicationId) return;

    const { logger, onPublished } = this.dependencies;
    await savePublication(lock.connection, publication);
    logger.info(`Published ${dates.at(-1)} (${edition}, ${dates.length} trading days) as ${publicationId}`);
    await onPublished();
    await deleteSupersededReports(lock.connection, plan.inputs.reportIds);
  }

  private async buildPublication(plan: PublicationPlan, signal: AbortSignal): Promise<Publication> {
    const { historyLoader, clock } = this.dependencies;
    const { edition, inputs, inputHash } = plan;
    const history = await historyLoader.loadHistory(inputs, inputHash);
    const snapshot = await runInSlices(buildValidatedSnapshot(history, getLastDayIndex(history)), signal);
    await yieldToRequests();
    const content = { schemaVersion: SNAPSHOT_SCHEMA_VERSION, edition, ...snapshot };
    // Stock details show figures that the snapshot lacks, so the inputs are part of the content.
    const publicationId = hashText(inputHash + JSON.stringify(content)).slice(0, PUBLICATION_ID_LENGTH);
    await yieldToRequests();
    return {
      ...plan,
      publicationId,
      schemaVersion: SNAPSHOT_SCHEMA_VERSION,
      publishedAt: clock(),
      dates: inputs.dates,
      snapshotJson: JSON.stringify({ publicationId, ...content }),
    };
  }
}
