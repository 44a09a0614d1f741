import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { Tone } from '~/ui';

export function useWithdrawalWords(): Record<Schemas['Withdrawal']['state'], { title: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    queued: { title: t`Queued for Paya`, tone: 'waiting' },
    sentToPaya: { title: t`Sent to the bank`, tone: 'waiting' },
    settled: { title: t`Paid to your account`, tone: 'good' },
    returned: { title: t`Returned to your wallet`, tone: 'bad' },
    cancelled: { title: t`Cancelled`, tone: 'plain' },
  };
}
