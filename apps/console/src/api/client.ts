import {
  type Answer,
  type Arguments,
  type Call,
  createApi,
  type Input,
  isUnknownOutcome,
  type PathFor,
} from '@goldsilver/client';
import type { Language } from '@goldsilver/domain/format';
import { QueryClient, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const POLL_MS = 5_000;

export const useSession = create<{ token?: string; language: Language }>()(
  persist((): { language: Language } => ({ language: 'fa' }), { name: 'operator' }),
);

export const queries = new QueryClient({
  defaultOptions: {
    // Left to itself, a query waits in silence while the browser is offline.
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && isUnknownOutcome(error) },
    mutations: { networkMode: 'always' },
  },
});

export function forgetSession(): void {
  useSession.setState({ token: undefined });
  queries.clear();
}

export const api = createApi({
  baseUrl: '',
  language: () => useSession.getState().language,
  token: () => useSession.getState().token,
  async renew() {
    forgetSession();
    return false;
  },
});

type Options = { enabled?: boolean; refetchInterval?: number };

export function useGet<P extends PathFor<'get'>>(
  path: P,
  ...[input]: Arguments<Input<'get', P> & Options>
): UseQueryResult<Answer<'get', P>> {
  const { enabled, refetchInterval, ...call } = (input ?? {}) as Options & Call;
  return useQuery({
    queryKey: [path, call],
    queryFn: async () => (await api.send('get', path, call)).json(),
    enabled,
    refetchInterval,
  });
}

/** Files need the token, so they are fetched rather than linked to. A page opens for printing, and anything else is saved. */
export async function openFile(path: string, call?: Call): Promise<void> {
  const response = await api.send('get', path, call);
  const [, download] = /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '') ?? [];
  const link = document.createElement('a');
  Object.assign(
    link,
    { href: URL.createObjectURL(await response.blob()) },
    download ? { download } : { target: '_blank' },
  );
  link.click();
}
