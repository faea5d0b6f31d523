import { randomUUID } from 'node:crypto';

import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@fitness/domain/auth';

import { findSignInCode } from '../../dev/mail-inbox/received-mail';
import type { TestServer } from './test-server';

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Requests a code and returns the body that redeems it. */
export async function requestSignInCode(server: TestServer, email = generateEmail()) {
  await server.anonymous.call(requestSignInCodeEndpoint, { body: { email } });
  const code = findSignInCode(server.sentMails, email);
  if (code === null) throw new Error(`no code was sent to ${email}`);
  return { email, code };
}

export async function signIn(server: TestServer, email?: string) {
  return server.anonymous.call(verifySignInCodeEndpoint, {
    body: await requestSignInCode(server, email),
  });
}
