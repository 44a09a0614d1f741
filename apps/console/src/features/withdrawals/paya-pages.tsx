import { useLingui } from '@lingui/react/macro';
import { Button } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { api, POLL_MS } from '~/api/client';
import { Action, FileButton, ImportButton, List, Page, useCommonFields } from '~/ui';

export function PayaPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page
      title={t`Paya batches`}
      tools={
        <ImportButton
          label={t`Import results`}
          url="/operator/paya/import"
          note={t`Recorded. Any returns wait for a second operator.`}
        />
      }
    >
      <List
        url="/operator/paya"
        refetchInterval={POLL_MS}
        actions={({ id, state }) => (
          <>
            {['ccti', 'csv', 'xlsx'].map((format) => (
              <FileButton
                key={format}
                label={format}
                path={`/operator/paya/${id}/file`}
                query={{ format }}
                testId={`download-${format}`}
              />
            ))}
            <Button
              size="compact-sm"
              renderRoot={(props) => <Link {...props} to="/withdrawals" search={{ batchId: id }} />}
              data-testid="rows"
            >{t`Rows`}</Button>
            {state === 'built' && (
              <Action
                testId="handed"
                label={t`The bank has it`}
                question={t`Upload a batch to the bank once only.`}
                send={() => api.post('/operator/paya/{id}/handed', { path: { id } })}
              />
            )}
          </>
        )}
      />
    </Page>
  );
}

export function WithdrawalsPage(): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  return (
    <Page title={t`Withdrawals`}>
      <List
        url="/operator/withdrawals"
        actions={({ id, state }) => (
          <>
            {state === 'sentToPaya' && (
              <Action
                testId="settle"
                label={t`Paid`}
                question={t`Does the bank's statement show this row as paid?`}
                send={(_values, command) => api.post('/operator/withdrawals/{id}/settle', { ...command, path: { id } })}
              />
            )}
            {(state === 'sentToPaya' || state === 'settled') && (
              <Action
                testId="return"
                label={t`Returned`}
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
