import type { QueryClient } from '@tanstack/react-query';

/** They are dated from when the page was asked for, so that they never pass for newer than they are. */
export function takePricesFromPage(queries: QueryClient): void {
  const json = document.querySelector<HTMLElement>('[data-prices]')?.dataset.prices;
  const [key, updatedAt] = [['/prices', {}], performance.timeOrigin];
  if (json && updatedAt > (queries.getQueryState(key)?.dataUpdatedAt ?? 0))
    queries.setQueryData(key, JSON.parse(json), { updatedAt });
}

/** The page's own prices stay under the app until it has drawn its first screen. */
export function removeFirstPaint(): void {
  document.getElementById('first')?.remove();
}
