import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from './button';
import { Skeleton } from './skeleton';

interface NextPageFooterProps {
  query: UseInfiniteQueryResult;
  rowHeight?: number;
}

/** The end of a paged list. Its button loads a page that scrolling did not, such as after a failure. */
export function NextPageFooter({ query, rowHeight }: NextPageFooterProps) {
  if (query.isFetchingNextPage) return <Skeleton rowCount={1} rowHeight={rowHeight} />;
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? 'Could not load more. Retry' : 'Load more'}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
