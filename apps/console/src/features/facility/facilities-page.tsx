import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, Facts, List, Loaded, Page, Panel, useCommonFields, useFormat } from '~/ui';

export function FacilitiesPage(): ReactNode {
  const { t } = useLingui();
  const [{ figure }, { reason }] = [useFormat(), useCommonFields()];
  return (
    <Page title={t`Facilities`}>
      <Panel title={t`Exposure, in rials`} testId="exposure">
        <Loaded query={useGet('/operator/facilities/exposure')}>
          {({ owedRial, arrearsRial, capRial }) => (
            <Facts
              head={[t`Still owed`, t`In arrears`, t`Cap`]}
              rows={[[owedRial, arrearsRial, capRial].map(figure)]}
            />
          )}
        </Loaded>
      </Panel>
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
                fields={{ reason }}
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
