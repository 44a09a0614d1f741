import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName, space, Text, useColours } from '~/ui';

function TabBar({ current }: { current: string | undefined }): ReactNode {
  const { t } = useLingui();
  const { surface, line, gold } = useColours();
  const tabs: [route: string, IconName, string][] = [
    ['index', 'home', t`Home`],
    ['trade', 'trade', t`Trade`],
    ['portfolio', 'wallet', t`Portfolio`],
    ['store', 'store', t`Store`],
    ['more', 'more', t`More`],
  ];
  return (
    <View
      role="tablist"
      style={{
        flexDirection: 'row',
        backgroundColor: surface,
        borderTopWidth: 1,
        borderColor: line,
        paddingBottom: useSafeAreaInsets().bottom,
      }}
    >
      {tabs.map(([route, icon, label]) => {
        const selected = route === current;
        return (
          <Pressable
            key={route}
            role="tab"
            aria-selected={selected}
            testID={`tab-${icon === 'home' ? icon : route}`}
            onPress={() => router.navigate(route === 'index' ? '/' : `/${route}`)}
            style={({ pressed }) => ({
              flex: 1,
              minHeight: 60,
              alignItems: 'center',
              justifyContent: 'center',
              paddingTop: space.xs,
              borderTopWidth: 3,
              borderColor: selected ? gold : 'transparent',
              opacity: pressed ? 0.6 : 1,
            })}
          >
            <Icon name={icon} colour={selected ? 'goldText' : 'muted'} />
            <Text size="caption" bold={selected} colour={selected ? 'goldText' : 'muted'} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar current={state.routes[state.index]?.name} />}
    >
      {['index', 'trade', 'portfolio', 'store', 'more'].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
