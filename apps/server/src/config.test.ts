import { expect, test } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/fitness',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'sign-in@example.test',
  TOKEN_SECRET: 'a'.repeat(32),
  SIGN_IN_CODE_SECRET: 'b'.repeat(32),
};

test.each(Object.keys(ENVIRONMENT))('requires %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test('rejects a short secret without printing it', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, TOKEN_SECRET: 'hunter' })).toThrow(
    /^(?!.*hunter).*TOKEN_SECRET/,
  );
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

test.each(['true', '1', '10.0.0.0/99'])(
  'rejects TRUST_PROXY=%s, which is not an address list',
  (value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value })).toThrow('TRUST_PROXY');
  },
);

test('reads TRUST_PROXY as a list of addresses and ranges', () => {
  const { TRUST_PROXY } = parseConfig({ ...ENVIRONMENT, TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(TRUST_PROXY).toEqual(['::1', '10.0.0.0/8']);
});

test.each([{ REVIEW_ACCOUNT_EMAIL: 'review@example.test' }, { REVIEW_ACCOUNT_CODE: '123456' }])(
  'rejects half of a review account: %o',
  (variables) => {
    expect(() => parseConfig({ ...ENVIRONMENT, ...variables })).toThrow('must be set together');
  },
);

test('rejects a TERMS_URL that is not HTTP', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, TERMS_URL: 'file:///terms' })).toThrow('TERMS_URL');
});
