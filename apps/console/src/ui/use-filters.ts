import { useNavigate, useSearch } from '@tanstack/react-router';

export type Filters = Record<string, string | undefined>;

/** Filters live in the address, so that a view can be bookmarked or sent to a colleague. */
export function useFilters(): [Filters, (change: Filters) => void] {
  const navigate = useNavigate();
  return [
    useSearch({ strict: false }),
    (change) =>
      void navigate({
        to: '.',
        replace: true,
        resetScroll: false,
        search: (before: Filters) => ({ ...before, ...change }),
      }),
  ];
}
