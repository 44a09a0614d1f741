import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Alert, Code } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api, POLL_MS, useGet } from '~/api/client';
import { Action, List, Page, useCommonFields } from '~/ui';

type Role = Answer<'get', '/operator/me'>['role'];

export function ApprovalsPage(): ReactNode {
  const { t } = useLingui();
  const [{ reason }, myId] = [useCommonFields(), useGet('/operator/me').data?.id];
  return (
    <Page title={t`Second approval`}>
      <List
        url="/operator/approvals"
        refetchInterval={POLL_MS}
        actions={({ id, state, summary, proposedBy }) =>
          state === 'pending' && (
            <>
              {proposedBy !== myId && (
                <Action
                  testId="approve"
                  label={t`Approve`}
                  question={summary ?? ''}
                  send={() => api.post('/operator/approvals/{id}/approve', { path: { id } })}
                />
              )}
              <Action
                testId="reject"
                label={t`Reject`}
                fields={{ reason }}
                send={(body) => api.post('/operator/approvals/{id}/reject', { path: { id }, body })}
              />
            </>
          )
        }
      />
    </Page>
  );
}

export function OperatorsPage(): ReactNode {
  const { t } = useLingui();
  const [setupCode, setSetupCode] = useState<string>();
  const role = {
    label: t`Role`,
    choices: {
      support: t`Support`,
      fulfilment: t`Fulfilment`,
      compliance: t`Compliance`,
      finance: t`Finance`,
      admin: t`Admin`,
    },
  };
  const invite = (
    <Action
      main
      testId="invite"
      label={t`Invite an operator`}
      question={t`Inviting an existing username replaces that person's lost password and authenticator.`}
      fields={{ name: { label: t`Full name` }, username: { label: t`Username`, kind: 'code' }, role }}
      send={(values, command) =>
        api.post('/operator/operators', { ...command, body: { ...values, role: values.role as Role } })
      }
      onDone={(proposal) => setSetupCode(proposal.setupCode)}
    />
  );
  return (
    <Page title={t`Operators`} tools={invite}>
      {setupCode ? (
        <Alert variant="default">
          {t`Give this set-up code to the new operator. It is shown once, and works after a second admin approves:`}{' '}
          <Code data-testid="setup-code">{setupCode}</Code>
        </Alert>
      ) : null}
      <List
        url="/operator/operators"
        actions={({ id, state, role: current }) =>
          state !== 'disabled' && (
            <>
              <Action
                testId="change-role"
                label={t`Change role`}
                fields={{ role: { ...role, initial: current } }}
                send={(values, command) =>
                  api.post('/operator/operators/{id}/role', {
                    ...command,
                    path: { id },
                    body: { role: values.role as Role },
                  })
                }
              />
              <Action
                testId="disable"
                label={t`Disable`}
                question={t`They are signed out at once.`}
                send={() => api.post('/operator/operators/{id}/disable', { path: { id } })}
              />
            </>
          )
        }
      />
    </Page>
  );
}

export function AuditPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Audit log`}>
      <List url="/operator/audit" search={t`An action, a username or a subject's id`} />
    </Page>
  );
}
