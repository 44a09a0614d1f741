import type { Answer, Arguments, Call, Input, PathFor, Schemas } from '@goldsilver/client';
import {
  type InfiniteData,
  onlineManager,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { useSignedIn } from '~/state/session';
import { api, queries } from './client';
import { isShort } from './long-lists';

/** Prices, and whatever else changes by itself, are asked for this often. */
export const POLL_MS = 10_000;

type Get = PathFor<'get'>;
type Options = { enabled?: boolean; refetchInterval?: number | false };
type ItemOf<P extends Get> = Answer<'get', P> extends { items: (infer Item)[] } ? Item : never;
export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[]; nextCursor: string | null }>>;

const get = api.get as <Data>(path: string, call: Call) => Promise<Data>;

export function useGet<P extends Get>(
  path: P,
  ...[input]: Arguments<Input<'get', P> & Options>
): UseQueryResult<Answer<'get', P>> {
  const { enabled, refetchInterval, ...call } = (input ?? {}) as Options & Call;
  return useQuery({
    queryKey: [path, call],
    queryFn: () => get<Answer<'get', P>>(path, call),
    enabled,
    refetchInterval,
  });
}

export function usePages<P extends Get>(path: P, ...[input]: Arguments<Input<'get', P> & Options>): Pages<ItemOf<P>> {
  const { enabled, refetchInterval, ...call } = (input ?? {}) as Options & Call;
  return useInfiniteQuery({
    queryKey: [path, 'pages', call],
    queryFn: ({ pageParam }) =>
      get<{ items: ItemOf<P>[]; nextCursor: string | null }>(path, {
        ...call,
        query: { ...call.query, cursor: pageParam },
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: isShort,
    enabled,
    refetchInterval,
  });
}

/** A change that moves no money. Whatever is on screen is read again before it counts as done. */
export function useSave<Given = void, Result = unknown>(
  save: (given: Given) => Promise<Result>,
  onDone?: (result: Result) => void,
): UseMutationResult<Result, Error, Given> {
  return useMutation({
    mutationFn: save,
    async onSuccess(result) {
      await queries.invalidateQueries();
      onDone?.(result);
    },
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** The device's time, again every `everyMs` while the screen shows. Screens under it stay mounted, and must stay idle. */
export function useNow(everyMs: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, focused]);
  return Date.now();
}

export function useMe(): UseQueryResult<Schemas['Me']> {
  return useGet('/me', { enabled: useSignedIn(), refetchInterval: POLL_MS });
}

/** Whether there is a session that may see the account. */
export function useUnlocked(): boolean {
  const { data } = useMe();
  return useSignedIn() && data?.pinRequired === false;
}

export function usePortfolio(): UseQueryResult<Schemas['Portfolio']> {
  return useGet('/portfolio', { enabled: useUnlocked(), refetchInterval: POLL_MS });
}
