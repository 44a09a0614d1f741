import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

export function CardsPage(): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  return (
    <Page title={t`Cards`}>
      <List
        url="/operator/cards"
        actions={({ id, state }) =>
          state === 'review' && (
            <>
              <Action
                testId="verify"
                label={t`Approve`}
                question={t`Have you confirmed that both the card and the Sheba belong to this national ID?`}
                send={() => api.post('/operator/cards/{id}/verify', { path: { id } })}
              />
              <Action
                testId="reject"
                label={t`Reject`}
                fields={{ reason: { ...reason, hint: t`The customer sees this.` } }}
                send={(body) => api.post('/operator/cards/{id}/reject', { path: { id }, body })}
              />
            </>
          )
        }
      />
    </Page>
  );
}
