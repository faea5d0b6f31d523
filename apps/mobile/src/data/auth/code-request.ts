import { z } from 'zod';

import { SIGN_IN_CODE_LIFETIME_MIN } from '@fitness/domain/auth';

import type { SecureStorage } from '@/services/secure-storage';

export const CODE_REQUEST_KEY = 'codeRequest';

const codeRequestSchema = z.object({ email: z.string(), sentAtMs: z.number() });
/** Stored because the system can end the app while the user reads the mail. */
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Returns the stored request, or null if there is none or its code has expired. */
export async function readCodeRequest(secureStorage: SecureStorage): Promise<CodeRequest | null> {
  const storedText = await secureStorage.getItem(CODE_REQUEST_KEY);
  if (storedText === null) return null;
  const request = codeRequestSchema.parse(JSON.parse(storedText));
  const ageMs = Date.now() - request.sentAtMs;
  return ageMs >= 0 && ageMs < SIGN_IN_CODE_LIFETIME_MIN * 60_000 ? request : null;
}
