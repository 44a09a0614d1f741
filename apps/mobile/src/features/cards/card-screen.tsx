import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { useGet, usePages } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { TransactionRow } from '~/features/portfolio/transaction-row';
import {
  Banner,
  Button,
  Empty,
  goBack,
  inGroups,
  inOwnOrder,
  PagedList,
  Plate,
  Screen,
  Text,
  useFormat,
  useId,
} from '~/ui';
import { spacedCard } from './card-choice';
import { CardState } from './card-state';

export function CardScreen(): ReactNode {
  const { t } = useLingui();
  const { code } = useFormat();
  const path = { id: useId() };
  const card = useGet('/cards').data?.items.find(({ id }) => id === path.id);
  const remove = (): void =>
    confirm({
      title: t`Remove the card`,
      sentence: t`This card can no longer be used, and its history stays in your account.`,
      needsPin: false,
      send: () => api.delete('/cards/{id}', { path }),
      onDone: goBack,
    });
  const header = card && (
    <>
      <Plate label={card.bankName}>
        <Text bold size="heading" colour="onPlate">
          {code(spacedCard(card))}
        </Text>
        <Text size="small" colour="onPlateMuted">
          {code(inGroups(card.iban, 4))}
        </Text>
      </Plate>
      {card.verified ? null : <CardState state={card.state} />}
      {card.note ? <Banner tone="bad">{inOwnOrder(card.note)}</Banner> : null}
    </>
  );
  return (
    <Screen
      title={t`Bank card`}
      scrolls={false}
      footer={card && <Button kind="danger" label={t`Remove the card`} onPress={remove} testID="remove-card" />}
    >
      <PagedList
        pages={usePages('/cards/{id}/transactions', { path })}
        header={header}
        empty={<Empty icon="history" title={t`No deposits or withdrawals yet`} />}
      >
        {(transaction) => <TransactionRow transaction={transaction} />}
      </PagedList>
    </Screen>
  );
}
