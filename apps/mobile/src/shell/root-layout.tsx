import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { I18nProvider } from '@lingui/react';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { persistence, queries, serverUrl } from '~/api/client';
import { hideInAppSwitcher } from '~/device/app-switcher';
import { removeFirstPaint, takePricesFromPage } from '~/device/first-paint';
import { keepOfflineCopy } from '~/device/offline-copy';
import { applyLanguage, startDevice, useFontsReady } from '~/device/platform';
import { Confirmations } from '~/features/confirm/confirm-sheet';
import { messages as en } from '~/locales/en';
import { messages as fa } from '~/locales/fa';
import { usePreferences } from '~/state/preferences';
import { useSession, useSignedIn } from '~/state/session';
import { COLUMN_WIDTH, Directed, useColours, useDirection, useIsDark } from '~/ui';
import { UpdateGate } from './update-gate';

function activateLanguage(): void {
  const { language } = usePreferences.getState();
  i18n.activate(language);
  applyLanguage(language, t`Gold & Silver`);
}

i18n.load({ en, fa });
activateLanguage();
usePreferences.subscribe(activateLanguage);
startDevice(serverUrl);
takePricesFromPage(queries);

function useRestored({ persist }: typeof usePreferences | typeof useSession): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}

export function RootLayout(): ReactNode {
  const [{ ground, sunken }, direction, dark] = [useColours(), useDirection(), useIsDark()];
  const ready = [useRestored(usePreferences), useRestored(useSession), useFontsReady()].every(Boolean);
  const signedIn = useSignedIn();
  useEffect(() => void hideInAppSwitcher(signedIn).catch(console.warn), [signedIn]);
  useEffect(() => {
    if (!ready) return;
    // On a return they may have arrived only now.
    takePricesFromPage(queries);
    removeFirstPaint();
    keepOfflineCopy().catch(console.warn);
  }, [ready]);
  if (!ready) return null;
  return (
    <I18nProvider i18n={i18n}>
      <PersistQueryClientProvider client={queries} persistOptions={persistence}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Directed direction={direction} style={{ flex: 1, alignItems: 'center', backgroundColor: sunken }}>
          <View role="main" style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH }}>
            <UpdateGate>
              <LocaleProvider direction={direction}>
                <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
              </LocaleProvider>
              <Confirmations />
            </UpdateGate>
          </View>
        </Directed>
      </PersistQueryClientProvider>
    </I18nProvider>
  );
}
