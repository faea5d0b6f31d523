export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the sign-in code in the latest of `mails` to `email`, or null. */
export function findSignInCode(mails: readonly ReceivedMail[], email: string): string | null {
  const mail = mails.findLast(({ to }) => to === email.trim().toLowerCase());
  return mail?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}
