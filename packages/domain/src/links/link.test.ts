import { expect, test } from 'vitest';

import { formatLinkPath, type Link, parseLinkPath } from './link';

const ID = '00000000-0000-4000-8000-000000000001';

test.each<Link>([
  { type: 'competition', token: 'a1'.repeat(16) },
  { type: 'friend', friendCode: 'ACDE3467' },
  { type: 'workout', authorId: ID, id: ID.replace(/1$/, '2') },
  { type: 'starter', id: ID },
])('a $type link round-trips', (link) => {
  expect(parseLinkPath(formatLinkPath(link))).toEqual(link);
});

test('accepts a retyped friend link', () => {
  expect(parseLinkPath('/link/friend/acde-3467/')).toEqual({
    type: 'friend',
    friendCode: 'ACDE3467',
  });
});

test.each(['/link/', '/link/competition/a1a1', `/link/workout/${ID}`, '/friend/ACDE3467'])(
  'rejects %s',
  (path) => {
    expect(parseLinkPath(path)).toBeNull();
  },
);
