import { useLingui } from '@lingui/react/macro';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '~/ui';

/** The hallmark and the name, for a `plate` ground. */
export function Brand(): ReactNode {
  const { t } = useLingui();
  return (
    <Group gap="xs">
      <svg aria-hidden width={32} height={32} viewBox="0 0 32 32" color="var(--mantine-color-black)">
        <path d="M8 0h16l8 8v16l-8 8H8l-8-8V8z" fill="var(--mantine-color-gold-5)" />
        <path d="M9 2.5h14l6.5 6.5v14l-6.5 6.5H9L2.5 23V9z" fill="none" stroke="currentColor" strokeWidth={0.6} />
        <text x={16} y={20} textAnchor="middle" fontSize={11} fontWeight={700} fill="currentColor">
          {useFormat().figure(750)}
        </text>
      </svg>
      <Text fw={700} size="lg" c="gold.5">{t`Gold & Silver`}</Text>
    </Group>
  );
}
