// FlashList runs in a browser too, but there it renders several times for each row, and under another screen, where
// every row measures nothing, it draws them all and loses its place.
import { type Range, useVirtualizer } from '@tanstack/react-virtual';
import {
  Fragment,
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ListProps } from './list';

type Item = { id: string };

const USUAL_HEIGHT = 97;
const LEAST_HEIGHT = 44;
/** Rows come in blocks, so that React has nothing to do on most frames. */
const BLOCK_ROWS = 12;
const ROWS_BEFORE_END = 25;

const scrollerStyle = { flex: '1 1 0', overflowY: 'auto', contain: 'strict', willChange: 'scroll-position' } as const;

/**
 * The block that leaves hands its elements to the block that comes. Their number follows the window alone: with
 * another number, rows on screen would change elements too, under a finger or the keyboard's focus.
 */
function blocksFor(windowHeight: number): number {
  return Math.max(2, Math.ceil(windowHeight / (BLOCK_ROWS * LEAST_HEIGHT))) + 2;
}

function blocksAround({ startIndex, endIndex, count }: Range, most: number): number[] {
  const length = Math.min(count, most);
  const first = Math.max(0, Math.min(count - length, Math.ceil((startIndex + endIndex - length) / 2)));
  return Array.from({ length }, (_block, offset) => first + offset);
}

interface BlockProps extends Pick<ListProps<Item>, 'items' | 'renderItem'> {
  index: number;
  top: number;
  onHeight(index: number, height: number): void;
}

const Block = memo(function Block({ items, index, top, renderItem, onHeight }: BlockProps): ReactNode {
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
  const first = index * BLOCK_ROWS;
  return (
    <div ref={element} style={{ position: 'absolute', top, width: '100%', contain: 'layout' }}>
      {items.slice(first, first + BLOCK_ROWS).map((item, place) => (
        <Fragment key={place}>{renderItem(item, first + place)}</Fragment>
      ))}
    </div>
  );
});

export default function BrowserList(props: ListProps<Item>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const most = blocksFor(useWindowDimensions().height);
  const list = useVirtualizer({
    count: Math.ceil(props.items.length / BLOCK_ROWS),
    getScrollElement: () => scroller.current,
    estimateSize: (index) => Math.min(BLOCK_ROWS, props.items.length - index * BLOCK_ROWS) * USUAL_HEIGHT,
    rangeExtractor: useCallback((range: Range) => blocksAround(range, most), [most]),
    scrollMargin: headerHeight,
    useFlushSync: false,
  });
  // React draws a new block a little at a time, between frames, unless it is wanted on screen or a block has moved.
  const wanted = list.getVirtualItems();
  const [items, ready] = [useDeferredValue(props.items), useDeferredValue(wanted)];
  const onScreen = [list.range?.startIndex, list.range?.endIndex];
  const isDrawn = onScreen.every((edge) => ready.some(({ index }) => index === edge));
  const hasMoved = ready.some((drawn) =>
    wanted.some(({ index, start }) => index === drawn.index && start !== drawn.start),
  );
  const blocks = isDrawn && !hasMoved ? ready : wanted;

  // Blocks keep their order while the list moves. At rest they go back into reading order, for Tab and screen readers.
  const first = blocks[0]?.index ?? 0;
  const [firstAtRest, setFirstAtRest] = useState(0);
  if (!list.isScrolling && firstAtRest !== first) setFirstAtRest(first);
  const turn = (firstAtRest - first) % blocks.length;

  const onNearEnd = useEffectEvent(props.onNearEnd);
  const isNearEnd = blocks.some(({ index }) => (index + 1) * BLOCK_ROWS > items.length - ROWS_BEFORE_END);
  const nearEndOf = isNearEnd ? items : undefined;
  useEffect(() => {
    if (nearEndOf) onNearEnd();
  }, [nearEndOf]);

  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: the keyboard must be able to scroll it
    <div ref={scroller} data-testid="list" tabIndex={0} style={scrollerStyle}>
      <View style={props.contentStyle}>
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{props.header}</View>
        <div style={{ position: 'relative', height: list.getTotalSize() }}>
          {[...blocks.slice(turn), ...blocks.slice(0, turn)].map(({ index, start }) => (
            <Block
              key={index % blocks.length}
              items={items}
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
