import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGet, useOnline } from '~/api/hooks';
import { IconButton } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Scroller } from './scroller';
import { Text } from './text';
import { space, useColours } from './theme';
import { MOST_TITLE_SCALE } from './type-scale';

interface ScreenProps {
  title: string;
  /** A tab has no way back, and its bar is below it. */
  tab?: boolean;
  /** At the end of the header. */
  tools?: ReactNode;
  /** The main action, kept in reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, tab, tools, footer, scrolls = true, children }: ScreenProps): ReactNode {
  const { t } = useLingui();
  const { ground, line, sunken } = useColours();
  const insets = useSafeAreaInsets();
  const [online, focused] = [useOnline(), useIsFocused()];
  const sandbox = useGet('/config').data?.mode === 'sandbox';
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      // On the web a screen under another would otherwise still take the keyboard's focus.
      style={{
        flex: 1,
        backgroundColor: ground,
        paddingTop: insets.top,
        paddingBottom: tab ? 0 : insets.bottom,
        display: Platform.OS === 'web' && !focused ? 'none' : 'flex',
      }}
    >
      <Inline
        gap="xs"
        style={{
          minHeight: 60,
          paddingVertical: space.xs,
          paddingStart: tab ? space.l : space.xs,
          paddingEnd: tools ? space.xs : space.l,
        }}
      >
        {tab ? null : <IconButton icon="back" label={t`Back`} onPress={goBack} testID="back" />}
        <Text fill bold role="heading" size={tab ? 'title' : 'heading'} maxFontSizeMultiplier={MOST_TITLE_SCALE}>
          {title}
        </Text>
        {sandbox ? (
          <View style={{ backgroundColor: sunken, borderRadius: space.xs, paddingHorizontal: space.s }}>
            <Text bold size="caption" colour="goldText" maxFontSizeMultiplier={1}>{t`Sandbox`}</Text>
          </View>
        ) : null}
        {tools}
      </Inline>
      {online ? null : (
        <Inline
          gap="s"
          testID="offline"
          style={{
            backgroundColor: sunken,
            paddingHorizontal: space.l,
            paddingVertical: space.s,
            marginBottom: space.s,
          }}
        >
          <Icon name="offline" size={18} />
          <Text
            fill
            size="caption"
            maxFontSizeMultiplier={1.4}
          >{t`You are offline. These are the last figures that we saw.`}</Text>
        </Inline>
      )}
      {scrolls ? <Scroller tabIndex={0}>{children}</Scroller> : <View style={{ flex: 1 }}>{children}</View>}
      {footer ? (
        <Stack
          gap="s"
          style={{ paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: 1, borderColor: line }}
        >
          {footer}
        </Stack>
      ) : null}
    </KeyboardAvoidingView>
  );
}
