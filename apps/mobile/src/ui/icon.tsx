import type { ReactNode } from 'react';
import { View } from 'react-native';
import { icons } from './icon-set';
import { type Colour, useColours, useDirection } from './theme';

export type IconName = keyof typeof icons;

const POINTING: IconName[] = ['back', 'forward', 'send'];

export function Icon({
  name,
  colour = 'ink',
  size = 24,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const Glyph = icons[name];
  const mirrored = useDirection() === 'rtl' && POINTING.includes(name);
  return (
    <View aria-hidden style={mirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph color={useColours()[colour]} size={size} strokeWidth={1.75} />
    </View>
  );
}
