// A list is read again page by page. These keep that short however far the customer has scrolled.
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

const PAGES_READ_AGAIN = 4;

export function isShort({ state }: { state: { data: unknown } }): boolean {
  const { pages = [] } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages.length <= PAGES_READ_AGAIN;
}

/** A long list goes back to its newest pages when its screen closes, or when a save has made it out of date. */
export function shortenLongLists(queries: QueryClient): void {
  queries.getQueryCache().subscribe((event) => {
    const closed = event.type === 'observerRemoved' && event.query.getObserversCount() === 0;
    const outdated = event.type === 'updated' && event.action.type === 'invalidate';
    if (!(closed || outdated) || isShort(event.query)) return;
    const { pages, pageParams }: InfiniteData<unknown> = event.query.state.data;
    queries.setQueryData(event.query.queryKey, {
      pages: pages.slice(0, PAGES_READ_AGAIN),
      pageParams: pageParams.slice(0, PAGES_READ_AGAIN),
    });
  });
}
