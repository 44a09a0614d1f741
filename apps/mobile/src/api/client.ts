import { createApi, hasCode, isUnknownOutcome } from '@goldsilver/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { usePreferences } from '~/state/preferences';
import { useSession } from '~/state/session';
import { shortenLongLists } from './long-lists';

/** Set at build time for phones. The web build is served by the server that it calls. */
export const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

const OPEN_TO_VISITORS = ['/config', '/prices', '/trading/rules', '/vault/fineness', '/products', '/support'];
const KEPT_FOR_OFFLINE = [...OPEN_TO_VISITORS, '/me', '/portfolio'];

export const queries = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Number.POSITIVE_INFINITY, retry: (failures, error) => failures < 1 && isUnknownOutcome(error) },
    // Nothing is ever queued to be sent later.
    mutations: { networkMode: 'always' },
  },
});
shortenLongLists(queries);

export const persistence = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 200 }),
  maxAge: 30 * 24 * 3_600_000,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }: Query): boolean =>
      state.data !== undefined && KEPT_FOR_OFFLINE.includes(String(queryKey[0])),
    shouldDehydrateMutation: (): boolean => false,
  },
};

export function forgetSession(): void {
  useSession.setState({ token: undefined, refreshToken: undefined });
  queries.removeQueries({ predicate: ({ queryKey }) => !OPEN_TO_VISITORS.includes(String(queryKey[0])) });
}

async function renew(): Promise<boolean> {
  try {
    useSession.setState(
      await api.post('/auth/refresh', { body: { refreshToken: useSession.getState().refreshToken ?? '' } }),
    );
    return true;
  } catch (error) {
    if (!hasCode(error, 'unauthenticated')) throw error;
    forgetSession();
    return false;
  }
}

export const api = createApi({
  baseUrl: serverUrl,
  language: () => usePreferences.getState().language,
  token: () => useSession.getState().token,
  renew,
});
