import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields, useFilters } from '~/ui';

export function WithdrawalsPage(): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  const [{ batchId }] = useFilters();
  return (
    <Page title={t`Withdrawals`} about={batchId && t`Only the rows of one Paya batch are shown.`}>
      <List
        url="/operator/withdrawals"
        actions={({ id, state }) => (
          <>
            {state === 'sentToPaya' && (
              <Action
                testId="settle"
                label={t`Mark paid`}
                question={t`Does the bank's statement show this row as paid?`}
                send={(_values, command) => api.post('/operator/withdrawals/{id}/settle', { ...command, path: { id } })}
              />
            )}
            {(state === 'sentToPaya' || state === 'settled') && (
              <Action
                testId="return"
                label={t`Return`}
                submit={t`Send for approval`}
                question={t`Only when the money is back in our account. Silence from the bank is not a return.`}
                fields={{ reason }}
                send={(body, command) =>
                  api.post('/operator/withdrawals/{id}/return', { ...command, path: { id }, body })
                }
              />
            )}
          </>
        )}
      />
    </Page>
  );
}
