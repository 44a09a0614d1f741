import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

export function SlotsPage(): ReactNode {
  const { t } = useLingui();
  const { date } = useCommonFields();
  const add = (
    <Action
      main
      testId="add"
      label={t`Add times`}
      fields={{
        date,
        times: { label: t`Times`, kind: 'code', initial: '10:00, 11:00', hint: t`Tehran time, separated by commas.` },
      }}
      send={(body) => api.post('/operator/slots', { body })}
    />
  );
  return (
    <Page title={t`Consultations`} tools={add}>
      <List
        url="/operator/slots"
        actions={({ id, state }) => (
          <>
            {state === 'booked' && (
              <Action
                testId="done"
                label={t`Mark done`}
                send={() => api.post('/operator/slots/{id}', { path: { id }, body: { state: 'done' } })}
              />
            )}
            {state !== 'done' && (
              <Action
                testId="remove"
                label={t`Remove`}
                question={state === 'booked' ? t`The customer is told.` : undefined}
                send={() => api.post('/operator/slots/{id}', { path: { id }, body: { state: 'cancelled' } })}
              />
            )}
          </>
        )}
      />
    </Page>
  );
}
