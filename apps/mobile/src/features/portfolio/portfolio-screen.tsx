import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useOnline, usePortfolio } from '~/api/hooks';
import { useMetalTitles, useQuote } from '~/features/prices/use-quote';
import { ValueChart } from '~/features/statements/value-chart';
import {
  Button,
  Change,
  Hallmark,
  Hint,
  Loaded,
  Money,
  Plate,
  Row,
  Screen,
  Section,
  Shares,
  Stack,
  Text,
  useFormat,
} from '~/ui';
import { freeGrams } from './free-balance';

function HoldingSection({
  holding,
  free,
}: {
  holding: Schemas['Portfolio']['holdings'][number];
  free: bigint;
}): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { metal, avgCostPerGram } = holding;
  const money = (label: string, rial: string | number, name: string, signed?: boolean): ReactNode => (
    <Row label={label} value={<Money rial={rial} signed={signed} testID={`${metal}-${name}`} />} />
  );
  return (
    <Section>
      <Row
        start={<Hallmark metal={metal} />}
        label={useMetalTitles()[metal]}
        hint={useQuote(metal).notLive}
        value={
          <Text bold size="heading" testID={`${metal}-grams`}>
            {format.grams(holding.grams)}
          </Text>
        }
      />
      {holding.lockedGrams !== '0.000' && (
        <Row label={t`Locked`} value={format.grams(holding.lockedGrams)} testID={`${metal}-locked`} />
      )}
      {holding.lockedGrams !== '0.000' && (
        <Row label={t`Available`} value={format.grams(free)} testID={`${metal}-available`} />
      )}
      {avgCostPerGram !== null && money(t`Value`, holding.valueRial, 'value')}
      {avgCostPerGram !== null && money(t`Average cost of a gram`, avgCostPerGram, 'average')}
      {avgCostPerGram !== null && (
        <Row
          label={t`Profit or loss`}
          value={
            <>
              <Money signed rial={holding.profitRial} testID={`${metal}-profit`} />
              <Change percent={holding.profitPercent} testID={`${metal}-profit-percent`} />
            </>
          }
        />
      )}
      {holding.realisedProfitRial !== '0' &&
        money(t`Realised by selling`, holding.realisedProfitRial, 'realised', true)}
      {holding.commissionRial !== '0' && money(t`Commission paid`, holding.commissionRial, 'commission')}
      {holding.commissionRial !== '0' && money(t`Result after commission`, holding.netProfitRial, 'net', true)}
    </Section>
  );
}

export function PortfolioScreen(): ReactNode {
  const { t } = useLingui();
  const [format, offline] = [useFormat(), !useOnline()];
  return (
    <Screen tab title={t`Portfolio`}>
      <Loaded query={usePortfolio()}>
        {(portfolio) => {
          const [debt, net, locked] = [
            format.money(portfolio.debtRial),
            format.money(portfolio.netWorthRial),
            format.money(portfolio.wallet.lockedRial),
          ];
          return (
            <>
              <Plate label={t`Total assets`}>
                <Money onPlate size="figure" rial={portfolio.totalRial} testID="total" />
                {portfolio.debtRial === '0' ? null : (
                  <Stack gap="xs" testID="debt">
                    <Hint colour="onPlateMuted">{t`Instalments owed: ${debt}`}</Hint>
                    <Hint colour="onPlateMuted">{t`Net worth: ${net}`}</Hint>
                  </Stack>
                )}
              </Plate>
              <Shares>
                <Button label={t`Deposit`} icon="plus" disabled={offline} to="/deposit" testID="deposit" />
                <Button kind="plain" label={t`Withdraw`} disabled={offline} to="/withdraw" testID="withdraw" />
              </Shares>
              <Section>
                <Row
                  icon="wallet"
                  label={t`Wallet`}
                  value={
                    <>
                      <Money rial={portfolio.wallet.balanceRial} testID="wallet-balance" />
                      {portfolio.wallet.lockedRial === '0' ? null : (
                        <Text size="caption" colour="muted">{t`${locked} set aside`}</Text>
                      )}
                    </>
                  }
                  to="/wallet"
                  testID="open-wallet"
                />
                <Row icon="history" label={t`History`} to="/history" testID="open-history" />
              </Section>
              {portfolio.holdings.map((holding) => (
                <HoldingSection key={holding.metal} holding={holding} free={freeGrams(portfolio, holding.metal)} />
              ))}
              <Hint>{t`Your metal stays in the vault for as long as you like, with no fee.`}</Hint>
              <ValueChart />
            </>
          );
        }}
      </Loaded>
      <Section>
        <Row icon="list" label={t`Orders`} to="/orders" testID="portfolio-orders" />
        <Row icon="document" label={t`Statement`} to="/statement" testID="open-statement" />
        <Row icon="truck" label={t`Physical delivery`} to="/delivery" testID="open-delivery" />
        <Row icon="send" label={t`Transfer`} to="/transfer" testID="open-transfer" />
      </Section>
    </Screen>
  );
}
