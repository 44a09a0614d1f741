import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

export function TransfersPage(): ReactNode {
  const { t } = useLingui();
  const { metal, grams, reason } = useCommonFields();
  const externalRef = { label: t`Provider's reference`, kind: 'code' } as const;
  const incoming = (
    <Action
      main
      testId="incoming"
      label={t`Record a transfer in`}
      submit={t`Send for approval`}
      question={t`This takes effect once a second operator approves it.`}
      fields={{ phone: { label: t`Mobile number`, kind: 'code' }, metal, grams, externalRef }}
      send={(body, command) => api.post('/operator/transfers', { ...command, body })}
    />
  );
  return (
    <Page title={t`Transfers`} tools={incoming}>
      <List
        url="/operator/transfers"
        actions={({ id, state }) =>
          state === 'pending' && (
            <>
              <Action
                testId="done"
                label={t`Mark done`}
                fields={{ externalRef }}
                send={(body, command) => api.post('/operator/transfers/{id}/done', { ...command, path: { id }, body })}
              />
              <Action
                testId="refuse"
                label={t`Mark refused`}
                submit={t`Send for approval`}
                question={t`Only when the service has refused it. Silence is not a refusal.`}
                fields={{ reason }}
                send={(body, command) =>
                  api.post('/operator/transfers/{id}/refuse', { ...command, path: { id }, body })
                }
              />
            </>
          )
        }
      />
    </Page>
  );
}
