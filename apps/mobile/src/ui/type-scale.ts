// The page's first prices use this too, before the app has loaded, so it imports nothing.

/** `doubled` is the size at 200% text: as on iOS and Android, type that is already large grows less. */
const typeScale = {
  caption: { fontSize: 13, lineHeight: 20, doubled: 26 },
  small: { fontSize: 15, lineHeight: 24, doubled: 30 },
  body: { fontSize: 17, lineHeight: 28, doubled: 34 },
  heading: { fontSize: 20, lineHeight: 32, doubled: 36 },
  title: { fontSize: 26, lineHeight: 38, doubled: 40 },
  figure: { fontSize: 34, lineHeight: 46, doubled: 46 },
};
export type TextSize = keyof typeof typeScale;
export const textSizes = Object.keys(typeScale) as TextSize[];

/** A screen's title grows no further, since it never scrolls away. */
export const MOST_TITLE_SCALE = 1.25;

export function combinedScale(chosen: number, ofDevice: number): number {
  return Math.min(2, chosen * Math.max(1, ofDevice));
}

export function fontSizeAt(size: TextSize, textScale: number): number {
  const { fontSize, doubled } = typeScale[size];
  return Math.round(fontSize + (doubled - fontSize) * (textScale - 1));
}

/** The space between lines grows more slowly than the type, or large text would leave few words on a screen. */
export function metrics(size: TextSize, fontSize: number): { fontSize: number; lineHeight: number } {
  return {
    fontSize,
    lineHeight: Math.round(typeScale[size].lineHeight + 1.25 * (fontSize - typeScale[size].fontSize)),
  };
}

/** True when large text leaves room for only a few words on a line, so that ornaments and columns must give way. */
export function isCrowded(width: number, textScale: number): boolean {
  return width / textScale <= 260;
}
