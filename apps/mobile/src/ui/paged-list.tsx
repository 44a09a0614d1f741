import { type ReactNode, Suspense, useMemo } from 'react';
import { View } from 'react-native';
import type { Pages } from '~/api/hooks';
import { FlashList } from '~/device/list';
import { Stack } from './layout';
import { Loaded } from './states';
import { radius, space, useColours } from './theme';

interface Props<Item> {
  pages: Pages<Item>;
  header?: ReactNode;
  empty: ReactNode;
  children(item: Item): ReactNode;
}

/** An endless section. Put it in a screen with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>({ pages, header, empty, children }: Props<Item>): ReactNode {
  const { surface, line } = useColours();
  const items = useMemo(() => pages.data?.pages.flatMap((page) => page.items) ?? [], [pages.data]);
  const corners = (side: 'Top' | 'Bottom'): object => ({
    [`border${side}LeftRadius`]: radius.section,
    [`border${side}RightRadius`]: radius.section,
    [`border${side}Width`]: 1,
  });
  return (
    <Suspense>
      <FlashList
        testID="list"
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom: space.l }}
        onEndReachedThreshold={2}
        onEndReached={() => pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
        ListHeaderComponent={
          <Stack gap="l" style={{ paddingBottom: header ? space.l : 0 }}>
            {header}
          </Stack>
        }
        ListEmptyComponent={<Loaded query={pages}>{() => empty}</Loaded>}
        renderItem={({ item, index }) => (
          <View
            style={[
              { backgroundColor: surface, borderColor: line, borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
              index === 0 && corners('Top'),
              index === items.length - 1 && corners('Bottom'),
            ]}
          >
            {children(item)}
          </View>
        )}
      />
    </Suspense>
  );
}
