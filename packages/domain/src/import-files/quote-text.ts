import { truncateText } from '../common/truncate-text';

const MAX_QUOTED_LENGTH = 60;

/** Cuts `text` to `maxLength` UTF-16 units with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1)}…`;
}

export function quoteText(text: string): string {
  return `“${shortenText(text, MAX_QUOTED_LENGTH)}”`;
}
