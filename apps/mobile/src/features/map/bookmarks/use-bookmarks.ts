import type { Bookmark } from '@fitness/domain/bookmarks';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';

function listBookmarks(store: LocalStore): Bookmark[] {
  return store.list('bookmarks');
}

export function useBookmarks(): Bookmark[] {
  return useLocalQuery(['bookmarks'], listBookmarks);
}
