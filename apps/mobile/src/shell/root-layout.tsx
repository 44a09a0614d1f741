import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { I18nProvider } from '@lingui/react';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { persistence, queries, serverUrl } from '~/api/client';
import { applyLanguage, fonts, startDevice } from '~/device/platform';
import { Confirmations } from '~/features/confirm/confirm-sheet';
import { messages as en } from '~/locales/en';
import { messages as fa } from '~/locales/fa';
import { usePreferences } from '~/state/preferences';
import { useSession } from '~/state/session';
import { COLUMN_WIDTH, Directed, useColours, useDirection, useIsDark } from '~/ui';
import { Covers } from './covers';

function activateLanguage(): void {
  const { language } = usePreferences.getState();
  i18n.activate(language);
  applyLanguage(language, t`Gold & Silver`);
}

i18n.load({ en, fa });
activateLanguage();
usePreferences.subscribe(activateLanguage);
startDevice(serverUrl);

function useRestored({ persist }: typeof usePreferences | typeof useSession): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}

export function RootLayout(): ReactNode {
  const [{ ground, sunken }, direction, dark] = [useColours(), useDirection(), useIsDark()];
  // A browser shows text while the font is on its way; a phone has it at hand.
  const ready = [
    useRestored(usePreferences),
    useRestored(useSession),
    useFonts(fonts).some(Boolean) || Platform.OS === 'web',
  ];
  if (ready.includes(false)) return null;
  return (
    <I18nProvider i18n={i18n}>
      <PersistQueryClientProvider client={queries} persistOptions={persistence}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Directed direction={direction} style={{ flex: 1, alignItems: 'center', backgroundColor: sunken }}>
          <View role="main" style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH }}>
            <LocaleProvider direction={direction}>
              <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
            </LocaleProvider>
            <Confirmations />
            <Covers />
          </View>
        </Directed>
      </PersistQueryClientProvider>
    </I18nProvider>
  );
}
