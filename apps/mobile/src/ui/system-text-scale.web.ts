/** Safari gives an iPhone's text size only to this font, which is 17 px by default. Other browsers ignore it. */
const IPHONE_FONT = '-apple-system-body';
document.documentElement.style.font = IPHONE_FONT;

const scale =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) /
  (CSS.supports('font', IPHONE_FONT) ? 17 : 16);

export function systemTextScale(): number {
  return scale;
}
