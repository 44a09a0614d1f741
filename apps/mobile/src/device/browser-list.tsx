// FlashList runs in a browser too, but there it renders several times for each row, and under another screen, where
// every row measures nothing, it draws them all and loses its place.
import { type Range, useVirtualizer } from '@tanstack/react-virtual';
import { memo, type ReactNode, useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ListProps } from './list';

type Item = { id: string };

const USUAL_HEIGHT = 97;
const CELLS = 24;
const FEWEST_OFF_SCREEN = 8;
const ROWS_BEFORE_END = 25;

const scrollerStyle = { flex: '1 1 0', overflowY: 'auto', contain: 'strict', willChange: 'scroll-position' } as const;

/** The same number each time, so that the row that leaves hands its elements to the row that comes. */
function rowsAround({ startIndex, endIndex, count }: Range): number[] {
  const length = Math.min(count, Math.max(CELLS, endIndex - startIndex + FEWEST_OFF_SCREEN));
  const first = Math.max(0, Math.min(count - length, Math.ceil((startIndex + endIndex - length) / 2)));
  return Array.from({ length }, (_row, offset) => first + offset);
}

interface CellProps extends Pick<ListProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  top: number;
  onHeight(index: number, height: number): void;
}

const Cell = memo(function Cell({ item, index, top, renderItem, onHeight }: CellProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const measure = useEffectEvent(() => {
    const height = element.current?.offsetHeight;
    if (height) onHeight(index, height);
  });
  useLayoutEffect(() => measure());
  useEffect(() => {
    const observer = new ResizeObserver(() => measure());
    if (element.current) observer.observe(element.current);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={element} style={{ position: 'absolute', top, width: '100%', contain: 'layout' }}>
      {renderItem(item, index)}
    </div>
  );
});

export default function BrowserList(props: ListProps<Item>): ReactNode {
  const { items } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    estimateSize: () => USUAL_HEIGHT,
    rangeExtractor: rowsAround,
    scrollMargin: headerHeight,
  });
  const rows = list.getVirtualItems();

  // Cells keep their order while the list moves. At rest they go back into reading order, for Tab and screen readers.
  const first = rows[0]?.index ?? 0;
  const [firstAtRest, setFirstAtRest] = useState(0);
  if (!list.isScrolling && firstAtRest !== first) setFirstAtRest(first);
  const turn = (firstAtRest - first) % rows.length;

  const onNearEnd = useEffectEvent(props.onNearEnd);
  const nearEndOf = rows.some(({ index }) => index >= items.length - ROWS_BEFORE_END) ? items : undefined;
  useEffect(() => {
    if (nearEndOf) onNearEnd();
  }, [nearEndOf]);

  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it
    <div ref={scroller} data-testid="list" tabIndex={0} style={scrollerStyle}>
      <View style={props.contentStyle}>
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{props.header}</View>
        <div style={{ position: 'relative', height: list.getTotalSize() }}>
          {[...rows.slice(turn), ...rows.slice(0, turn)].map(({ index, start }) => (
            <Cell
              key={index % rows.length}
              item={items[index] as Item}
              index={index}
              top={start - headerHeight}
              renderItem={props.renderItem}
              onHeight={list.resizeItem}
            />
          ))}
        </div>
        {props.footer}
      </View>
    </div>
  );
}
