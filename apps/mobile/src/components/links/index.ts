export { LinkSheet } from './link-sheet';
export { clearPendingLink, savePendingLink, usePendingLink } from './pending-link';
