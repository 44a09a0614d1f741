import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Anchor, Badge, Button, Code, Group, Paper, Stack, Text } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Link } from '@tanstack/react-router';
import { DataTable } from 'mantine-datatable';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { FileButton } from './action';
import { type Filters, ListFilters, useFilters } from './list-filters';
import { Loaded } from './page';
import { useFormat } from './use-format';

type Answer = Schemas['OperatorList'];
export type Item = Answer['items'][number] & { id: string };

export function Cell({
  column: { kind, choices },
  value,
}: {
  column: Answer['columns'][number];
  value: string | null | undefined;
}): ReactNode {
  const format = useFormat();
  if (!value) return null;
  const choice = choices?.[value];
  if (choice)
    return (
      <Badge fw={400} miw="max-content">
        {format.text(choice)}
      </Badge>
    );
  if (kind === 'json')
    return (
      <Code dir="ltr" style={{ overflowWrap: 'anywhere' }}>
        {value.slice(0, 400)}
      </Code>
    );
  if (kind === 'text' || kind === 'words') return <bdi>{value}</bdi>;
  const shown =
    kind === 'instant'
      ? format.moment(value)
      : kind === 'day'
        ? format.day(value)
        : kind === 'code' || kind === 'tracking'
          ? value
          : format.figure(value);
  return <bdi style={{ whiteSpace: 'nowrap' }}>{shown}</bdi>;
}

interface Props {
  url: string;
  /** Filters that the operator cannot change. A list with these leaves the address alone, so several can share a page. */
  fixed?: Filters;
  /** The label of a search box. */
  search?: string;
  refetchInterval?: number;
  actions?(item: Item): ReactNode;
}

/** Any operator list. The server declares its columns, once for this table and for the exported file. */
export function List({ url, fixed, search, refetchInterval, actions }: Props): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const [inAddress] = useFilters();
  const filters = fixed ?? inAddress;
  const query = useInfiniteQuery({
    queryKey: [url, 'list', filters],
    queryFn: async ({ pageParam }): Promise<Answer> =>
      (await api.send('get', url, { query: { ...filters, cursor: pageParam } })).json(),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval,
  });

  function table(list: Answer, items: Item[]): ReactNode {
    const linked = fixed?.customerId ? undefined : list.columns[0]?.key;
    const columns = list.columns.map((column) => ({
      accessor: column.key,
      title: text(column.label),
      render(item: Item): ReactNode {
        const cell = <Cell column={column} value={item[column.key]} />;
        return column.key === linked && item.customerId ? (
          <Anchor size="sm" component={Link} to={`/customers/${item.customerId}`}>
            {item[column.key] ? cell : t`Customer`}
          </Anchor>
        ) : (
          cell
        );
      },
    }));
    const buttons = actions
      ? [
          {
            accessor: 'actions',
            title: t`Actions`,
            render: (item: Item) => (
              <Group gap={6} wrap="nowrap">
                {actions(item)}
              </Group>
            ),
          },
        ]
      : [];
    return (
      <DataTable
        highlightOnHover
        records={items}
        idAccessor={(item) => (actions ? item.id : `${item.id} ${items.indexOf(item)}`)}
        columns={[...columns, ...buttons]}
        scrollAreaProps={{ viewportProps: { tabIndex: 0 } }}
      />
    );
  }

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const [list, items] = [pages[0] as Answer, pages.flatMap((page) => page.items) as Item[]];
        return (
          <Stack gap="xs" data-testid={`list-${url.split('/').at(-1)}`}>
            <Group align="end" gap="xs">
              {fixed ? null : <ListFilters list={list} search={search} />}
              <Group gap={6} ms="auto">
                {['csv', 'xlsx'].map((format) => (
                  <FileButton
                    key={format}
                    label={format}
                    path={url}
                    query={{ ...filters, format }}
                    testId={`export-${format}`}
                  />
                ))}
              </Group>
            </Group>
            <Paper style={{ overflow: 'hidden' }}>
              {items.length > 0 ? (
                table(list, items)
              ) : (
                <Text p="lg" ta="center" c="dimmed" data-testid="empty">{t`Nothing here.`}</Text>
              )}
            </Paper>
            {query.hasNextPage ? (
              <Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>{t`Show more`}</Button>
            ) : null}
          </Stack>
        );
      }}
    </Loaded>
  );
}
