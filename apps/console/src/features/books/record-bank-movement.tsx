import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, useCommonFields } from '~/ui';

export function RecordBankMovement({ day }: { day?: string }): ReactNode {
  const { t } = useLingui();
  const { amount, date } = useCommonFields();
  return (
    <Action
      main
      testId="record"
      label={t`Record a movement`}
      fields={{
        kind: {
          label: t`Kind`,
          choices: {
            gateway_settlement: t`Gateway settlement`,
            capital_in: t`Capital in`,
            capital_out: t`Capital out`,
            expense: t`Expense`,
            vat_paid: t`VAT paid`,
          },
        },
        amountRial: amount,
        day: { ...date, initial: day, hint: t`For a settlement, the day of the deposits that it pays.` },
        reference: { label: t`Reference` },
      }}
      send={(body, command) => api.post('/operator/books/bank', { ...command, body })}
    />
  );
}
