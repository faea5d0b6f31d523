const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the same text for all variants of the lower-case `email` that reach one mailbox. */
export function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/\+.*/, '');
  // Gmail also ignores dots.
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
