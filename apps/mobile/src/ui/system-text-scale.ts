import { PixelRatio } from 'react-native';

export function systemTextScale(): number {
  return PixelRatio.getFontScale();
}
