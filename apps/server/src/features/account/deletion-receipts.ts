import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Config } from '../../config';
import { computeHmac } from '../../security/hash';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

function deriveKey({ TOKEN_SECRET }: Config): Buffer {
  return Buffer.from(computeHmac(TOKEN_SECRET, 'deletion-receipt'), 'base64url');
}

/** Creates a proof that `userId` was deleted. It is encrypted, because the log holds no user id. */
export function encodeDeletionReceipt(config: Config, userId: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config), nonce, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(userId), cipher.final()]);
  return [nonce, ciphertext, cipher.getAuthTag()]
    .map((part) => part.toString('base64url'))
    .join('.');
}

/** Returns the user id of `receipt`, or null if this server's secret did not create it. */
export function decodeDeletionReceipt(config: Config, receipt: string): string | null {
  const [nonce, ciphertext, authTag] = receipt
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  if (!nonce || !ciphertext || !authTag) return null;
  try {
    const decipher = createDecipheriv(ALGORITHM, deriveKey(config), nonce, CIPHER_OPTIONS);
    decipher.setAuthTag(authTag);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return null;
  }
}
