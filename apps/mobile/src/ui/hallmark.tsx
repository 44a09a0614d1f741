import type { Metal } from '@goldsilver/domain/money';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useGet } from '~/api/hooks';
import { Padded } from './layout';
import { Text, WidthTaken } from './text';
import { radius, space, useColours, useCrowded, useLook } from './theme';
import { fontSizeAt } from './type-scale';
import { useFormat } from './use-format';

/** The chamfered octagon of an assay stamp, around whatever it holds. */
export function Stamp({
  metal = 'gold',
  size = 48,
  children,
}: {
  metal?: Metal;
  size?: number;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path d="M12 2h24l10 10v24L36 46H12L2 36V12z" fill={colours[metal]} />
          <Path d="M13.5 5.5h21l8 8v21l-8 8h-21l-8-8v-21z" fill="none" stroke={colours.onGold} strokeOpacity={0.4} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function Hallmark({ metal }: { metal: Metal }): ReactNode {
  const { digits } = useFormat();
  const fineness = useGet('/vault/fineness').data?.[metal];
  return (
    <Stamp metal={metal}>
      <Text bold size="small" colour="onGold" maxFontSizeMultiplier={1}>
        {fineness ? digits(fineness) : ''}
      </Text>
    </Stamp>
  );
}

/** Interlaced waves, as engraved on a banknote. */
const guilloche = Array.from({ length: 9 }, (_line, line) =>
  Array.from(
    { length: 81 },
    (_point, point) =>
      `${point ? 'L' : 'M'}${point * 5} ${(22 + 13 * Math.sin(point / 5 + line * 0.7) * Math.cos(point / 17 + line / 6)).toFixed(1)}`,
  ).join(''),
).join('');

const EMS_A_UNIT = 3;

/** The one dark panel of a screen, for the figure that the screen is about. */
export function Plate({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { plate, gold } = useColours();
  const unitWidth = EMS_A_UNIT * fontSizeAt('small', useLook().textScale);
  // The figure leaves room for its unit, unless large text would then make it too small.
  const taken = use(WidthTaken) + (useCrowded() ? 0 : unitWidth);
  return (
    <View style={{ backgroundColor: plate, borderRadius: radius.section, overflow: 'hidden' }}>
      <Padded gap="xs" style={{ paddingBottom: 0, paddingTop: space.l }}>
        <Text size="small" colour="onPlateMuted">
          {label}
        </Text>
        <WidthTaken value={taken}>{children}</WidthTaken>
      </Padded>
      <View aria-hidden>
        <Svg width="100%" height={40} viewBox="0 0 400 40" preserveAspectRatio="none">
          <Path d={guilloche} fill="none" stroke={gold} strokeOpacity={0.5} strokeWidth={0.5} />
        </Svg>
      </View>
    </View>
  );
}
