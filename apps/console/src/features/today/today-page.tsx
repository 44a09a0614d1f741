import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { useHasRole } from '~/features/operators/roles';
import { LinkButton, Loaded, Page, useFormat, Warning } from '~/ui';
import { FinanceDay } from './finance-day';
import { Queues } from './queues';

/** The filter that shows what a page's alerts are about. */
const alertFilters: Record<string, { state: string }> = {
  withdrawals: { state: 'sentToPaya' },
  transfers: { state: 'pending' },
};

export function TodayPage(): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const inFinance = useHasRole()('finance');
  const figures = useGet('/operator/today', { refetchInterval: 6 * POLL_MS, enabled: inFinance });
  return (
    <Page title={t`Today`}>
      <Loaded query={useGet('/operator/attention')}>
        {({ alerts, queues }) => (
          <>
            {alerts.map(({ page, ...alert }) => (
              <Warning
                key={alert.text.en}
                testId="alert"
                tools={<LinkButton label={t`Review`} to={`/${page}`} search={alertFilters[page]} testId="open-alert" />}
              >
                {text(alert.text)}
              </Warning>
            ))}
            {inFinance && (
              <Loaded query={figures}>
                {(today) => <FinanceDay {...today} queues={<Queues queues={queues} />} />}
              </Loaded>
            )}
            {(!inFinance || figures.isLoadingError) && <Queues queues={queues} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
