import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Loaded, Receipt, Screen, useFormat, useId } from '~/ui';

export function TransferScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const outcomes = {
    pending: {
      tone: 'waiting',
      title: t`On its way`,
      note: t`The metal is set aside until the transfer service answers.`,
    },
    done: { tone: 'good', title: t`Transferred`, note: null },
    failed: { tone: 'bad', title: t`Not transferred`, note: t`The metal is still yours, and free to use.` },
  } as const;
  return (
    <Screen title={t`Transfer`}>
      <Loaded query={useGet('/transfers/{id}', { path: { id: useId() }, refetchInterval: 2_000 })}>
        {(row) => (
          <Receipt
            {...row}
            {...outcomes[row.state]}
            headline={[t`Weight`, format.weight(row.grams, row.metal)]}
            facts={[
              [t`Recipient's code`, row.recipientCode && format.code(row.recipientCode)],
              [t`Reason`, row.note],
            ]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
