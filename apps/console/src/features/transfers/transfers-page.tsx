import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

export function TransfersPage(): ReactNode {
  const { t } = useLingui();
  const { metal, grams, reason } = useCommonFields();
  const externalRef = { label: t`The service's reference`, kind: 'code' } as const;
  const incoming = (
    <Action
      main
      testId="incoming"
      label={t`Record a transfer in`}
      fields={{ phone: { label: t`Mobile number`, kind: 'code' }, metal, grams, externalRef }}
      send={(values, command) =>
        api.post('/operator/transfers', { ...command, body: { ...values, metal: values.metal as Metal } })
      }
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
                label={t`Carried out`}
                fields={{ externalRef }}
                send={(body, command) => api.post('/operator/transfers/{id}/done', { ...command, path: { id }, body })}
              />
              <Action
                testId="refuse"
                label={t`Refused`}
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
