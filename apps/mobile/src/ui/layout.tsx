import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { radius, space, themed, useLook } from './theme';

type Props = ViewProps & { gap?: keyof typeof space };

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  shares: { flexWrap: 'wrap', alignItems: 'stretch' },
  share: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
  padded: { padding: space.l },
});
const sectionStyles = themed(({ colours }) => ({
  page: {
    backgroundColor: colours.surface,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.section,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colours.line },
}));

export function Stack({ gap = 'm', style, ...props }: Props): ReactNode {
  return <View {...props} style={[gaps[gap], style]} />;
}

export function Inline({ gap = 'm', style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.inline, gaps[gap], style]} />;
}

/** Children side by side in equal shares, or one under another when their text needs the room. */
export function Shares({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap="s" style={styles.shares}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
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
  const { page, divided } = sectionStyles(useLook());
  return (
    <Stack gap="s" testID={testID}>
      {title ? (
        <Text role="heading" aria-level={2} bold>
          {title}
        </Text>
      ) : null}
      <View style={page}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && divided}>{child}</View>
        ))}
      </View>
    </Stack>
  );
}

export function Padded({ style, ...props }: Props): ReactNode {
  return <Stack {...props} style={[styles.padded, style]} />;
}
