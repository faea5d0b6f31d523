export { BookmarkSheet } from './bookmark-sheet';
export { useBookmarks } from './use-bookmarks';
