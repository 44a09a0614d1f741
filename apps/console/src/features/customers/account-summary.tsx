import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Facts, Panel, useFormat, Warning } from '~/ui';

export function AccountSummary({ customer }: { customer: Schemas['Customer'] }): ReactNode {
  const { t } = useLingui();
  const { figure, day, moment } = useFormat();
  const { wallet, holdings, debtRial, totalRial } = customer.portfolio;
  const states = { none: t`Not started`, pending: t`Being checked`, verified: t`Verified`, rejected: t`Rejected` };
  return (
    <>
      <Panel title={customer.fullName ?? t`Customer`} testId="account">
        <Warning testId="frozen">{customer.frozen && t`This account is frozen.`}</Warning>
        <Facts
          rows={[
            [t`Mobile number`, customer.phone],
            [t`National ID`, customer.nationalId],
            [t`Birth date`, customer.birthDate && day(customer.birthDate)],
            [t`Identity`, states[customer.kycState]],
            [t`Outflows held until`, customer.holdUntil && moment(customer.holdUntil)],
          ].filter(([, value]) => value)}
        />
      </Panel>
      <Panel title={t`Portfolio`} testId="balances">
        <Facts
          head={[t`Asset`, t`Balance`, t`Locked`]}
          rows={[
            [t`Wallet (rials)`, figure(wallet.balanceRial), figure(wallet.lockedRial)],
            ...holdings.map(({ metal, grams, lockedGrams }) => [
              metal === 'gold' ? t`Gold (g)` : t`Silver (g)`,
              figure(grams),
              figure(lockedGrams),
            ]),
            [t`Still owed`, figure(debtRial), ''],
            [t`Total assets`, figure(totalRial), ''],
          ]}
        />
      </Panel>
    </>
  );
}
