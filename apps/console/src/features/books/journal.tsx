import { useLingui } from '@lingui/react/macro';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { List, Plate, useFilters, useFormat } from '~/ui';

/** Filtered by an account, the journal is that account's statement, and its balance stands above it. */
export function Journal(): ReactNode {
  const { t } = useLingui();
  const [{ figure }, [{ account }]] = [useFormat(), useFilters()];
  const totals = useGet('/operator/books/balances').data?.items.find((row) => row.account === account);
  const balances = Object.entries({ rial: t`rials`, gold: t`g of gold`, silver: t`g of silver` }).flatMap(
    ([asset, unit]): [string, string, string][] => {
      const balance = totals?.[asset];
      if (!balance) return [];
      return [
        [
          balance.startsWith('-') ? t`Debit balance now` : t`Credit balance now`,
          figure(balance.replace('-', '')),
          unit,
        ],
      ];
    },
  );
  return (
    <Stack gap="sm">
      {balances.length > 0 && <Plate figures={balances} />}
      <List url="/operator/books/journal" />
    </Stack>
  );
}
