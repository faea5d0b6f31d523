import type { ReceivedMail } from './received-mail';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMail({ to, subject, text }: ReceivedMail): string {
  return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`;
}

export function renderInboxPage(mails: readonly ReceivedMail[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="5">
<title>Development inbox</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  article { border-top: 1px solid gray; }
  pre { font: inherit; white-space: pre-wrap; }
</style>
<h1>Development inbox</h1>
${mails.toReversed().map(renderMail).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}
</html>`;
}
