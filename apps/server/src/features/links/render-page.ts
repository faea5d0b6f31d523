import { APP_URL_SCHEME, formatLinkPath, type Link } from '@fitness/domain/links';
import escapeHtml from 'escape-html';

import type { Config } from '../../config';
import type { PageContent } from './page-content';

const APP_NAME = 'AI Fitness Tracking';

/** The colors are those of LOOK.md. */
const STYLE = `
  body { margin: 0; background: #0A0C0F; color: #F5F7F9; font: 17px/1.45 system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 12vh 20px 40px; }
  header { margin-bottom: 20px; font-weight: 700; }
  section { margin-bottom: 28px; padding: 24px; border-radius: 22px; background: #15191E; }
  h1 { margin: 6px 0 10px; font-size: 34px; line-height: 1.05; text-transform: uppercase; overflow-wrap: anywhere; }
  h2 { margin: 0; font-size: 17px; }
  p { margin: 0; color: #A0A9B4; }
  .label { color: #CBF64B; font-size: 13px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }
  a { display: block; margin-top: 12px; padding: 15px; border-radius: 27px; background: #20262D;
    color: inherit; font-weight: 600; text-align: center; text-decoration: none; }
  section a { margin-top: 24px; background: #CBF64B; color: #0A0C0F; }`;

function renderButton(label: string, url: string | undefined): string {
  return url === undefined ? '' : `<a href="${escapeHtml(url)}">${label}</a>`;
}

function renderInstallation({ APP_STORE_URL, PLAY_STORE_URL }: Config, link: Link | null): string {
  return `<h2>New here?</h2>
<p>Install ${APP_NAME} on your phone${link ? ', then open this link again' : ''}.</p>
${renderButton('Get it on the App Store', APP_STORE_URL)}
${renderButton('Get it on Google Play', PLAY_STORE_URL)}`;
}

/** Renders what a browser shows for `link`, which is null if it no longer works. */
export function renderLinkPage(config: Config, content: PageContent, link: Link | null): string {
  const title = escapeHtml(content.title);
  const appUrl = link ? `${APP_URL_SCHEME}:/${formatLinkPath(link)}` : undefined;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="${APP_NAME}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${content.description}">
<title>${title}</title>
<style>${STYLE}</style>
<main>
<header>${APP_NAME}</header>
<section>
<p class="label">${content.label}</p>
<h1>${title}</h1>
<p>${content.description}</p>
${renderButton('Open in the app', appUrl)}
</section>
${renderInstallation(config, link)}
</main>
</html>`;
}
