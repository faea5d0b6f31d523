import { LINK_PATH_PREFIX, parseLinkPath } from '@fitness/domain/links';

import type { ServerFeature } from '../../feature';
import { createAppleAssociation, createAssetLinks } from './association-files';
import { EXPIRED_LINK_CONTENT, findPageContent } from './page-content';
import { renderLinkPage } from './render-page';

const ROUTE_OPTIONS = { schema: { hide: true } };

/** The URL of a page is a secret, and a revocation must apply at once. */
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export const linksFeature: ServerFeature = {
  registerRoutes({ app }, { config, database }) {
    app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, async () =>
      createAppleAssociation(config),
    );
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, async () => createAssetLinks(config));

    app.get<{ Params: { '*': string } }>(
      `${LINK_PATH_PREFIX}*`,
      ROUTE_OPTIONS,
      async (request, reply) => {
        const link = parseLinkPath(LINK_PATH_PREFIX + request.params['*']);
        const content = link && (await findPageContent(database, link));
        reply.headers(PAGE_HEADERS);
        if (content) return renderLinkPage(config, content, link);
        return reply.status(404).send(renderLinkPage(config, EXPIRED_LINK_CONTENT, null));
      },
    );
  },
};
