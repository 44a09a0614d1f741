import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Icon, Money, Row, Section, useFormat } from '~/ui';

export function Schedule({
  instalments,
}: {
  instalments: { dueDate: string; amountRial: bigint | string; paidAt?: string | null }[];
}): ReactNode {
  const { t } = useLingui();
  const { day } = useFormat();
  return (
    <Section title={t`Instalments`}>
      {instalments.map(({ dueDate, amountRial, paidAt }) => (
        <Row
          key={dueDate}
          start={<Icon name={paidAt ? 'done' : 'circle'} colour={paidAt ? 'gain' : 'outline'} />}
          label={day(dueDate)}
          hint={paidAt ? t`Paid` : undefined}
          value={<Money rial={amountRial} testID="instalment" />}
        />
      ))}
    </Section>
  );
}
