import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { useHasRole } from '~/features/operators/roles';
import { Action, LinkButton, useCommonFields } from '~/ui';

export function CustomerActions({ customer: { id, frozen } }: { customer: Schemas['Customer'] }): ReactNode {
  const { t } = useLingui();
  const [{ reason }, hasRole, path] = [useCommonFields(), useHasRole(), { id }];
  return (
    <>
      {hasRole('support') && <LinkButton label={t`Chat`} to="/chat" search={{ customer: id }} testId="open-chat" />}
      {hasRole('finance') && (
        <Action
          testId="adjust"
          label={t`Correct a balance`}
          submit={t`Send for approval`}
          question={t`This takes effect once a second operator approves it.`}
          fields={{
            direction: {
              label: t`Type`,
              choices: { credit: t`Add to the account`, debit: t`Take from the account` },
            },
            asset: { label: t`Asset`, choices: { rial: t`Wallet (rials)`, gold: t`Gold (g)`, silver: t`Silver (g)` } },
            amount: {
              label: t`Amount`,
              kind: 'code',
              inRials: ({ asset }: Record<string, string>) => asset === 'rial',
            },
            reason: { ...reason, hint: t`The customer sees this.` },
          }}
          send={(body, command) => api.post('/operator/customers/{id}/adjust', { ...command, path, body })}
        />
      )}
      {hasRole('compliance', 'support') && (
        <Action
          testId="sign-out-devices"
          label={t`Sign out all devices`}
          question={t`Each device will need an SMS code and the PIN again.`}
          fields={{ reason }}
          send={(body) => api.post('/operator/customers/{id}/sign-out', { path, body })}
        />
      )}
      {hasRole('compliance', 'support') && !frozen && (
        <Action
          testId="freeze"
          label={t`Freeze`}
          question={t`Only an identity review unfreezes the account.`}
          fields={{ reason }}
          send={(body) => api.post('/operator/customers/{id}/freeze', { path, body })}
        />
      )}
    </>
  );
}
