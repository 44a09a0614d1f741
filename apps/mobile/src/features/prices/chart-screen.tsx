import { tehranDay } from '@goldsilver/domain/calendar';
import { toPercent } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { lazy, type ReactNode, Suspense, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useGet } from '~/api/hooks';
import {
  Button,
  Change,
  Choices,
  Empty,
  Facts,
  Hint,
  Loaded,
  Money,
  Screen,
  Shares,
  Skeleton,
  useColours,
  useFormat,
} from '~/ui';
import { useMetalTitles } from './use-quote';

const PriceLine = lazy(() => import('./line-chart'));

type Range = '1D' | '1W' | '1M' | '1Y';

function Chart({
  candles,
  colour,
  daily,
}: {
  candles: { t: string; close: number; high: number; low: number }[];
  colour: string;
  daily: boolean;
}): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [touched, setTouched] = useState(-1);
  const points = useMemo(
    () => candles.map((candle) => ({ timestamp: Date.parse(candle.t), value: candle.close })),
    [candles],
  );
  const [first, shown] = [candles[0], candles[touched] ?? candles.at(-1)];
  if (!first || !shown || candles.length < 2) return <Empty icon="chart" title={t`No prices for this period yet`} />;
  return (
    <>
      <View>
        <Hint testID="chart-time">{daily ? format.day(tehranDay(new Date(shown.t))) : format.moment(shown.t)}</Hint>
        <Money rial={shown.close} size="figure" testID="chart-price" />
        <Change percent={toPercent(BigInt(shown.close - first.close), BigInt(first.close))} />
      </View>
      <Suspense fallback={<Skeleton heights={[260]} />}>
        <PriceLine points={points} colour={colour} label={t`Price chart`} onTouch={setTouched} />
      </Suspense>
      <Facts
        facts={[
          [t`Highest`, format.money(Math.max(...candles.map(({ high }) => high)))],
          [t`Lowest`, format.money(Math.min(...candles.map(({ low }) => low)))],
        ]}
      />
      <Hint>{t`The price at which you can sell a gram. Touch the chart to see any moment.`}</Hint>
    </>
  );
}

export function ChartScreen(): ReactNode {
  const { t } = useLingui();
  const metal = useLocalSearchParams().metal === 'silver' ? 'silver' : 'gold';
  const [range, setRange] = useState<Range>('1D');
  const colour = useColours()[`${metal}Text`];
  const footer = (
    <Shares>
      <Button label={t`Buy`} to={`/trade?metal=${metal}&side=buy`} testID="buy" />
      <Button kind="plain" label={t`Sell`} to={`/trade?metal=${metal}&side=sell`} testID="sell" />
    </Shares>
  );
  return (
    <Screen title={useMetalTitles()[metal]} footer={footer}>
      <Choices
        label={t`Period`}
        testID="range"
        value={range}
        onChange={setRange}
        options={{ '1D': t`1D`, '1W': t`1W`, '1M': t`1M`, '1Y': t`1Y` }}
      />
      <Loaded query={useGet('/prices/{metal}/candles', { path: { metal }, query: { range } })}>
        {({ items }) => <Chart key={range} candles={items} colour={colour} daily={range === '1Y'} />}
      </Loaded>
    </Screen>
  );
}
