import { formatPercent, moneyFigure, unitNames } from '@goldsilver/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { type Colour, radius, space, type typeScale, useColours } from './theme';
import { useFormat } from './use-format';

function signColour(figure: string): Colour {
  return figure.startsWith('-') ? 'loss' : /[1-9]/.test(figure) ? 'gain' : 'muted';
}

interface MoneyProps {
  rial: bigint | string | number;
  size?: keyof typeof typeScale;
  /** A gain or loss, with its sign and colour. */
  signed?: boolean;
  onPlate?: boolean;
  testID?: string;
}

/** A bold figure and a quiet unit. A long figure steps down in size rather than being cut. */
export function Money({ rial, size = 'body', signed, onPlate, testID }: MoneyProps): ReactNode {
  const { language, unit } = useFormat();
  const figure = moneyFigure(BigInt(rial), language, unit, signed);
  return (
    <Text
      testID={testID}
      bold
      size={size === 'figure' && figure.length > 13 ? 'title' : size}
      colour={onPlate ? 'onPlate' : signed ? signColour(String(rial)) : 'ink'}
      maxFontSizeMultiplier={size === 'figure' ? 1.2 : undefined}
    >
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

export function Badge({ label, tone, testID }: { label: string; tone: Tone; testID?: string }): ReactNode {
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        backgroundColor: useColours().sunken,
        borderRadius: radius.control / 2,
        paddingHorizontal: space.s,
      }}
    >
      <Text testID={testID} size="small" bold colour={toneColours[tone]}>
        {label}
      </Text>
    </View>
  );
}
