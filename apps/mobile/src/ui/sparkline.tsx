import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { chartRange } from './chart-range';
import { Directed } from './layout';
import { type Colour, useColours } from './theme';

interface Props {
  /** Drawn on one scale. The first is filled, and the others are dashed. */
  lines: { values: number[]; colour: Colour }[];
  /** Starts the scale at zero, so that a small change looks small. */
  fromZero?: boolean;
  height: number;
  label: string;
  testID?: string;
}

/** Plain SVG, so that Home does not load the chart library. Time runs left to right in both languages. */
export function Sparkline({ lines, fromZero, height, label, testID }: Props): ReactNode {
  const colours = useColours();
  const all = lines.flatMap(({ values }) => values);
  const { min, max } = chartRange(fromZero ? [0, ...all] : all);
  const y = (value: number): string => (max === min ? 50 : 92 - ((value - min) / (max - min)) * 84).toFixed(1);
  const pathOf = (values: number[]): string =>
    (values.length === 1 ? [...values, ...values] : values)
      .map((value, index, { length }) => `${index ? 'L' : 'M'}${((index / (length - 1)) * 100).toFixed(1)} ${y(value)}`)
      .join('');
  const [first] = lines;
  return (
    <Directed direction="ltr" role="img" aria-label={label} testID={testID} style={{ height }}>
      <Svg width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
        {first?.values.length ? (
          <Path d={`${pathOf(first.values)}V100H0z`} fill={colours[first.colour]} fillOpacity={0.1} />
        ) : null}
        {lines.map(({ values, colour }, index) => (
          <Path
            key={colour}
            d={pathOf(values)}
            fill="none"
            stroke={colours[colour]}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeDasharray={index ? '5 4' : undefined}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </Directed>
  );
}
