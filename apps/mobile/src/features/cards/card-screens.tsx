import type { Schemas } from '@goldsilver/client';
import { bankOfCard, bankOfSheba, parseCardNumber, parseSheba } from '@goldsilver/domain/identifiers';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useGet, useOnline, usePages, useSave } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { TransactionRow } from '~/features/portfolio/transaction-row';
import {
  Badge,
  Banner,
  Button,
  Empty,
  Failure,
  FormField,
  goBack,
  Loaded,
  PagedList,
  Plate,
  Row,
  Screen,
  Section,
  Text,
  useFormat,
  useId,
} from '~/ui';
import { spacedCard } from './card-choice';

function CardState({ state }: Pick<Schemas['Card'], 'state'>): ReactNode {
  const { t } = useLingui();
  return (
    <Badge
      label={{ verified: t`Verified`, review: t`Being checked`, rejected: t`Rejected` }[state]}
      tone={({ verified: 'good', review: 'waiting', rejected: 'bad' } as const)[state]}
    />
  );
}

export function CardsScreen(): ReactNode {
  const { t } = useLingui();
  const { code } = useFormat();
  return (
    <Screen
      title={t`Bank cards`}
      footer={<Button icon="plus" label={t`Add a card`} to="/cards/new" testID="add-card" />}
    >
      <Loaded query={useGet('/cards')}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="card" title={t`No cards yet`} text={t`Deposits and withdrawals use your own card.`} />
          ) : (
            <Section>
              {items.map((card) => (
                <Row
                  key={card.id}
                  icon="card"
                  label={card.bankName}
                  hint={code(spacedCard(card))}
                  value={<CardState state={card.state} />}
                  to={`/cards/${card.id}`}
                  testID="card"
                />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}

export function NewCardScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const { control, handleSubmit } = useForm<{ cardNumber: string; iban?: string }>();
  const add = useSave((body: { cardNumber: string; iban?: string }) => api.post('/cards', { body }), goBack);
  const submit = (): unknown =>
    handleSubmit(({ cardNumber, iban }) => add.mutate({ cardNumber, iban: iban?.trim() || undefined }))();
  return (
    <Screen
      title={t`Add a card`}
      footer={<Button label={t`Save`} disabled={!useOnline()} busy={add.isPending} onPress={submit} testID="submit" />}
    >
      <Text>{t`The card and its account must be in your own name.`}</Text>
      <FormField
        control={control}
        name="cardNumber"
        label={t`Card number`}
        parse={parseCardNumber}
        numeric
        autoFocus
        autoComplete="cc-number"
        hint={(text) => bankOfCard(text)?.[language]}
      />
      <FormField
        control={control}
        name="iban"
        label={t`Sheba`}
        parse={parseSheba}
        numeric
        optional
        hint={(text) =>
          bankOfSheba(text)?.[language] ?? t`The 24 digits after IR. Leave it empty and we will look it up.`
        }
        onSubmitEditing={submit}
      />
      <Failure error={add.error} />
    </Screen>
  );
}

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
          {code(card.iban)}
        </Text>
      </Plate>
      {card.verified ? null : <CardState state={card.state} />}
      {card.note ? <Banner tone="bad">{card.note}</Banner> : null}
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
