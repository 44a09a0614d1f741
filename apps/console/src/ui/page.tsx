import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Section {
  title: string;
  tools?: ReactNode;
  children: ReactNode;
}

export function Page({ title, about, tools, children }: Section & { about?: string }): ReactNode {
  return (
    <Stack>
      <title>{title}</title>
      <Group justify="space-between" gap="xs">
        <div>
          <Title order={1} size="h3">
            {title}
          </Title>
          {about ? <Text c="dimmed">{about}</Text> : null}
        </div>
        <Group gap="xs">{tools}</Group>
      </Group>
      {children}
    </Stack>
  );
}

export function Panel({ title, tools, children, testId }: Section & { testId?: string }): ReactNode {
  return (
    <Paper component="section" px="md" py="sm" miw={0} data-testid={testId}>
      <Group justify="space-between" gap="xs" mih={30} mb={4}>
        <Title order={2} size="h5">
          {title}
        </Title>
        <Group gap="xs">{tools}</Group>
      </Group>
      <Stack gap="xs">{children}</Stack>
    </Paper>
  );
}
