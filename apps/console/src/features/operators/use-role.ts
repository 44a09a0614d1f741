import type { Answer } from '@goldsilver/client';
import { useGet } from '~/api/client';

type Role = Answer<'get', '/operator/me'>['role'];

/** Whether the operator has one of some roles. It only hides what the server would refuse. */
export function useHasRole(): (...roles: Role[]) => boolean {
  const role = useGet('/operator/me').data?.role;
  return (...roles) => role === 'admin' || (role !== undefined && roles.includes(role));
}
