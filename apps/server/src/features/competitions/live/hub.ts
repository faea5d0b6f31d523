import type { ServerContext } from '../../../context';
import {
  type ChangeListener,
  type LeaderboardChange,
  startChangeListener,
} from './change-listener';
import { LeaderboardChannel, type Subscriber } from './channel';

/** A channel persists after its last subscriber leaves, so that reopening a leaderboard does not reload its ranking. */
const SWEEP_INTERVAL_MS = 30_000;
const MAX_CONNECTIONS_PER_USER = 10;

/** The leaderboard subscriptions of this process. It starts to listen at the first of them. */
export class LeaderboardHub {
  private readonly channels = new Map<string, LeaderboardChannel>();
  private readonly connectionCounts = new Map<string, number>();
  private readonly sweepTimer = setInterval(
    () => this.deleteIdleChannels(),
    SWEEP_INTERVAL_MS,
  ).unref();
  private listener: ChangeListener | undefined;

  constructor(private readonly context: ServerContext) {}

  /** Counts a connection of the user, or returns false if the user has reached the limit. */
  addConnection(userId: string): boolean {
    const connectionCount = this.connectionCounts.get(userId) ?? 0;
    if (connectionCount >= MAX_CONNECTIONS_PER_USER) return false;
    this.connectionCounts.set(userId, connectionCount + 1);
    return true;
  }

  removeConnection(userId: string): void {
    const connectionCount = (this.connectionCounts.get(userId) ?? 0) - 1;
    if (connectionCount > 0) this.connectionCounts.set(userId, connectionCount);
    else this.connectionCounts.delete(userId);
  }

  subscribe(competitionId: string, subscriber: Subscriber): void {
    this.listener ??= startChangeListener(this.context, (change) => this.dispatchChange(change));
    const channel =
      this.channels.get(competitionId) ?? new LeaderboardChannel(this.context, competitionId);
    this.channels.set(competitionId, channel);
    channel.addSubscriber(subscriber);
  }

  unsubscribe(competitionId: string, subscriber: Subscriber): void {
    this.channels.get(competitionId)?.removeSubscriber(subscriber);
  }

  async close(): Promise<void> {
    clearInterval(this.sweepTimer);
    await this.listener?.stop();
  }

  private dispatchChange({ competitionId, userId }: LeaderboardChange): void {
    if (competitionId !== null) {
      this.channels.get(competitionId)?.markChanged(userId);
    } else if (userId === null || this.connectionCounts.has(userId)) {
      for (const channel of this.channels.values()) channel.markChanged(userId);
    }
  }

  private deleteIdleChannels(): void {
    for (const [competitionId, channel] of this.channels) {
      if (channel.subscriberCount === 0) this.channels.delete(competitionId);
    }
  }
}
