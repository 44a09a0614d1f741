import { Button, Group, Textarea, type TextareaProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props extends Omit<TextareaProps, 'value' | 'onChange'> {
  value: string;
  suggestions?: readonly string[];
  onChange(text: string): void;
}

/** Enter starts a new line, and Ctrl+Enter sends the form. */
export function LongInput({ suggestions = [], onChange, ...props }: Props): ReactNode {
  return (
    <div>
      <Textarea
        {...props}
        autosize
        minRows={3}
        maxRows={12}
        onChange={({ target }) => onChange(target.value)}
        onKeyDown={({ key, ctrlKey, metaKey, currentTarget }) =>
          key === 'Enter' && (ctrlKey || metaKey) && currentTarget.form?.requestSubmit()
        }
      />
      <Group gap={6} mt={suggestions.length > 0 ? 8 : 0}>
        {[...new Set(suggestions)].map((text) => (
          <Button
            key={text}
            className="pill suggestion"
            title={text}
            onClick={() => onChange(`${props.value} ${text}`.trimStart())}
            data-testid="suggestion"
          >
            <bdi>{text}</bdi>
          </Button>
        ))}
      </Group>
    </div>
  );
}
