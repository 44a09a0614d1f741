import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useGet } from '~/api/hooks';
import { Empty, Padded, useColours } from '~/ui';

/** A build that the server calls too old shows only the prompt, so no sheet or screen reader gets past it. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { ground } = useColours();
  const minimum = useGet('/config').data?.minimumAppVersion ?? 0;
  if (Platform.OS === 'web' || minimum <= (Constants.expoConfig?.extra?.build ?? 1)) return children;
  return (
    <Padded style={{ flex: 1, justifyContent: 'center', backgroundColor: ground }}>
      <Empty
        testID="too-old"
        icon="device"
        title={t`Please update the app`}
        text={t`This version is too old to use safely. Your savings are not affected.`}
      />
    </Padded>
  );
}
