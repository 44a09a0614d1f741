import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { radius, space, useColours } from './theme';

type Props = ViewProps & { gap?: keyof typeof space };

export function Stack({ gap = 'm', style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

export function Inline({ gap = 'm', style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ flexDirection: 'row', alignItems: 'center', gap: space[gap] }, style]} />;
}

/** Children side by side in equal shares, or one under another when their text needs the room. */
export function Shares({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap="s" style={{ flexWrap: 'wrap', alignItems: 'stretch' }}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, minWidth: 88, maxWidth: '100%' }}>{child}</View>,
      )}
    </Inline>
  );
}

export function Directed({ direction, style, ...props }: ViewProps & { direction: 'rtl' | 'ltr' }): ReactNode {
  return <View {...props} {...{ dir: direction }} style={[Platform.OS !== 'web' && { direction }, style]} />;
}

/** A page of the passbook: rows on one surface, divided by hairlines. */
export function Section({
  title,
  children,
  testID,
}: {
  title?: string;
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const { surface, line } = useColours();
  return (
    <Stack gap="s" testID={testID}>
      {title ? (
        <Text role="heading" aria-level={2} bold>
          {title}
        </Text>
      ) : null}
      <View
        style={{
          backgroundColor: surface,
          borderColor: line,
          borderWidth: 1,
          borderRadius: radius.section,
          overflow: 'hidden',
        }}
      >
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && { borderTopWidth: StyleSheet.hairlineWidth, borderColor: line }}>{child}</View>
        ))}
      </View>
    </Stack>
  );
}

export function Padded({ style, ...props }: Props): ReactNode {
  return <Stack {...props} style={[{ padding: space.l }, style]} />;
}
