import { useLingui } from '@lingui/react/macro';
import { Button, Group, Stack } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import type { Item, ListAnswer } from './cell';
import { ExportButtons } from './file-button';
import { LinkButton } from './link-button';
import { ListFilters } from './list-filters';
import { ListTable } from './list-table';
import { Empty, Loaded } from './states';
import { type Filters, useFilters } from './use-filters';

interface Props {
  url: string;
  /** Filters that the operator cannot change. */
  fixed?: Filters;
  /** It offers no filters and leaves the address alone, so it can share a page with another list. */
  plain?: boolean;
  /** Keys of columns that the page already says. */
  omit?: string[];
  /** The label of a search box. */
  search?: string;
  refetchInterval?: number;
  tools?: ReactNode;
  actions?(item: Item): ReactNode;
}

/** Any operator list. The server declares its columns, once for this table and for the exported file. */
export function List({ url, fixed, plain, omit, search, refetchInterval, tools, actions }: Props): ReactNode {
  const { t } = useLingui();
  const [{ tab, ...inAddress }] = useFilters();
  const chosen = plain ? {} : inAddress;
  const filters = { ...chosen, ...fixed };
  const query = useInfiniteQuery({
    queryKey: [url, 'list', filters],
    queryFn: async ({ pageParam }): Promise<ListAnswer> =>
      (await api.send('get', url, { query: { ...filters, cursor: pageParam } })).json(),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  const clear = Object.values(chosen).some(Boolean) && (
    <LinkButton label={t`Clear filters`} to="." search={{ tab }} testId="clear-filters" />
  );

  function show(pages: ListAnswer[]): ReactNode {
    const [list, items] = [pages[0] as ListAnswer, pages.flatMap((page) => page.items) as Item[]];
    const columns = list.columns.filter(({ key }) => !omit?.includes(key));
    const linked = columns.find(({ label }) => label.en === 'Customer') ?? columns[0];
    return (
      <>
        <Group align="end" gap="xs">
          {plain ? null : <ListFilters list={{ ...list, columns }} search={search} />}
          {clear}
          <Group gap={6} ms="auto">
            <ExportButtons path={url} query={filters} />
            {tools}
          </Group>
        </Group>
        <div inert={query.isPlaceholderData}>
          {items.length > 0 ? (
            <ListTable
              columns={columns}
              items={items}
              linked={fixed?.customerId ? undefined : linked}
              actions={actions}
            />
          ) : (
            <Empty>
              {clear ? t`Nothing matches. Change or clear the filters.` : t`Nothing has been recorded here yet.`}
            </Empty>
          )}
        </div>
        {query.hasNextPage ? (
          <Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()} data-testid="more">
            {t`Show more`}
          </Button>
        ) : null}
      </>
    );
  }

  return (
    <Stack gap="xs" data-testid={`list-${url.split('/').at(-1)}`}>
      <Loaded query={query}>{({ pages }) => show(pages)}</Loaded>
      {query.isLoadingError ? <Group>{clear}</Group> : null}
    </Stack>
  );
}
