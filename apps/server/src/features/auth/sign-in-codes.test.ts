import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@fitness/domain/auth';
import { describe, expect, test } from 'vitest';

import { findTablesContaining } from '../../../../../test/server/find-stored-text';
import { generateEmail, requestSignInCode, signIn } from '../../../../../test/server/sign-in';
import { setUpTestServer } from '../../../../../test/server/test-server';

const MINUTE_MS = 60_000;
const INVALID_CODE = { statusCode: 400, errorCode: 'invalid_code' };

const server = await setUpTestServer();

function verifyCode(body: { email: string; code: string }) {
  return server.anonymous.call(verifySignInCodeEndpoint, { body });
}

function sendWrongGuesses({ email, code }: { email: string; code: string }, guessCount: number) {
  return Promise.allSettled(
    Array.from({ length: guessCount }, (_, index) =>
      verifyCode({ email, code: String((Number(code) + index + 1) % 1e6).padStart(6, '0') }),
    ),
  );
}

describe('accounts', () => {
  test('the first sign-in creates an account with a friend code', async () => {
    const email = generateEmail();

    const { user } = await signIn(server, email);

    expect(user).toMatchObject({
      email,
      friendCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    });
  });

  test('an address in another case and with spaces signs in to the same account', async () => {
    const email = generateEmail();
    const { user } = await signIn(server, email);

    expect((await signIn(server, ` ${email.toUpperCase()} `)).user).toEqual(user);
  });

  test('requesting a code does not reveal whether the address has an account', async () => {
    const user = await server.createUser();

    const [known, unknown] = await Promise.all(
      [user.email, generateEmail()].map(async (email) => {
        const { statusCode, body } = await server.anonymous.send(requestSignInCodeEndpoint, {
          body: { email },
        });
        return { statusCode, body };
      }),
    );

    expect(known).toEqual(unknown);
  });

  test.each(['a@example.test\r\nBcc: b@example.test', 'a@example.test, b@example.test'])(
    'rejects the address %j, which would add a recipient',
    async (email) => {
      await expect(requestSignInCode(server, email)).rejects.toMatchObject({ statusCode: 400 });
    },
  );
});

describe('codes', () => {
  test('rejects a wrong code', async () => {
    const guesses = await sendWrongGuesses(await requestSignInCode(server), 1);

    expect(guesses).toMatchObject([{ reason: INVALID_CODE }]);
  });

  test("rejects another address's code", async () => {
    const { code } = await requestSignInCode(server);

    await expect(verifyCode({ email: generateEmail(), code })).rejects.toMatchObject(INVALID_CODE);
  });

  test('accepts a code just before 10 minutes have passed', async () => {
    const body = await requestSignInCode(server);
    server.clock.advanceBy(10 * MINUTE_MS - 1);

    await expect(verifyCode(body)).resolves.toHaveProperty('tokens');
  });

  test('rejects a code after 10 minutes', async () => {
    const body = await requestSignInCode(server);
    server.clock.advanceBy(10 * MINUTE_MS);

    await expect(verifyCode(body)).rejects.toMatchObject(INVALID_CODE);
  });

  test('rejects a used code', async () => {
    const body = await requestSignInCode(server);
    await verifyCode(body);

    await expect(verifyCode(body)).rejects.toMatchObject(INVALID_CODE);
  });

  test('accepts a code once among parallel requests', async () => {
    const body = await requestSignInCode(server);

    const results = await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(body)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('rejects a code that a newer one has replaced', async () => {
    const body = await requestSignInCode(server);
    await requestSignInCode(server, body.email);

    await expect(verifyCode(body)).rejects.toMatchObject(INVALID_CODE);
  });

  test('accepts the right code at the fifth attempt', async () => {
    const body = await requestSignInCode(server);
    await sendWrongGuesses(body, 4);

    await expect(verifyCode(body)).resolves.toHaveProperty('tokens');
  });

  test('rejects the right code at the sixth attempt', async () => {
    const body = await requestSignInCode(server);
    await sendWrongGuesses(body, 5);

    await expect(verifyCode(body)).rejects.toMatchObject(INVALID_CODE);
  });

  test('rejects the right code after 50 parallel guesses', async () => {
    const body = await requestSignInCode(server);
    await sendWrongGuesses(body, 50);

    await expect(verifyCode(body)).rejects.toMatchObject(INVALID_CODE);
  });

  test('compares only 5 of 50 parallel guesses', async () => {
    await server.database.deleteFrom('signInCodes').execute();

    await sendWrongGuesses(await requestSignInCode(server), 50);

    const rows = await server.database.selectFrom('signInCodes').select('attemptCount').execute();
    expect(rows).toEqual([{ attemptCount: 5 }]);
  });
});

describe('storage', () => {
  test('stores a pending code only as a hash', async () => {
    const { code } = await requestSignInCode(server);

    expect(await findTablesContaining(server.database, code)).not.toContain('sign_in_codes');
  });

  test('does not store an address that has only requested a code', async () => {
    const { email } = await requestSignInCode(server);

    expect(await findTablesContaining(server.database, email)).toEqual([]);
  });

  test('the clean-up job deletes expired codes only', async () => {
    await requestSignInCode(server);
    server.clock.advanceBy(10 * MINUTE_MS);
    await requestSignInCode(server);

    await server.runJob('delete-expired-credentials');

    expect(await server.database.selectFrom('signInCodes').selectAll().execute()).toHaveLength(1);
  });
});
