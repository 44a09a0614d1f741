import { Badge, Button, type CSSVariablesResolver, createTheme, Modal, Paper } from '@mantine/core';

export const theme = createTheme({
  fontFamily: 'Vazirmatn, system-ui, sans-serif',
  primaryColor: 'gold',
  primaryShade: 5,
  autoContrast: true,
  black: '#16202E',
  white: '#FFFDF9',
  defaultRadius: 'md',
  colors: {
    gold: [
      '#FBF4E0',
      '#F6E7BE',
      '#F0D795',
      '#EAC364',
      '#E6BA50',
      '#E2B13C',
      '#D3A028',
      '#A87C12',
      '#7D5A06',
      '#5C4204',
    ],
    dark: [
      '#F3EFE6',
      '#C3C9D3',
      '#A9B0BC',
      '#7C8696',
      '#323A47',
      '#262C37',
      '#232C3B',
      '#1B2029',
      '#12151B',
      '#0B0F16',
    ],
  },
  components: {
    Paper: Paper.extend({ defaultProps: { withBorder: true } }),
    Badge: Badge.extend({ defaultProps: { variant: 'default', radius: 'sm', tt: 'none', size: 'lg' } }),
    Button: Button.extend({ defaultProps: { variant: 'default' } }),
    Modal: Modal.extend({ defaultProps: { centered: true, closeOnClickOutside: false } }),
  },
});

export const colours: CSSVariablesResolver = () => ({
  variables: { '--plate': '#16202E' },
  light: {
    '--ground': '#F6F2EA',
    '--gain': '#17694A',
    '--mantine-color-error': '#AE2E24',
    '--mantine-color-dimmed': '#565E6B',
    '--mantine-color-placeholder': '#565E6B',
    '--mantine-color-anchor': '#7D5A06',
    '--mantine-color-gray-3': '#DDD5C4',
  },
  dark: {
    '--ground': '#12151B',
    '--gain': '#63CFA0',
    '--mantine-color-error': '#FF9388',
    '--mantine-color-placeholder': '#A9B0BC',
    '--mantine-color-anchor': '#EAC364',
  },
});
