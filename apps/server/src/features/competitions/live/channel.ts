import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import {
  type Leaderboard,
  type LeaderboardRow,
  type Metric,
  Ranking,
  type ServerMessage,
  type Standing,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import { DEFAULT_DISPLAY_NAME } from '../../friends';
import { anonymizeRows, readAnonymousIds } from '../anonymous-rows';
import {
  findLeaderboardHeader,
  listViewerIds,
  readDisplayNames,
  readResults,
} from '../leaderboard-repository';

/** Follows each refresh, so that slow ones cannot run back to back. Changes meanwhile share the next. */
const REFRESH_DELAY_MS = 50;
const RETRY_DELAY_MS = 1000;
/** A broadcast yields after this many subscribers, so that it does not stall the requests in progress. */
const BROADCAST_BATCH_SIZE = 100;

export interface Subscriber {
  userId: string;
  /** Sends serialised messages in one write. */
  sendMessages(messages: readonly (Buffer | string)[]): void;
  /** Called after the channel has removed the subscriber. */
  handleAccessLoss(competitionId: string): void;
}

/** What a subscriber has received, so that an unchanged message is not sent again. */
interface Delivery {
  leaderboardMessage?: Buffer;
  standingMessage?: string;
}

export function serializeMessage(message: ServerMessage): string {
  return JSON.stringify(message);
}

/**
 * The subscribers of one competition in this process. It mirrors all results in a `Ranking`, so a
 * refresh reads only the changed rows, and the top rows agree with every standing.
 */
export class LeaderboardChannel {
  private readonly deliveries = new Map<Subscriber, Delivery>();
  private changedUserIds = new Set<string>();
  private needsReload = true;
  private isRefreshing = false;
  private ranking: Ranking | undefined;
  private leaderboardMessage: Buffer | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly competitionId: string,
  ) {}

  get subscriberCount(): number {
    return this.deliveries.size;
  }

  /** The subscriber receives nothing before the next refresh has checked its access. */
  addSubscriber(subscriber: Subscriber): void {
    this.deliveries.set(subscriber, {});
    this.markChanged(subscriber.userId);
  }

  removeSubscriber(subscriber: Subscriber): void {
    this.deliveries.delete(subscriber);
  }

  /** Schedules a refresh of the user's entry and access, or of everything if `userId` is null. */
  markChanged(userId: string | null): void {
    if (userId === null) this.needsReload = true;
    else this.changedUserIds.add(userId);
    if (!this.isRefreshing) void this.refreshWhileChanged();
  }

  private async refreshWhileChanged(): Promise<void> {
    this.isRefreshing = true;
    while (this.subscriberCount > 0 && (this.needsReload || this.changedUserIds.size > 0)) {
      try {
        await this.refresh();
        await sleep(REFRESH_DELAY_MS);
      } catch (error) {
        this.context.logger.warn({ err: error }, 'leaderboard refresh failed');
        this.needsReload = true;
        await sleep(RETRY_DELAY_MS);
      }
    }
    this.isRefreshing = false;
  }

  private async refresh(): Promise<void> {
    const { database, clock } = this.context;
    const { competitionId, changedUserIds, needsReload } = this;
    const deliveries = [...this.deliveries];
    this.changedUserIds = new Set();
    this.needsReload = false;

    const [competition] = await Promise.all([
      findLeaderboardHeader(database, competitionId, clock.now()),
      this.removeUnauthorizedSubscribers(
        [...this.deliveries.keys()].filter(
          ({ userId }) => needsReload || changedUserIds.has(userId),
        ),
      ),
    ]);
    if (!competition || this.subscriberCount === 0) {
      this.needsReload = true;
      return;
    }
    if (needsReload) this.ranking = undefined;
    const ranking = await this.updateRanking(competition.metric, [...changedUserIds]);

    const leaderboard = { ...competition.header, rows: await this.readTopRows(ranking) };
    const anonymousIdsByViewerId = await readAnonymousIds(database, leaderboard);
    this.leaderboardMessage = this.serializeLeaderboard(leaderboard, this.leaderboardMessage);
    const isCancelled = leaderboard.state === 'cancelled';
    for (const [index, [subscriber, delivery]] of deliveries.entries()) {
      if (index % BROADCAST_BATCH_SIZE === BROADCAST_BATCH_SIZE - 1) await yieldToEventLoop();
      if (this.deliveries.get(subscriber) !== delivery) continue;
      const anonymousIds = anonymousIdsByViewerId.get(subscriber.userId);
      const message = anonymousIds
        ? this.serializeLeaderboard(
            anonymizeRows(leaderboard, anonymousIds),
            delivery.leaderboardMessage,
          )
        : this.leaderboardMessage;
      const standing = isCancelled ? null : ranking.getStanding(subscriber.userId);
      this.deliver(subscriber, delivery, message, standing);
    }
  }

  /** Returns `previousMessage` itself if it is equal, so that deliveries compare by identity. */
  private serializeLeaderboard(leaderboard: Leaderboard, previousMessage?: Buffer): Buffer {
    const { competitionId } = this;
    const message = Buffer.from(
      serializeMessage({ type: 'leaderboard', competitionId, leaderboard }),
    );
    return previousMessage?.equals(message) ? previousMessage : message;
  }

  private async removeUnauthorizedSubscribers(subscribers: readonly Subscriber[]): Promise<void> {
    const userIds = subscribers.map((subscriber) => subscriber.userId);
    const viewerIds = await listViewerIds(this.context.database, this.competitionId, userIds);
    for (const subscriber of subscribers) {
      if (!viewerIds.has(subscriber.userId) && this.deliveries.delete(subscriber)) {
        subscriber.handleAccessLoss(this.competitionId);
      }
    }
  }

  private async updateRanking(metric: Metric, changedUserIds: readonly string[]): Promise<Ranking> {
    const { database } = this.context;
    if (!this.ranking) {
      this.ranking = new Ranking(metric, await readResults(database, this.competitionId));
      return this.ranking;
    }
    const results = await readResults(database, this.competitionId, changedUserIds);
    for (const userId of changedUserIds) this.ranking.setResult(userId, results.get(userId));
    return this.ranking;
  }

  private async readTopRows(ranking: Ranking): Promise<LeaderboardRow[]> {
    const rows = ranking.listTopRows();
    const names = await readDisplayNames(
      this.context.database,
      rows.map((row) => row.userId),
    );
    return rows.map((row) => ({
      ...row,
      displayName: names.get(row.userId) ?? DEFAULT_DISPLAY_NAME,
    }));
  }

  private deliver(
    subscriber: Subscriber,
    delivery: Delivery,
    leaderboardMessage: Buffer,
    standing: Standing | null,
  ): void {
    const { competitionId } = this;
    const standingMessage = serializeMessage({ type: 'standing', competitionId, standing });
    const messages = [
      ...(delivery.leaderboardMessage === leaderboardMessage ? [] : [leaderboardMessage]),
      ...(delivery.standingMessage === standingMessage ? [] : [standingMessage]),
    ];
    delivery.leaderboardMessage = leaderboardMessage;
    delivery.standingMessage = standingMessage;
    if (messages.length > 0) subscriber.sendMessages(messages);
  }
}
