import { type ComponentRef, createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { space } from './theme';

type Box = ComponentRef<typeof View>;

const Reveal = createContext<((box: Box) => void) | undefined>(undefined);

/** The scrolling body of a screen or sheet. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactNode {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<Box>(null);
  const offset = useRef(0);
  const height = useRef(0);
  const reveal = useCallback((box: Box) => {
    if (!content.current) return;
    box.measureLayout(content.current, (_left, top, _width, boxHeight) => {
      const showingItsEnd = Math.max(offset.current, top + boxHeight + space.s - height.current);
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(top - space.s, showingItsEnd)), animated: false });
    });
  }, []);
  return (
    <ScrollView
      {...props}
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
      }}
    >
      <View ref={content} collapsable={false} style={{ padding: space.l, paddingTop: space.xs, gap: space.l }}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/** Scrolls into sight as it appears. With large text or a keyboard, an answer would otherwise arrive below the fold. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const reveal = use(Reveal);
  const box = useRef<Box>(null);
  useEffect(() => {
    if (box.current) reveal?.(box.current);
  }, [reveal]);
  return (
    <View ref={box} collapsable={false}>
      {children}
    </View>
  );
}
