/** Cuts `text` to `maxLength` UTF-16 units, and never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/u, '')
    .trim();
}
