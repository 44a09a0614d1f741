import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface ListProps<Item> {
  items: Item[];
  header: ReactElement;
  footer: ReactElement;
  contentStyle: ViewStyle;
  /** Called a few screens before the end, so that a fling on a poor link does not reach it. */
  onNearEnd(): void;
  renderItem(item: Item, index: number): ReactElement;
}

export function List<Item extends { id: string }>(props: ListProps<Item>): ReactNode {
  return (
    <FlashList
      testID="list"
      data={props.items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={props.contentStyle}
      onEndReachedThreshold={3}
      onEndReached={props.onNearEnd}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      renderItem={({ item, index }) => props.renderItem(item, index)}
    />
  );
}
