import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useMe } from '~/api/hooks';
import { Banner, useFormat } from '~/ui';

/** Shown wherever something leaves the account. */
export function HoldNotice(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const holdUntil = useMe().data?.holdUntil;
  if (!holdUntil) return null;
  const until = format.moment(holdUntil);
  return (
    <Banner
      tone="waiting"
      testID="hold"
    >{t`After a new device or a recovery, withdrawals, transfers, deliveries and store orders wait until ${until}. This protects your savings, and you can still trade.`}</Banner>
  );
}
