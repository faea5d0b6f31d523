import { z } from 'zod';

import { idSchema } from '../common/schemas';
import { friendCodeSchema } from '../friends/friend-code';

/** The phone opens every URL of the server under this path in the app. */
export const LINK_PATH_PREFIX = '/link/';

/** The `scheme` in app.json. A link's page uses it where the browser does not open app links. */
export const APP_URL_SCHEME = 'aifitness';

/** 128 random bits as hexadecimal digits, which no messenger takes for punctuation. */
export const linkTokenSchema = z.string().regex(/^[0-9a-f]{32}$/);

export type Link =
  | { type: 'competition'; token: string }
  | { type: 'friend'; friendCode: string }
  | { type: 'workout'; authorId: string; id: string }
  | { type: 'starter'; id: string };

const segmentsSchema = z.union([
  z
    .tuple([z.literal('competition'), linkTokenSchema])
    .transform(([type, token]): Link => ({ type, token })),
  z
    .tuple([z.literal('friend'), friendCodeSchema])
    .transform(([type, friendCode]): Link => ({ type, friendCode })),
  z
    .tuple([z.literal('workout'), idSchema, idSchema])
    .transform(([type, authorId, id]): Link => ({ type, authorId, id })),
  z.tuple([z.literal('starter'), idSchema]).transform(([type, id]): Link => ({ type, id })),
]);

export function formatLinkPath(link: Link): string {
  switch (link.type) {
    case 'competition':
      return `${LINK_PATH_PREFIX}competition/${link.token}`;
    case 'friend':
      return `${LINK_PATH_PREFIX}friend/${link.friendCode}`;
    case 'workout':
      return `${LINK_PATH_PREFIX}workout/${link.authorId}/${link.id}`;
    case 'starter':
      return `${LINK_PATH_PREFIX}starter/${link.id}`;
  }
}

/** Reverses `formatLinkPath`, with or without a trailing slash. Returns null for any other path. */
export function parseLinkPath(path: string): Link | null {
  if (!path.startsWith(LINK_PATH_PREFIX)) return null;
  const segments = path.slice(LINK_PATH_PREFIX.length).split('/').filter(Boolean);
  return segmentsSchema.safeParse(segments).data ?? null;
}
