import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** Keeps the loaded pages across a restart. */
  isPersisted?: boolean;
  /** Keeps the items of the previous `queryKey` until those of the new one have loaded. */
  keepsPreviousItems?: boolean;
}

/** Reads a list that the server pages by cursor, from the first page on each mount. `data` holds the items of all pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>) {
  const { queryKey, fetchPage, isPersisted = false, keepsPreviousItems } = options;
  return useInfiniteQuery({
    queryKey,
    // The persisted cache is JSON, which would restore `undefined` as `null`.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    staleTime: 0,
    meta: { isPersisted },
  });
}

function listItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** For a list's `onEndReached`. After a failure, only the user retries. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
