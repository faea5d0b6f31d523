import { randomUUID } from 'node:crypto';

import { pushWritesEndpoint, type SyncTable } from '@fitness/domain/sync';
import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, test } from 'vitest';

import {
  buildBookmark,
  buildRecording,
  buildSession,
  buildStepResult,
  buildWorkout,
} from '../../factories';
import { setUpTestServer } from '../test-server';
import { SIGNED_IN_ROLES } from './access-case';
import { ACCESS_CASES, createActors, getRoute } from './access-table';
import { listMutations, type Mutation } from './mutations';

const server = await setUpTestServer();

/** Describes what is wrong with `response`, or returns null. */
function findFault(
  mutation: Mutation,
  { statusCode, body }: LightMyRequestResponse,
): string | null {
  const fault = `${mutation.fieldPath} = ${mutation.label}: ${statusCode} ${body.slice(0, 200)}`;
  if (statusCode >= 500) return fault;
  if (!mutation.isAlwaysInvalid) return null;

  // The router rejects a long path segment before any field is validated.
  if (mutation.fieldPath.startsWith('params') && mutation.label === 'long text') {
    return statusCode >= 400 ? null : fault;
  }
  const isRejected = statusCode === 400 || body.includes('"rejections":[{');
  const fieldName = mutation.fieldPath.replace(/^body\.writes\.0\./, '');
  return isRejected && body.includes(fieldName) ? null : fault;
}

describe('each malformed field gets a 4xx that names it', () => {
  const casesByRoute = new Map(
    ACCESS_CASES.map((accessCase) => [getRoute(accessCase), accessCase]),
  );

  for (const [route, accessCase] of casesByRoute) {
    if (!('arrange' in accessCase)) continue;

    test(route, async () => {
      const actors = await createActors(server);
      const { input } = await accessCase.arrange(actors, server);
      // A permitted caller's request reaches the deepest code.
      const role = SIGNED_IN_ROLES.findLast((candidate) =>
        [200, 'visible'].includes(accessCase.expected[candidate]),
      );

      const faults = [];
      for (const mutation of listMutations(input)) {
        faults.push(
          findFault(
            mutation,
            await actors[role ?? 'owner'].send(accessCase.endpoint, mutation.input),
          ),
        );
      }

      expect(faults.filter((fault) => fault !== null)).toEqual([]);
    });
  }
});

describe('each malformed field of a synced record gets a rejection that names it', async () => {
  const user = await server.createUser();
  const weightEntries = [{ weightKg: 20, repCount: 10, scannedCode: '20kg' }];
  const documents: [SyncTable, { id: string }][] = [
    ['profiles', user.profile],
    ['workouts', buildWorkout({ isPublic: true })],
    [
      'workouts',
      buildWorkout({ format: 'tabata', tabata: { workSec: 20, restSec: 10, roundCount: 8 } }),
    ],
    [
      'workouts',
      buildWorkout({ format: 'pyramid', pyramid: { startReps: 2, peakReps: 6, repIncrement: 2 } }),
    ],
    ['sessions', buildSession({ stepResults: [buildStepResult({ weightEntries })] })],
    ['bookmarks', buildBookmark()],
    [
      'recordings',
      buildRecording({
        heartRateSamples: [{ offsetMs: 0, bpm: 120 }],
        routePoints: [{ offsetMs: 0, lat: 48, lng: 11, segmentIndex: 0 }],
      }),
    ],
  ];

  test.each(documents)('%s (%#)', async (table, document) => {
    const writes = [{ table, recordId: document.id, document, sequenceNumber: 1 }];
    const mutations = listMutations({ body: { deviceId: randomUUID(), writes } });

    const faults = [];
    for (const mutation of mutations.filter(({ fieldPath }) => fieldPath.includes('.document.'))) {
      faults.push(findFault(mutation, await user.send(pushWritesEndpoint, mutation.input)));
    }

    expect(faults.filter((fault) => fault !== null)).toEqual([]);
  });
});
