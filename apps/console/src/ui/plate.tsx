import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Interlaced waves, as engraved on a banknote. */
const guilloche = Array.from(
  { length: 8 },
  (_, line) => `M${line * 15 - 120} 16q30 -26 60 0${'t60 0'.repeat(50)}`,
).join('');

/** The one dark panel of a page, for the figures that the page is about. */
export function Plate({ figures }: { figures: [label: string, figure: string, unit: string][] }): ReactNode {
  return (
    <div className="plate" data-testid="plate">
      <svg aria-hidden>
        <path d={guilloche} />
      </svg>
      {figures.map(([label, figure, unit]) => (
        <div key={label + unit}>
          <Text size="xs">{label}</Text>
          <Text className="whole">
            <b>{figure}</b> {unit}
          </Text>
        </div>
      ))}
    </div>
  );
}
