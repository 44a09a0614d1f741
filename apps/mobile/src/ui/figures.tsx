import { formatPercent, moneyFigure, unitNames } from '@goldsilver/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { type Colour, radius, space, themed, useLook } from './theme';
import type { TextSize } from './type-scale';
import { useFormat } from './use-format';

function signColour(figure: string): Colour {
  return figure.startsWith('-') ? 'loss' : /[1-9]/.test(figure) ? 'gain' : 'muted';
}

interface MoneyProps {
  rial: bigint | string | number;
  size?: TextSize;
  /** A gain or loss, with its sign and colour. */
  signed?: boolean;
  onPlate?: boolean;
  testID?: string;
}

/** A bold figure and a quiet unit. */
export function Money({ rial, size = 'body', signed, onPlate, testID }: MoneyProps): ReactNode {
  const { language, unit } = useFormat();
  const figure = moneyFigure(BigInt(rial), language, unit, signed);
  return (
    <Text testID={testID} bold size={size} colour={onPlate ? 'onPlate' : signed ? signColour(String(rial)) : 'ink'}>
      {figure}
      <Text size="small" colour={onPlate ? 'onPlateMuted' : 'muted'}>{` ${unitNames[unit][language]}`}</Text>
    </Text>
  );
}

export function Change({ percent, testID }: { percent: string | null; testID?: string }): ReactNode {
  const { language } = useFormat();
  return percent === null ? null : (
    <Text testID={testID} size="small" bold colour={signColour(percent)}>
      {formatPercent(percent, language)}
    </Text>
  );
}

export type Tone = 'good' | 'bad' | 'waiting' | 'plain';
export const toneColours: Record<Tone, Colour> = { good: 'gain', bad: 'loss', waiting: 'goldText', plain: 'muted' };

const styles = themed(({ colours }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colours.sunken,
    borderRadius: radius.control / 2,
    paddingHorizontal: space.s,
  },
}));

export function Badge({ label, tone, testID }: { label: string; tone: Tone; testID?: string }): ReactNode {
  return (
    <View style={styles(useLook()).badge}>
      <Text testID={testID} size="small" bold colour={toneColours[tone]}>
        {label}
      </Text>
    </View>
  );
}
