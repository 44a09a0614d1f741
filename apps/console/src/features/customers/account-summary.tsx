import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Facts, Mark, Panel, toneOf, useFormat, Warning } from '~/ui';

function Balance({ held, locked }: { held: string; locked: string }): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  const part = figure(locked);
  return (
    <Text component="div" ta="end" className="figure">
      {figure(held)}
      {Number(locked) > 0 && <Text size="xs" c="dimmed">{t`${part} locked`}</Text>}
    </Text>
  );
}

export function AccountSummary({ customer }: { customer: Schemas['Customer'] }): ReactNode {
  const { t } = useLingui();
  const { figure, day, moment, text } = useFormat();
  const { wallet, holdings, debtRial, totalRial } = customer.portfolio;
  const states = { none: t`Not started`, pending: t`Waiting`, verified: t`Verified`, rejected: t`Rejected` };
  return (
    <>
      <Panel
        title={t`Account`}
        testId="account"
        tools={<Mark tone={toneOf(customer.kycState)}>{states[customer.kycState]}</Mark>}
      >
        <Warning testId="frozen">{customer.frozen && t`This account is frozen.`}</Warning>
        <Facts
          rows={[
            [t`Mobile number`, customer.phone],
            [t`National ID`, customer.nationalId],
            [t`Birth date`, customer.birthDate && day(customer.birthDate)],
            [t`Joined`, moment(customer.createdAt)],
            [t`Why it was rejected`, customer.kycState === 'rejected' && customer.kycNote && text(customer.kycNote)],
            [t`Outflows held until`, customer.holdUntil && moment(customer.holdUntil)],
            [t`Wrong PINs in a row`, customer.wrongPins > 0 && figure(customer.wrongPins)],
            [t`PIN locked until`, customer.pinLockedUntil && moment(customer.pinLockedUntil)],
          ]}
        />
      </Panel>
      <Panel title={t`Portfolio`} testId="balances">
        <Facts
          rows={[
            [t`Wallet (rials)`, <Balance key="rial" held={wallet.balanceRial} locked={wallet.lockedRial} />],
            ...holdings.map(({ metal, grams, lockedGrams }): [string, ReactNode] => [
              metal === 'gold' ? t`Gold (g)` : t`Silver (g)`,
              <Balance key={metal} held={grams} locked={lockedGrams} />,
            ]),
            [t`Total assets (rials)`, <b key="total">{figure(totalRial)}</b>],
            [t`Facility debt (rials)`, debtRial !== '0' && figure(debtRial)],
          ]}
        />
      </Panel>
    </>
  );
}
