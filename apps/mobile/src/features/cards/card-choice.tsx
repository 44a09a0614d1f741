import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useGet } from '~/api/hooks';
import { Button, Empty, inGroups, Loaded, Row, Section, useFormat } from '~/ui';

export function spacedCard({ cardNumberMasked }: Schemas['Card']): string {
  return inGroups(cardNumberMasked.replaceAll('*', '•'), 4);
}

/** The verified card that money moves through, and the control that chooses it. */
export function useCardChoice(title: string): { card: Schemas['Card'] | undefined; control: ReactNode } {
  const { t } = useLingui();
  const { code } = useFormat();
  const query = useGet('/cards');
  const [chosenId, choose] = useState<string>();
  const cards = query.data?.items.filter(({ verified }) => verified) ?? [];
  const card = cards.find(({ id }) => id === chosenId) ?? cards[0];
  const control = (
    <Loaded query={query}>
      {() =>
        card ? (
          <Section title={title}>
            {cards.map((each) => (
              <Row
                key={each.id}
                icon="card"
                label={each.bankName}
                hint={code(spacedCard(each))}
                selected={each === card}
                onPress={() => choose(each.id)}
                testID="card-choice"
              />
            ))}
          </Section>
        ) : (
          <Empty icon="card" title={t`You need a verified card`}>
            <Button kind="plain" label={t`Add a card`} to="/cards/new" testID="add-card" />
          </Empty>
        )
      }
    </Loaded>
  );
  return { card, control };
}
