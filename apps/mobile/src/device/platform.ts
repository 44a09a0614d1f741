import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fa.js';
import type { Language } from '@goldsilver/domain/format';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { useFonts } from 'expo-font';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Share } from 'react-native';
import bold from 'vazirmatn/fonts/ttf/Vazirmatn-Bold.ttf';
import regular from 'vazirmatn/fonts/ttf/Vazirmatn-Regular.ttf';

export const depositReturn: 'app' | 'web' = 'app';

export function startDevice(serverUrl: string): void {
  // The default check asks Google, which is often out of reach from Iran while our own server is not.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** True too when a font fails to load, since the system's own will do. */
export function useFontsReady(): boolean {
  return useFonts({ Vazirmatn: regular, VazirmatnBold: bold }).some(Boolean);
}

/** A phone takes its direction from the root view, which needs no restart. */
export function applyLanguage(_language: Language, _title: string): void {}

/** Resolves when the payer is back, by the deep link or by closing the browser. */
export async function openGateway(url: string): Promise<void> {
  // Without a private session, iOS first asks whether the app may "sign in" with the dealer's site.
  await openAuthSessionAsync(url, 'goldsilver://deposits', { preferEphemeralSession: true });
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function saveFile(name: string, response: Response): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri);
}
