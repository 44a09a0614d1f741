import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Badge, Change, Hint, Inline, Money, space, Text, useColours, useFormat } from '~/ui';

export type Transaction = Schemas['Transaction'];

const spread = { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 } as const;

export function useTypeNames(): Record<Transaction['type'], string> {
  const { t } = useLingui();
  return {
    buy: t`Buy`,
    sell: t`Sell`,
    deposit: t`Deposit`,
    withdraw: t`Withdrawal`,
    transferOut: t`Transfer out`,
    transferIn: t`Transfer in`,
    facility: t`Instalment purchase`,
    instalment: t`Instalment`,
    storePurchase: t`Store`,
    delivery: t`Physical delivery`,
    adjustment: t`Adjustment`,
  };
}

/** Memoised, since a list renders its rows again whenever it fetches a page. */
export const TransactionRow = memo(function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { id, type, status, metal, grams, amountRial, changePercent } = transaction;
  const price = transaction.price === null ? undefined : format.money(transaction.price);
  const { sunken } = useColours();
  const label = [useTypeNames()[type], grams && format.grams(grams), metal && format.metal(metal)]
    .filter(Boolean)
    .join(' ');
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/history/${id}`)}
      testID={`transaction-${type}`}
      style={({ pressed }) => ({
        paddingHorizontal: space.l,
        paddingVertical: space.m,

        backgroundColor: pressed ? sunken : undefined,
      })}
    >
      <Inline style={spread}>
        <Text>{label}</Text>
        {amountRial === null ? null : <Money rial={amountRial} />}
      </Inline>
      {price ? (
        <Inline style={spread}>
          <Hint>{t`${price} a gram`}</Hint>
          {status === 'settled' ? <Change percent={changePercent} testID="change" /> : null}
        </Inline>
      ) : null}
      <Inline style={spread}>
        <Text size="caption" colour="muted">
          {format.moment(transaction.createdAt)}
        </Text>
        {status === 'settled' ? null : (
          <Badge
            tone={status === 'pending' ? 'waiting' : 'plain'}
            label={status === 'pending' ? t`Pending` : t`Not completed`}
          />
        )}
      </Inline>
    </Pressable>
  );
});
