import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { Badge, Change, Hint, Inline, Money, space, Text, useColours, useFormat } from '~/ui';

export type Transaction = Schemas['Transaction'];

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

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { id, type, status, metal, grams, amountRial, changePercent } = transaction;
  const price = transaction.price === null ? undefined : format.money(transaction.price);
  const hint = (
    <>
      {price ? <Hint>{t`${price} a gram`}</Hint> : null}
      <Text size="caption" colour="muted">
        {format.moment(transaction.createdAt)}
      </Text>
    </>
  );
  const value = (
    <View style={{ alignItems: 'flex-end' }}>
      {amountRial === null ? null : <Money rial={amountRial} />}
      {status === 'settled' ? (
        <Change percent={changePercent} testID="change" />
      ) : (
        <View>
          <Badge
            tone={status === 'pending' ? 'waiting' : 'plain'}
            label={status === 'pending' ? t`Pending` : t`Not completed`}
          />
        </View>
      )}
    </View>
  );
  return (
    <Row
      label={[useTypeNames()[type], grams && format.grams(grams), metal && format.metal(metal)]
        .filter(Boolean)
        .join(' ')}
      hint={hint}
      value={value}
      to={`/history/${id}`}
      testID={`transaction-${type}`}
    />
  );
}
