import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action } from '~/ui';

export function ChangePassword(): ReactNode {
  const { t } = useLingui();
  return (
    <Action
      testId="change-password"
      label={t`Change password`}
      question={t`You will be signed out everywhere else.`}
      fields={{
        currentPassword: { label: t`Current password`, kind: 'password', autoComplete: 'current-password' },
        password: { label: t`New password`, kind: 'password', autoComplete: 'new-password' },
      }}
      send={(body) => api.put('/operator/me/password', { body })}
    />
  );
}
