import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, POLL_MS, useGet } from '~/api/client';
import { Action, type Item, List, Page, useCommonFields } from '~/ui';
import { type Role, useHasRole } from './roles';

function Verdicts({ item: { id, proposedBy, approvers } }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { reason } = useCommonFields();
  const mine = useGet('/operator/me').data?.id === proposedBy;
  const mayDecide = useHasRole()(...((approvers ?? '').split(',') as Role[]));
  return (
    <>
      {mayDecide && !mine && (
        <Action
          testId="approve"
          label={t`Approve`}
          question={t`It takes effect as soon as you approve.`}
          send={() => api.post('/operator/approvals/{id}/approve', { path: { id } })}
        />
      )}
      {(mayDecide || mine) && (
        <Action
          testId="reject"
          label={mine ? t`Take back` : t`Reject`}
          fields={{ reason }}
          send={(body) => api.post('/operator/approvals/{id}/reject', { path: { id }, body })}
        />
      )}
    </>
  );
}

export function ApprovalsPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Second approval`} about={t`Whatever could create value waits here for another operator.`}>
      <List
        url="/operator/approvals"
        refetchInterval={POLL_MS}
        actions={(item) => item.state === 'pending' && <Verdicts item={item} />}
      />
    </Page>
  );
}
