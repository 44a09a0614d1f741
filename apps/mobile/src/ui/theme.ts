import { Appearance, Dimensions, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { usePreferences } from '~/state/preferences';
import { systemTextScale } from './system-text-scale';
import { combinedScale, isCrowded } from './type-scale';

const fixed = {
  gold: '#E2B13C',
  silver: '#B9C2CE',
  onGold: '#16202E',
  onPlate: '#FFFDF9',
  onPlateMuted: '#C3C9D3',
  scrim: '#0B0F16B3',
};

const light = {
  ...fixed,
  ground: '#F6F2EA',
  surface: '#FFFDF9',
  sunken: '#ECE6D9',
  line: '#DDD5C4',
  outline: '#857C69',
  ink: '#16202E',
  muted: '#565E6B',
  plate: '#16202E',
  goldText: '#7D5A06',
  silverText: '#4F5C6E',
  gain: '#17694A',
  loss: '#AE2E24',
};
const dark: typeof light = {
  ...fixed,
  ground: '#12151B',
  surface: '#1B2029',
  sunken: '#262C37',
  line: '#323A47',
  outline: '#7C8696',
  ink: '#F3EFE6',
  muted: '#A9B0BC',
  plate: '#232C3B',
  goldText: '#EAC364',
  silverText: '#C4CDD9',
  gain: '#63CFA0',
  loss: '#FF9388',
};

export type Colour = keyof typeof light;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { control: 10, section: 14 };
export const TARGET = 48;
export const COLUMN_WIDTH = 520;

/** What the customer and the device have decided about how things are drawn. */
export interface Look {
  colours: Record<Colour, string>;
  direction: 'rtl' | 'ltr';
  /** From 1 to 2. */
  textScale: number;
  /** Of the app's column. */
  width: number;
}

function currentLook(): Look {
  const { theme, language, textScale } = usePreferences.getState();
  return {
    colours: (theme === 'system' ? Appearance.getColorScheme() : theme) === 'dark' ? dark : light,
    direction: language === 'fa' ? 'rtl' : 'ltr',
    textScale: combinedScale(textScale, systemTextScale()),
    width: Math.min(COLUMN_WIDTH, Dimensions.get('window').width),
  };
}

/** One store, so that each text has one subscription: a list row holds many, and a slow phone must scroll it. */
export const useLook = create(currentLook);

function refreshLook(): void {
  const next = currentLook();
  if (!shallow(next, useLook.getState())) useLook.setState(next);
}
usePreferences.subscribe(refreshLook);
Appearance.addChangeListener(refreshLook);
Dimensions.addEventListener('change', refreshLook);

/** Styles that depend on the look, compiled once for each look. Inline ones are compiled again at each render. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (look: Look) => Styles,
): (look: Look) => Styles {
  const sheets = new WeakMap<Look, Styles>();
  return (look) => {
    const sheet = sheets.get(look) ?? StyleSheet.create(make(look));
    sheets.set(look, sheet);
    return sheet;
  };
}

export function useColours(): Look['colours'] {
  return useLook().colours;
}

export function useCrowded(): boolean {
  const { width, textScale } = useLook();
  return isCrowded(width, textScale);
}

export function useIsDark(): boolean {
  return useColours() === dark;
}

export function useDirection(): Look['direction'] {
  return useLook().direction;
}
