import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '~/state/preferences';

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

export const typeScale = {
  caption: { fontSize: 13, lineHeight: 20 },
  small: { fontSize: 15, lineHeight: 24 },
  body: { fontSize: 17, lineHeight: 28 },
  heading: { fontSize: 20, lineHeight: 32 },
  title: { fontSize: 26, lineHeight: 38 },
  figure: { fontSize: 34, lineHeight: 46 },
};

/** Listened to once: on the web, `useColorScheme` subscribes again at each render of each text. */
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useIsDark(): boolean {
  const [chosen, system] = [usePreferences(({ theme }) => theme), useSystemScheme().colorScheme];
  return (chosen === 'system' ? system : chosen) === 'dark';
}

export function useColours(): Record<Colour, string> {
  return useIsDark() ? dark : light;
}

export function useDirection(): 'rtl' | 'ltr' {
  return usePreferences(({ language }) => (language === 'fa' ? 'rtl' : 'ltr'));
}
