import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Change, Hint, Money, space, Text, themed, useFormat, useLook } from '~/ui';

export type Transaction = Schemas['Transaction'];

const styles = themed(({ colours }) => ({
  row: { paddingHorizontal: space.l, paddingVertical: space.m },
  pressed: { backgroundColor: colours.sunken },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
  },
}));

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
  const sheet = styles(useLook());
  const label = [useTypeNames()[type], grams && format.grams(grams), metal && format.metal(metal)]
    .filter(Boolean)
    .join(' ');
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/history/${id}`)}
      testID={`transaction-${type}`}
      style={({ pressed }) => [sheet.row, pressed && sheet.pressed]}
    >
      <View style={sheet.line}>
        <Text fill>{label}</Text>
        {amountRial === null ? null : <Money rial={amountRial} />}
      </View>
      {price ? (
        <View style={sheet.line}>
          <Hint fill>{t`${price} a gram`}</Hint>
          {status === 'settled' ? <Change percent={changePercent} testID="change" /> : null}
        </View>
      ) : null}
      <View style={sheet.line}>
        <Text fill size="caption" colour="muted">
          {format.moment(transaction.createdAt)}
        </Text>
        {status === 'settled' ? null : (
          <Badge
            tone={status === 'pending' ? 'waiting' : 'plain'}
            label={status === 'pending' ? t`Pending` : t`Not completed`}
          />
        )}
      </View>
    </Pressable>
  );
});
