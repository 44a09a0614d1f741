import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { useGet } from '~/api/client';

export type Role = Answer<'get', '/operator/me'>['role'];

/** Whether the operator has one of some roles. It only hides what the server would refuse. */
export function useHasRole(): (...roles: Role[]) => boolean {
  const role = useGet('/operator/me').data?.role;
  return (...roles) => role === 'admin' || (role !== undefined && roles.includes(role));
}

export function useRoleNames(): Record<Role, string> {
  const { t } = useLingui();
  return {
    support: t`Support`,
    fulfilment: t`Fulfilment`,
    compliance: t`Compliance`,
    finance: t`Finance`,
    admin: t`Admin`,
  };
}
