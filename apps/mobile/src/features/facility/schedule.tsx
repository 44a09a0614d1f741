import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge, Money, Row, Section, useFormat } from '~/ui';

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
          label={day(dueDate)}
          hint={paidAt ? <Badge tone="good" label={t`Paid`} /> : undefined}
          value={<Money rial={amountRial} testID="instalment" />}
        />
      ))}
    </Section>
  );
}
