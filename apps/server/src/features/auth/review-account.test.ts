import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@fitness/domain/auth';
import { expect, test } from 'vitest';

import { generateEmail } from '../../../../../test/server/sign-in';
import { setUpTestServer } from '../../../../../test/server/test-server';

const EMAIL = 'review@example.test';
const CODE = '804716';

const server = await setUpTestServer({
  environment: { REVIEW_ACCOUNT_EMAIL: 'Review@Example.test', REVIEW_ACCOUNT_CODE: CODE },
});

const requestCode = (email) =>
  server.anonymous.call(requestSignInCodeEndpoint, { body: { email } });
const verifyCode = (email, code) =>
  server.anonymous.call(verifySignInCodeEndpoint, { body: { email, code } });

test('the review account signs in with the configured code', async () => {
  await requestCode(EMAIL);

  expect((await verifyCode(EMAIL, CODE)).user.email).toBe(EMAIL);
});

test('the review account receives no mail', async () => {
  await requestCode(EMAIL);

  expect(server.sentMails.filter((mail) => mail.to === EMAIL)).toEqual([]);
});

test('the configured code is rejected for another address', async () => {
  const email = generateEmail();
  await requestCode(email);

  await expect(verifyCode(email, CODE)).rejects.toMatchObject({ errorCode: 'invalid_code' });
});

test('the configured code is rejected after 5 wrong attempts', async () => {
  await requestCode(EMAIL);
  await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(EMAIL, '000000')));

  await expect(verifyCode(EMAIL, CODE)).rejects.toMatchObject({ errorCode: 'invalid_code' });
});
