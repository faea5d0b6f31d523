import {
  createCompetitionLinkEndpoint,
  formatLinkPath,
  type Link,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';
import { describe, expect, test } from 'vitest';

import appConfig from '../../../../mobile/app.json' with { type: 'json' };
import { buildWorkout } from '../../../../../test/factories';
import { saveTestCompetition } from '../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../test/server/test-server';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await setUpTestServer({
  environment: {
    IOS_APP_ID: 'ABCDE12345.com.example.app',
    ANDROID_PACKAGE: 'com.example.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
const owner = await server.createUser({ displayName: 'Private name' });

const openLink = (link: Link) => server.app.inject(formatLinkPath(link));

async function createInviteLink(title: string) {
  const { id } = await saveTestCompetition(server, owner, { title, visibility: 'invite' });
  const { token } = await owner.call(createCompetitionLinkEndpoint, { params: { id } });
  return { id, link: { type: 'competition', token } as const };
}

test('serves the association file of universal links', async () => {
  const response = await server.app.inject('/.well-known/apple-app-site-association');

  expect(response.headers['content-type']).toContain('application/json');
  expect(response.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.com.example.app'], components: [{ '/': '/link/*' }] }],
    },
  });
});

test('serves the statement of app links', async () => {
  expect((await server.app.inject('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

describe('the page', () => {
  test('of two competitions differs only in the title and the token', async () => {
    const { link } = await createInviteLink('First title');
    const otherOwner = await server.createUser();
    const { id } = await saveTestCompetition(server, otherOwner, {
      title: 'Other title',
      exerciseId: 'squat',
    });
    const { token } = await otherOwner.call(createCompetitionLinkEndpoint, { params: { id } });

    const otherPage = (await openLink({ type: 'competition', token })).body;

    expect((await openLink(link)).body).toBe(
      otherPage.replaceAll('Other title', 'First title').replace(token, link.token),
    );
  });

  test('shows a title as text', async () => {
    const { link } = await createInviteLink('"><b>Reps</b>');

    const { body } = await openLink(link);

    expect(body).not.toContain('<b>');
    expect(body).toContain('<h1>&quot;&gt;&lt;b&gt;Reps');
  });

  test('links to the app and both stores', async () => {
    const { body } = await openLink({ type: 'friend', friendCode: owner.friendCode });

    expect([...body.matchAll(/href="(.*?)"/g)].map((match) => match[1])).toEqual([
      `${appConfig.expo.scheme}://link/friend/${owner.friendCode}`,
      server.context.config.APP_STORE_URL,
      server.context.config.PLAY_STORE_URL,
    ]);
  });

  test('of a revoked link is that of an unknown one', async () => {
    const { id, link } = await createInviteLink('Secret');
    await owner.call(revokeCompetitionLinkEndpoint, { params: { id } });

    expect(await openLink(link)).toMatchObject({
      statusCode: 404,
      body: (await server.app.inject('/link/unknown')).body,
    });
  });

  test.each([true, false])(
    'of a workout with isPublic %s names it accordingly',
    async (isPublic) => {
      const { id } = await owner.saveRecord(
        'workouts',
        buildWorkout({ name: 'Leg day', isPublic }),
      );

      expect(
        (await openLink({ type: 'workout', authorId: owner.id, id })).body.includes('Leg day'),
      ).toBe(isPublic);
    },
  );
});
