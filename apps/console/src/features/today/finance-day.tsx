import type { Answer } from '@goldsilver/client';
import { toPercent } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { FeedHealth } from '~/features/prices/feed-health';
import { MetalCover } from '~/features/vault/metal-cover';
import { Facts, Mark, Panel, Plate, useFormat } from '~/ui';
import { Chart } from '~/ui/chart';

type Today = Answer<'get', '/operator/today'>;

function CashCover({ bankRial, gatewayRial, owedRial }: Today['cashCover']): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  const [cash, owed] = [BigInt(bankRial) + BigInt(gatewayRial), BigInt(owedRial)];
  const percent = figure(toPercent(cash, owed) ?? 0);
  return (
    <Panel
      title={t`Cash cover, in rials`}
      testId="cash-cover"
      tools={owed > 0n && <Mark tone={cash < owed ? 'bad' : 'good'}>{t`${percent}% covered`}</Mark>}
    >
      <Facts
        rows={[
          [t`At the bank`, figure(bankRial)],
          [t`Due from gateways`, figure(gatewayRial)],
          [t`Owed to customers`, figure(owedRial)],
        ]}
      />
    </Panel>
  );
}

/** The figures that only finance sees, laid out around the queues that everyone does. */
export function FinanceDay({ days, metalCover, cashCover, queues }: Today & { queues: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { figure, day } = useFormat();
  const charts = { volumeRial: t`Volume over 30 days, in rials`, commissionRial: t`Commission over 30 days, in rials` };
  const [today, gold] = [days.at(-1), metalCover.find(({ metal }) => metal === 'gold')];
  return (
    <>
      <Plate
        figures={[
          [t`Traded today`, figure(today?.volumeRial ?? 0), t`rials`],
          [t`Commission today`, figure(today?.commissionRial ?? 0), t`rials`],
          [t`Customers' money`, figure(cashCover.owedRial), t`rials`],
          [t`Customers' gold`, figure(gold?.owedGrams ?? 0), t`g`],
        ]}
      />
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        {queues}
        <SimpleGrid cols={1}>
          {(['volumeRial', 'commissionRial'] as const).map((key) => (
            <Panel key={key} title={charts[key]}>
              <Chart
                bars
                label={charts[key]}
                points={days.map((row) => ({ at: day(row.day), value: Number(row[key]) }))}
              />
            </Panel>
          ))}
        </SimpleGrid>
        <MetalCover items={metalCover} />
        <CashCover {...cashCover} />
      </SimpleGrid>
      <FeedHealth />
    </>
  );
}
