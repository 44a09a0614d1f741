import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import { inGroups, Loaded, Receipt, Screen, Timeline, useFormat, useId } from '~/ui';
import { useWithdrawalWords } from './withdrawal-words';

export function WithdrawalScreen(): ReactNode {
  const { t } = useLingui();
  const [format, words, path] = [useFormat(), useWithdrawalWords(), { id: useId() }];
  const query = useGet('/withdrawals/{id}', { path, refetchInterval: POLL_MS });
  const cancel = (
    <CancelButton
      label={t`Cancel the withdrawal`}
      sentence={t`The money stays in your wallet, free to use.`}
      send={(proof) => api.post('/withdrawals/{id}/cancel', { path, ...proof })}
    />
  );
  return (
    <Screen title={t`Withdrawal`} footer={query.data?.state === 'queued' && cancel}>
      <Loaded query={query}>
        {(row) => (
          <Receipt
            {...row}
            {...words[row.state]}
            headline={[t({ message: 'Amount', context: 'money' }), format.money(row.amountRial)]}
            facts={[
              [t`Paya cycle`, format.moment(row.cycleAt), 'cycle'],
              [t`Sheba`, format.code(inGroups(row.iban, 4))],
            ]}
          >
            {row.state === 'cancelled' ? null : (
              <Timeline
                steps={[
                  [words.queued.title, row.createdAt],
                  [row.sentAt ? words.sentToPaya.title : t`Goes to the bank`, row.sentAt],
                  [row.concludedAt ? words[row.state].title : t`Reaches your account`, row.concludedAt],
                ]}
              />
            )}
          </Receipt>
        )}
      </Loaded>
    </Screen>
  );
}
