import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, Platform, type TextProps } from 'react-native';
import { type Colour, type Look, space, themed, useLook } from './theme';
import { fontSizeAt, metrics, type TextSize, textSizes } from './type-scale';

interface Props extends TextProps {
  size?: TextSize;
  colour?: Colour;
  bold?: boolean;
  centre?: boolean;
  /** Takes the spare width of its row, and wraps. */
  fill?: boolean;
  /** Where it is not that of the app's language. */
  direction?: Look['direction'];
}

/** How much of the column's width a text cannot use. By default, the sides of the screen and of a section. */
export const WidthTaken = createContext(4 * space.l + 2);

const LONG_FIGURE = /[+−]?[\d۰-۹][\d۰-۹,٬.٫]{6,}/g;
/** Vazirmatn's bold tabular digits, with a separator to every three. */
const EMS_A_CHARACTER = { ltr: 0.52, rtl: 0.6 };

function longestFigure(children: ReactNode): number {
  const text = Array.isArray(children) ? children[0] : children;
  const figures = typeof text === 'string' && text.match(LONG_FIGURE);
  return figures ? Math.max(...figures.map(({ length }) => length)) : 0;
}

const styles = themed(({ direction }) => ({
  text: {
    fontFamily: 'Vazirmatn',
    fontVariant: ['tabular-nums'],
    writingDirection: direction,
    flexShrink: 1,
    // A phone mirrors "left" under a right-to-left root.
    ...(Platform.OS !== 'web' && { textAlign: 'left' }),
  },
  bold: { fontFamily: 'VazirmatnBold' },
  centre: { textAlign: 'center' },
  fill: { flexGrow: 1 },
}));
const inks = themed(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
const sizes = themed(({ textScale }) =>
  Object.fromEntries(textSizes.map((size) => [size, metrics(size, fontSizeAt(size, textScale))])),
);

/**
 * All text is sized here, and not by the platform, so that large text works in a browser too, and so that a text
 * shrinks just enough to keep a long amount on one line.
 */
export function Text({
  size = 'body',
  colour = 'ink',
  bold,
  centre,
  fill,
  direction: ownDirection,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props): ReactNode {
  const look = useLook();
  const { direction, textScale, width } = look;
  const sheet = styles(look);
  const fontSize = Math.min(
    fontSizeAt(size, Math.min(textScale, maxFontSizeMultiplier ?? textScale)),
    Math.floor((width - use(WidthTaken)) / (longestFigure(props.children) * EMS_A_CHARACTER[direction])),
  );
  return (
    <NativeText
      {...props}
      // Left to itself, text that starts with a digit or a Latin letter would take the wrong side in Persian.
      {...{ dir: ownDirection ?? direction }}
      allowFontScaling={false}
      style={[
        sheet.text,
        fontSize < fontSizeAt(size, textScale) ? metrics(size, fontSize) : sizes(look)[size],
        inks(look)[colour],
        bold && sheet.bold,
        centre && sheet.centre,
        fill && sheet.fill,
        ownDirection && { writingDirection: ownDirection },
        style,
      ]}
    />
  );
}

export function Hint(props: Props): ReactNode {
  return <Text size="small" colour="muted" {...props} />;
}

/** Of a part of a screen. */
export function Heading(props: Props): ReactNode {
  return <Text bold role="heading" aria-level={2} {...props} />;
}
