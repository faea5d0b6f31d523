import { createEmitter } from '@/utilities/emitter';

/** Counts changes for each topic, which is a table name or a setting's key. */
export function createChangeTracker() {
  const changes = createEmitter<readonly string[]>();
  const versionsByTopic = new Map<string, number>();
  return {
    subscribe: changes.subscribe,

    /** Returns a number that increases whenever one of `topics` changes. */
    getVersion(topics: readonly string[]): number {
      return topics.reduce((total, topic) => total + (versionsByTopic.get(topic) ?? 0), 0);
    },

    notify(topics: readonly string[]): void {
      for (const topic of topics) versionsByTopic.set(topic, (versionsByTopic.get(topic) ?? 0) + 1);
      changes.emit(topics);
    },
  };
}
