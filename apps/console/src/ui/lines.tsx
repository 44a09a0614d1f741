import { useLingui } from '@lingui/react/macro';
import { Anchor, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

const LINE = /^([^:\n]{1,20}: )?(.+)$/gm;
const SHORT = { lines: 4, characters: 240 };

/** A record's facts, one to a line. A long one opens on request. */
export function Lines({ text }: { text: string }): ReactNode {
  const { t } = useLingui();
  const [whole, setWhole] = useState(false);
  const short = text.slice(0, SHORT.characters).split('\n', SHORT.lines).join('\n');
  return (
    <div className="lines">
      {[...(whole ? text : short).matchAll(LINE)].map(({ 1: label, 2: value, index }) => (
        <div key={index}>
          <Text span inherit c="dimmed">
            {label}
          </Text>
          <bdi>{value}</bdi>
        </div>
      ))}
      {short === text ? null : (
        <Anchor
          component="button"
          size="xs"
          aria-expanded={whole}
          onClick={() => setWhole(!whole)}
          data-testid="expand"
        >
          {whole ? t`Show less` : t`Show more`}
        </Anchor>
      )}
    </div>
  );
}
