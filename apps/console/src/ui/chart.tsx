import '@mantine/charts/styles.css';
import { useLingui } from '@lingui/react/macro';
import { AreaChart, BarChart } from '@mantine/charts';
import { Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from './use-format';

interface Props {
  label: string;
  points: { at: string; value: number }[];
  colour?: 'gold' | 'silver';
  bars?: boolean;
}

/** Time runs left to right in both languages. */
export function Chart({ label, points, colour = 'gold', bars }: Props): ReactNode {
  const { t } = useLingui();
  const { figure, language } = useFormat();
  // Persian words keep their own order on an axis that runs left to right.
  const inOwnOrder = (text: string): string => (language === 'fa' ? `\u2067${text}\u2069` : text);
  const rounded = new Intl.NumberFormat(language, { notation: 'compact', maximumSignificantDigits: 3 });
  const room = { margin: { top: 10 } };
  const props = {
    h: bars ? 150 : 190,
    data: points.map(({ at, value }) => ({ value, at: inOwnOrder(at) })),
    dataKey: 'at',
    series: [{ name: 'value', label, color: `var(--${colour}-chart)` }],
    valueFormatter: figure,
    xAxisProps: { minTickGap: 60 },
    gridAxis: 'x' as const,
  };
  if (points.every(({ value }) => value === 0))
    return <Center h={props.h} c="dimmed">{t`Nothing to chart in this period.`}</Center>;
  return (
    <figure dir="ltr" aria-label={label} className="chart">
      {bars ? (
        <BarChart
          {...props}
          barChartProps={room}
          yAxisProps={{ width: 'auto', tickCount: 4, tickFormatter: (value) => inOwnOrder(rounded.format(value)) }}
        />
      ) : (
        <AreaChart
          {...props}
          areaChartProps={room}
          withDots={false}
          curveType="linear"
          yAxisProps={{ width: 'auto', domain: ['auto', 'auto'] }}
        />
      )}
    </figure>
  );
}
