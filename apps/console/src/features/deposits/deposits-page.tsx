import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

export function DepositsPage(): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  const money = {
    label: t`The money`,
    choices: { leave: t`None was taken, or it is refunded`, reverse: t`Have the gateway reverse it` },
  };
  return (
    <Page title={t`Deposits`}>
      <List
        url="/operator/deposits"
        actions={({ id, status }) =>
          status === 'pending' && (
            <>
              <Action
                testId="check"
                label={t`Ask the gateway`}
                question={t`If the gateway confirms the payment, the wallet is credited.`}
                send={() => api.post('/operator/deposits/{id}/check', { path: { id } })}
              />
              <Action
                testId="close"
                label={t`Close`}
                submit={t`Close the deposit`}
                question={t`The deposit is marked as failed, and the wallet is not credited.`}
                fields={{ money, reason }}
                send={(values, command) =>
                  api.post('/operator/deposits/{id}/close', {
                    ...command,
                    path: { id },
                    body: { reason: values.reason, reverse: values.money === 'reverse' },
                  })
                }
              />
            </>
          )
        }
      />
    </Page>
  );
}
