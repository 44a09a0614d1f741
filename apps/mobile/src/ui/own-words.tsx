import type { ComponentProps, ReactNode } from 'react';
import { Directed } from './layout';
import { Text } from './text';
import { type Look, useDirection } from './theme';

/** By the first letter. A text of only digits and signs has no direction of its own. */
export function directionOf(text: string): Look['direction'] | undefined {
  const letter = /([a-z])|[\u0621-\u064a\u0671-\u06d3]/i.exec(text);
  return letter ? (letter[1] ? 'ltr' : 'rtl') : undefined;
}

/** Keeps what a person wrote in its own order, where it is part of a sentence or lines up with the app's text. */
export function inOwnOrder(text: string): string {
  return `\u2068${text}\u2069`;
}

/** What a person wrote, which runs its own way whatever the app's language. */
export function OwnWords(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const ofApp = useDirection();
  const direction = directionOf(props.children) ?? ofApp;
  return (
    <Directed direction={direction}>
      <Text {...props} direction={direction} />
    </Directed>
  );
}
