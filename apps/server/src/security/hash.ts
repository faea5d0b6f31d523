import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA-256 of `parts`. The first part names the purpose of the hash. */
export function computeHmac(secret: string, ...parts: (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
