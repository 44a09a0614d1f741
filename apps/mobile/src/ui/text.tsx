import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps } from 'react-native';
import { type Colour, typeScale, useColours, useDirection } from './theme';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  colour?: Colour;
  bold?: boolean;
  centre?: boolean;
  /** Takes the spare width of its row, and wraps. */
  fill?: boolean;
}

/** Left to itself, text that starts with a digit or a Latin letter would take the wrong side in Persian. */
export function Text({ size = 'body', colour = 'ink', bold, centre, fill, style, ...props }: Props): ReactNode {
  const [colours, direction] = [useColours(), useDirection()];
  return (
    <NativeText
      {...props}
      {...{ dir: direction }}
      style={[
        typeScale[size],
        {
          color: colours[colour],
          fontFamily: bold ? 'VazirmatnBold' : 'Vazirmatn',
          fontVariant: ['tabular-nums'],
          writingDirection: direction,
          flexShrink: 1,
        },
        // A phone mirrors "left" under a right-to-left root.
        Platform.OS !== 'web' && { textAlign: 'left' },
        centre && { textAlign: 'center' },
        fill && { flexGrow: 1 },
        style,
      ]}
    />
  );
}

export function Hint(props: Props): ReactNode {
  return <Text size="small" colour="muted" {...props} />;
}
