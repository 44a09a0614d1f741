import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Button, Empty, Loaded, Row, Screen, Section, useFormat } from '~/ui';
import { spacedCard } from './card-choice';
import { CardState } from './card-state';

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
