import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, POLL_MS } from '~/api/client';
import { Action, ExportButtons, FileButton, ImportButton, LinkButton, List, Page } from '~/ui';

export function PayaPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page
      title={t`Paya batches`}
      about={t`Download a batch, give it to the bank, and then record the result of each row.`}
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
            <FileButton
              label="CCTI"
              path={`/operator/paya/${id}/file`}
              query={{ format: 'ccti' }}
              testId="download-ccti"
            />
            <ExportButtons path={`/operator/paya/${id}/file`} testId="download" />
            <LinkButton label={t`Rows`} to="/withdrawals" search={{ batchId: id }} testId="rows" />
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
