import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props<Choice extends string> {
  label: string;
  choices: Record<Choice, string>;
  value: string;
  onChange(choice: NoInfer<Choice>): void;
  testId: string;
}

/** One of a few choices, each a single press away. */
export function Pills<Choice extends string>({ label, choices, value, onChange, testId }: Props<Choice>): ReactNode {
  return (
    <Group gap={4} role="group" aria-label={label}>
      {(Object.keys(choices) as Choice[]).map((choice) => (
        <Button
          key={choice}
          className="pill"
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}
          data-testid={`${testId}-${choice || 'all'}`}
        >
          {choices[choice]}
        </Button>
      ))}
    </Group>
  );
}
