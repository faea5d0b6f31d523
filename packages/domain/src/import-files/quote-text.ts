const MAX_QUOTED_LENGTH = 60;

/** Cuts `text` to `maxLength` UTF-16 units with an ellipsis, and never inside a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function quoteText(text: string): string {
  return `“${shortenText(text, MAX_QUOTED_LENGTH)}”`;
}
