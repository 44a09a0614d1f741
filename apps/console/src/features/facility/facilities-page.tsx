import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, List, Loaded, Page, Plate, useCommonFields, useFormat } from '~/ui';

export function FacilitiesPage(): ReactNode {
  const { t } = useLingui();
  const [{ figure }, { reason }] = [useFormat(), useCommonFields()];
  return (
    <Page title={t`Facilities`}>
      <Loaded query={useGet('/operator/facilities/exposure')}>
        {({ owedRial, arrearsRial, capRial }) => (
          <Plate
            figures={[
              [t`Still owed`, figure(owedRial), t`rials`],
              [t`In arrears`, figure(arrearsRial), t`rials`],
              [t`Cap`, figure(capRial), t`rials`],
            ]}
          />
        )}
      </Loaded>
      <List
        url="/operator/facilities"
        actions={({ id, state, locked }) => (
          <>
            {state === 'requested' && (
              <Action
                testId="approve"
                label={t`Approve`}
                question={t`The metal is bought at this moment's price, and locked.`}
                send={(_values, command) => api.post('/operator/facilities/{id}/approve', { ...command, path: { id } })}
              />
            )}
            {state === 'requested' && (
              <Action
                testId="reject"
                label={t`Reject`}
                fields={{ reason: { ...reason, hint: t`The customer sees this.` } }}
                send={(body, command) =>
                  api.post('/operator/facilities/{id}/reject', { ...command, path: { id }, body })
                }
              />
            )}
            {state === 'defaulted' && locked !== '0.000' && (
              <Action
                testId="sell"
                label={t`Sell`}
                question={t`Only enough of the locked metal to clear the debt is sold.`}
                send={(_values, command) => api.post('/operator/facilities/{id}/sell', { ...command, path: { id } })}
              />
            )}
          </>
        )}
      />
    </Page>
  );
}
