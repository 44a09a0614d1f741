import { useLingui } from '@lingui/react/macro';
import { Alert, Code } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api, useGet } from '~/api/client';
import { Action, List, Page } from '~/ui';
import { useRoleNames } from './roles';

export function OperatorsPage(): ReactNode {
  const { t } = useLingui();
  const [setupCode, setSetupCode] = useState<string>();
  const role = { label: t`Role`, choices: useRoleNames() };
  const myId = useGet('/operator/me').data?.id;
  const invite = (
    <Action
      main
      testId="invite"
      label={t`Invite an operator`}
      question={t`Inviting an existing username replaces that person's lost password and authenticator.`}
      fields={{ name: { label: t`Full name` }, username: { label: t`Username`, kind: 'code' }, role }}
      send={(body, command) => api.post('/operator/operators', { ...command, body })}
      onDone={(proposal) => setSetupCode(proposal.setupCode)}
    />
  );
  return (
    <Page title={t`Operators`} tools={invite}>
      {setupCode ? (
        <Alert variant="default">
          {t`Give this set-up code to the new operator. It is shown once, and works after a second admin approves:`}{' '}
          <Code dir="ltr" fz="md" fw={700} display="inline-block" data-testid="setup-code">
            {setupCode}
          </Code>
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
                question={t`This takes effect once a second operator approves it.`}
                fields={{ role: { ...role, initial: current } }}
                send={(body, command) =>
                  api.post('/operator/operators/{id}/role', {
                    ...command,
                    path: { id },
                    body,
                  })
                }
              />
              {id !== myId && (
                <Action
                  testId="disable"
                  label={t`Disable`}
                  question={t`They are signed out at once.`}
                  send={() => api.post('/operator/operators/{id}/disable', { path: { id } })}
                />
              )}
            </>
          )
        }
      />
    </Page>
  );
}
