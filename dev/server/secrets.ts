import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const SECRET_BYTE_COUNT = 32;
const OWNER_ONLY_MODE = 0o600;

export function generateSecrets() {
  return {
    TOKEN_SECRET: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
    SIGN_IN_CODE_SECRET: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
  };
}

/** Reads the variables in `filePath`. A missing file is created with new secrets. */
export function loadSecrets(filePath: string): Record<string, string> {
  if (!existsSync(filePath)) {
    const lines = Object.entries(generateSecrets()).map(([name, value]) => `${name}=${value}\n`);
    writeFileSync(filePath, lines.join(''), { mode: OWNER_ONLY_MODE });
  }
  return parseEnv(readFileSync(filePath, 'utf8')) as Record<string, string>;
}
