import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useGet } from '~/api/hooks';
import { Empty, Icon, Stamp, space, useColours } from '~/ui';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

/** What hides the whole phone app: its mark in the app switcher, and the prompt when this build is too old. */
export function Covers(): ReactNode {
  const { t } = useLingui();
  const { ground, plate } = useColours();
  const state = useSyncExternalStore(onAppState, () => AppState.currentState);
  const minimum = useGet('/config').data?.minimumAppVersion ?? 0;
  const cover = [
    StyleSheet.absoluteFill,
    { alignItems: 'center', justifyContent: 'center', padding: space.l } as const,
  ];
  if (Platform.OS === 'web') return null;
  if (minimum > (Constants.expoConfig?.extra?.build ?? 1)) {
    return (
      <View style={[cover, { backgroundColor: ground }]}>
        <Empty
          testID="too-old"
          icon="device"
          title={t`Please update the app`}
          text={t`This version is too old to use safely. Your savings are not affected.`}
        />
      </View>
    );
  }
  return state === 'inactive' || state === 'background' ? (
    <View testID="privacy-cover" style={[cover, { backgroundColor: plate }]}>
      <Stamp size={96}>
        <Icon name="lock" colour="onGold" size={40} />
      </Stamp>
    </View>
  ) : null;
}
