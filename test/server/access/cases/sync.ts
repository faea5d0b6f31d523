import { randomUUID } from 'node:crypto';

import {
  findCheckpointEndpoint,
  getProfileEndpoint,
  getSessionEndpoint,
  pullChangesEndpoint,
  pushWritesEndpoint,
} from '@fitness/domain/sync';

import { buildBookmark, buildRecording, buildSession } from '../../../factories';
import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const syncAccessCases = [
  defineAccessCase({
    endpoint: getProfileEndpoint,
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    arrange: async ({ owner }) => ({ input: {}, marker: owner.id }),
  }),
  defineAccessCase({
    endpoint: getSessionEndpoint,
    expected: { ...expectForSignedInRoles(404), owner: 'visible' },
    async arrange({ owner }) {
      const session = await owner.saveRecord(
        'sessions',
        buildSession({ workoutName: 'Private plan' }),
      );
      return { input: { params: { id: session.id } }, marker: 'Private plan' };
    },
  }),
  defineAccessCase({
    endpoint: pullChangesEndpoint,
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    async arrange({ owner }) {
      const recording = await owner.saveRecord('recordings', buildRecording());
      return { input: { query: { afterRevision: 0, limit: 10 } }, marker: recording.id };
    },
  }),
  defineAccessCase({
    endpoint: findCheckpointEndpoint,
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    async arrange({ owner }) {
      const { checkpoint } = await owner.call(pullChangesEndpoint, { query: {} });
      return { input: { query: { maxRevision: checkpoint } }, marker: String(checkpoint) };
    },
  }),
  defineAccessCase({
    endpoint: pushWritesEndpoint,
    description: "with the id of the owner's record",
    expected: expectForSignedInRoles('hidden'),
    async arrange({ owner }) {
      const { id } = await owner.saveRecord('bookmarks', buildBookmark({ name: 'Private place' }));
      const write = {
        table: 'bookmarks',
        recordId: id,
        document: buildBookmark({ id }),
        sequenceNumber: 1,
      } as const;
      return {
        input: { body: { deviceId: randomUUID(), writes: [write] } },
        marker: 'Private place',
      };
    },
  }),
];
