import { toPercent } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { Anchor, Paper, SimpleGrid, Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { useHasRole } from '~/features/operators/use-role';
import { FeedHealth } from '~/features/prices/feed-health';
import { MetalCover } from '~/features/vault/vault-page';
import { Facts, Loaded, Page, Panel, useFormat, Warning } from '~/ui';
import { Chart } from '~/ui/chart';

function Figures(): ReactNode {
  const { t } = useLingui();
  const { figure, day } = useFormat();
  const charts = { volumeRial: t`Volume, in rials`, commissionRial: t`Commission, in rials` };
  return (
    <Loaded query={useGet('/operator/today', { refetchInterval: 6 * POLL_MS })}>
      {({ days, metalCover, cashCover: { bankRial, gatewayRial, owedRial } }) => (
        <SimpleGrid cols={{ base: 1, md: 2 }}>
          {(['volumeRial', 'commissionRial'] as const).map((key) => (
            <Panel key={key} title={charts[key]}>
              <Chart
                bars
                label={charts[key]}
                points={days.map((row) => ({ at: day(row.day), value: Number(row[key]) }))}
              />
            </Panel>
          ))}
          <MetalCover items={metalCover} />
          <Panel title={t`Cash cover, in rials`} testId="cash-cover">
            <Facts
              head={[t`At the bank`, t`Due from gateways`, t`Owed to customers`, t`Cover, %`]}
              rows={[
                [
                  bankRial,
                  gatewayRial,
                  owedRial,
                  toPercent(BigInt(bankRial) + BigInt(gatewayRial), BigInt(owedRial)),
                ].map((value) => value && figure(value)),
              ]}
            />
          </Panel>
        </SimpleGrid>
      )}
    </Loaded>
  );
}

export function TodayPage(): ReactNode {
  const { t } = useLingui();
  const [{ figure, text, moment }, hasRole] = [useFormat(), useHasRole()];
  return (
    <Page title={t`Today`}>
      <Loaded query={useGet('/operator/attention', { refetchInterval: POLL_MS })}>
        {({ alerts, queues }) => (
          <>
            {alerts.map((alert) => (
              <Warning key={alert.text.en} testId="alert">
                <Anchor size="sm" c="inherit" component={Link} to={`/${alert.page}`}>
                  {text(alert.text)}
                </Anchor>
              </Warning>
            ))}
            <SimpleGrid cols={{ base: 2, md: 4, lg: 6 }} spacing="xs">
              {queues.map(({ name, label, count, oldestAt }) => (
                <Paper
                  key={name}
                  component={Link}
                  to={`/${name}`}
                  p="sm"
                  c="inherit"
                  td="none"
                  style={count > 0 ? { borderInlineStart: '4px solid var(--mantine-color-gold-5)' } : undefined}
                  data-testid={`queue-${name}`}
                >
                  <Text size="sm">{text(label)}</Text>
                  <Text fz={24} fw={700} c={count > 0 ? undefined : 'dimmed'}>
                    {figure(count)}
                  </Text>
                  <Text size="xs" c="dimmed">
                    {oldestAt && moment(oldestAt)}
                  </Text>
                </Paper>
              ))}
            </SimpleGrid>
          </>
        )}
      </Loaded>
      {hasRole('finance') ? (
        <>
          <Figures />
          <FeedHealth />
        </>
      ) : null}
    </Page>
  );
}
