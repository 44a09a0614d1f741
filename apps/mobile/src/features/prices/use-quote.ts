import type { Schemas } from '@goldsilver/client';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_MS, useGet, useNow, useOnline } from '~/api/hooks';
import { useFormat } from '~/ui';

export type Price = Schemas['Prices']['items'][number];

export function usePrices(): UseQueryResult<Schemas['Prices']> {
  return useGet('/prices', { refetchInterval: POLL_MS });
}

/** A metal's last price, and when it is not one to trade on, the words for why. */
export function useQuote(metal: Metal): { price: Price | undefined; notLive: string | undefined } {
  const { t } = useLingui();
  const { digits } = useFormat();
  const [{ data, dataUpdatedAt }, online, now] = [usePrices(), useOnline(), useNow(1_000)];
  const price = data?.items.find((item) => item.metal === metal);
  if (!data || !price) return { price, notLive: undefined };

  // The server's own figure plus the time since it arrived, so that a phone with a wrong clock is not misled.
  const seconds = Math.floor((Date.parse(data.now) - Date.parse(price.at) + Math.max(0, now - dataUpdatedAt)) / 1_000);
  if (online && seconds <= data.staleAfterSeconds) return { price, notLive: undefined };
  const count = digits(
    seconds < 120 ? seconds : seconds < 7_200 ? Math.floor(seconds / 60) : Math.floor(seconds / 3_600),
  );
  const age = seconds < 120 ? t`${count} s ago` : seconds < 7_200 ? t`${count} min ago` : t`${count} h ago`;
  return { price, notLive: online ? t`Out of date: the price from ${age}` : t`Offline: the price from ${age}` };
}

export function useMetalTitles(): Record<Metal, string> {
  const { t } = useLingui();
  return { gold: t`Gold`, silver: t`Silver` };
}
