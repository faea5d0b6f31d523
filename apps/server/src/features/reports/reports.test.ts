import { randomUUID } from 'node:crypto';

import { deleteAccountEndpoint } from '@fitness/domain/account';
import { getCompetitionEndpoint } from '@fitness/domain/competitions';
import { getEventEndpoint, saveEventEndpoint } from '@fitness/domain/events';
import { listFriendsEndpoint } from '@fitness/domain/friends';
import { type ContentType, type Report, reportContentEndpoint } from '@fitness/domain/reports';
import { getSharedWorkoutEndpoint } from '@fitness/domain/workouts';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildWorkout } from '../../../../../test/factories';
import { buildEventInput } from '../../../../../test/event-factories';
import { saveTestCompetition } from '../../../../../test/server/competitions';
import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import {
  dismissReport,
  hideReportedContent,
  listOpenReports,
  restoreReportedContent,
} from './moderation';
import { reinstateAuthor, suspendAuthor } from './suspension';

const TITLE = 'Buy pills';

const server = await setUpTestServer();
const { context } = server;
let author: TestUser;
let reporter: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('reports').execute();
  [author, reporter] = await Promise.all([server.createUser(), server.createUser()]);
});

const READ_ENDPOINTS = {
  workout: getSharedWorkoutEndpoint,
  competition: getCompetitionEndpoint,
  event: getEventEndpoint,
};

const PUBLISHERS: Record<keyof typeof READ_ENDPOINTS, (id: string) => Promise<unknown>> = {
  workout: (id) => author.saveRecord('workouts', buildWorkout({ id, name: TITLE, isPublic: true })),
  competition: (id) => saveTestCompetition(server, author, { id, title: TITLE }),
  event: (id) =>
    author.call(saveEventEndpoint, {
      params: { id },
      body: buildEventInput(server.clock.now(), { title: TITLE, description: '' }),
    }),
};

function buildReport(fields: Partial<Report> = {}): Report {
  return {
    contentType: 'workout',
    contentId: randomUUID(),
    authorId: author.id,
    reason: 'spam',
    note: '',
    ...fields,
  };
}

async function publishAndReport(contentType: ContentType) {
  const body = buildReport({ contentType });
  await PUBLISHERS[contentType](body.contentId);
  await reporter.call(reportContentEndpoint, { body });
  const [report] = await listOpenReports(context);
  return { ...body, reportId: String(report?.id) };
}

async function getReadStatus({ contentType, contentId, authorId }: Report): Promise<number> {
  return (await reporter.send(READ_ENDPOINTS[contentType], { params: { id: contentId, authorId } }))
    .statusCode;
}

describe('the text of a report', () => {
  const noteStep = { ...buildWorkout().steps[0], note: TITLE };

  test.each([
    [
      "a workout's note",
      'workout',
      (id) =>
        author.saveRecord('workouts', buildWorkout({ id, steps: [noteStep], isPublic: true })),
    ],
    [
      "a note of a competition's workout",
      'competition',
      (id) =>
        saveTestCompetition(server, author, {
          id,
          metric: 'time',
          workout: buildWorkout({ steps: [noteStep] }),
        }),
    ],
    [
      "an event's registration link",
      'event',
      (id) =>
        author.call(saveEventEndpoint, {
          params: { id },
          body: buildEventInput(server.clock.now(), { registrationUrl: 'https://pills.example' }),
        }),
    ],
  ])('holds %s', async (_, contentType, publish) => {
    const body = buildReport({ contentType });
    await publish(body.contentId);

    await reporter.call(reportContentEndpoint, { body });

    expect(await listOpenReports(context)).toMatchObject([
      { contentText: expect.stringContaining('pills') },
    ]);
  });
});

describe.each(['workout', 'competition', 'event'] as const)('a reported %s', (contentType) => {
  test('is listed for the operator with its text', async () => {
    await publishAndReport(contentType);

    expect(await listOpenReports(context)).toMatchObject([
      { contentType, contentText: TITLE, reason: 'spam' },
    ]);
  });

  test('is listed without text if the report names another author', async () => {
    const body = buildReport({ contentType, authorId: (await server.createUser()).id });
    await PUBLISHERS[contentType](body.contentId);

    await reporter.call(reportContentEndpoint, { body });

    expect(await listOpenReports(context)).toMatchObject([{ contentText: null }]);
  });

  test('is invisible once hidden, also after its author saves it again', async () => {
    const report = await publishAndReport(contentType);

    await hideReportedContent(context, report.reportId);
    await PUBLISHERS[contentType](report.contentId);

    expect(await getReadStatus(report)).toBe(404);
  });

  test('is visible again once restored', async () => {
    const report = await publishAndReport(contentType);
    await hideReportedContent(context, report.reportId);

    await restoreReportedContent(context, report.reportId);

    expect(await getReadStatus(report)).toBe(200);
  });

  test('is invisible while its author is suspended', async () => {
    const report = await publishAndReport(contentType);

    await suspendAuthor(context, author.id);

    expect(await getReadStatus(report)).toBe(404);
  });

  test('stays invisible when its suspended author deletes their account', async () => {
    const report = await publishAndReport(contentType);
    await suspendAuthor(context, author.id);

    await author.call(deleteAccountEndpoint);

    expect(await getReadStatus(report)).toBe(404);
  });

  test('is visible again once its author is reinstated', async () => {
    const report = await publishAndReport(contentType);
    await suspendAuthor(context, author.id);

    await reinstateAuthor(context, author.id);

    expect(await getReadStatus(report)).toBe(200);
  });
});

describe('suspension', () => {
  test("hides the author's name", async () => {
    await makeFriends(author, reporter);

    await suspendAuthor(context, author.id);

    expect((await reporter.call(listFriendsEndpoint)).friends).toMatchObject([
      { displayName: 'Athlete' },
    ]);
  });

  test('resolves the reports about the author', async () => {
    await publishAndReport('workout');

    await suspendAuthor(context, author.id);

    expect(await listOpenReports(context)).toEqual([]);
  });

  test.each(['competition', 'event'])('rejects a new %s', async (contentType) => {
    await suspendAuthor(context, author.id);

    await expect(PUBLISHERS[contentType](randomUUID())).rejects.toMatchObject({
      errorCode: 'account_suspended',
    });
  });
});

test("hiding a workout leaves another author's workout with the same id visible", async () => {
  const report = await publishAndReport('workout');
  const otherAuthor = await server.createUser();
  await otherAuthor.saveRecord('workouts', buildWorkout({ id: report.contentId, isPublic: true }));

  await hideReportedContent(context, report.reportId);

  expect(await getReadStatus({ ...report, authorId: otherAuthor.id })).toBe(200);
});

test('dismissing a report resolves every report about its content', async () => {
  const { reportId, ...body } = await publishAndReport('workout');
  await (await server.createUser()).call(reportContentEndpoint, { body });

  await dismissReport(context, reportId);

  expect(await listOpenReports(context)).toEqual([]);
});

test('a repeated report replaces the earlier one', async () => {
  const body = buildReport();
  await reporter.call(reportContentEndpoint, { body });

  await reporter.call(reportContentEndpoint, { body: { ...body, reason: 'unsafe' } });

  expect(await listOpenReports(context)).toMatchObject([{ reason: 'unsafe' }]);
});

test('the 31st report in an hour gets 429', async () => {
  await Promise.all(
    Array.from({ length: 30 }, () => reporter.call(reportContentEndpoint, { body: buildReport() })),
  );

  expect((await reporter.send(reportContentEndpoint, { body: buildReport() })).statusCode).toBe(
    429,
  );
});

describe('a report of a user', () => {
  beforeEach(async () => {
    await reporter.call(reportContentEndpoint, {
      body: buildReport({ contentType: 'user', contentId: author.id }),
    });
  });

  test('shows the operator their display name', async () => {
    expect(await listOpenReports(context)).toMatchObject([
      { authorId: author.id, contentText: author.profile.displayName },
    ]);
  });

  test('rejects hiding with a message that names suspension', async () => {
    const [{ id }] = await listOpenReports(context);

    await expect(hideReportedContent(context, id)).rejects.toThrow('can be suspended');
  });
});
