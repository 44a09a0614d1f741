import { type ReactNode, Suspense, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import type { Pages } from '~/api/hooks';
import { List } from '~/device/list';
import { Stack } from './layout';
import { Loaded } from './states';
import { radius, space, themed, useLook } from './theme';

interface Props<Item> {
  pages: Pages<Item>;
  header?: ReactNode;
  empty: ReactNode;
  /** While this stays the same function, a new page draws none of the rows again. */
  children(item: Item): ReactNode;
}

const styles = themed(({ colours }) => ({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  header: { paddingBottom: space.l },
  footer: { paddingTop: space.l },
  row: { backgroundColor: colours.surface, borderColor: colours.line, borderWidth: 1, borderTopWidth: 0 },
  first: {
    borderTopLeftRadius: radius.section,
    borderTopRightRadius: radius.section,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  last: { borderBottomLeftRadius: radius.section, borderBottomRightRadius: radius.section, overflow: 'hidden' },
}));

/** An endless section. Put it in a screen with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>({ pages, header, empty, children }: Props<Item>): ReactNode {
  const sheet = styles(useLook());
  const { data, error, isPaused, hasNextPage, fetchNextPage } = pages;
  const items = useMemo(() => ([] as Item[]).concat(...(data?.pages.map((page) => page.items) ?? [])), [data]);
  const last = hasNextPage ? undefined : items.length - 1;
  const renderItem = useCallback(
    (item: Item, index: number) => (
      <View style={[sheet.row, index === 0 && sheet.first, index === last && sheet.last]}>{children(item)}</View>
    ),
    [children, sheet, last],
  );
  return (
    <Suspense>
      <List
        items={items}
        contentStyle={sheet.content}
        onNearEnd={() => hasNextPage && fetchNextPage()}
        header={
          <Stack gap="l" style={header ? sheet.header : undefined}>
            {header}
          </Stack>
        }
        footer={
          hasNextPage ? (
            <View style={sheet.footer}>
              <Loaded query={{ data: undefined, error, isPaused, refetch: () => fetchNextPage() }}>{() => null}</Loaded>
            </View>
          ) : (
            <Loaded query={pages}>{() => items.length === 0 && empty}</Loaded>
          )
        }
        renderItem={renderItem}
      />
    </Suspense>
  );
}
