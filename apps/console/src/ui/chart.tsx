import '@mantine/charts/styles.css';
import { BarChart, LineChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { useFormat } from './use-format';

/** Time runs left to right in both languages. */
export function Chart({
  label,
  points,
  bars,
}: {
  label: string;
  points: { at: string; value: number }[];
  bars?: boolean;
}): ReactNode {
  const { figure, language } = useFormat();
  // A Persian date keeps its own order on an axis that runs left to right.
  const data = points.map(({ at, value }) => ({ value, at: language === 'fa' ? `\u2067${at}\u2069` : at }));
  const props = {
    h: 190,
    data,
    dataKey: 'at',
    series: [{ name: 'value', label, color: 'gold.7' }],
    valueFormatter: figure,
    xAxisProps: { minTickGap: 60 },
    gridAxis: 'x' as const,
  };
  return (
    <div dir="ltr">
      {bars ? (
        <BarChart {...props} yAxisProps={{ width: 110 }} />
      ) : (
        <LineChart
          {...props}
          withDots={false}
          curveType="linear"
          yAxisProps={{ width: 90, domain: ['auto', 'auto'] }}
        />
      )}
    </div>
  );
}
