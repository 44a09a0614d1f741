import { useLingui } from '@lingui/react/macro';
import { Alert, Button, Group, Paper, Skeleton, Stack, Table, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export function Page({ title, tools, children }: { title: string; tools?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Stack>
      <title>{title}</title>
      <Group justify="space-between">
        <Title order={1} size="h3">
          {title}
        </Title>
        <Group gap="xs">{tools}</Group>
      </Group>
      {children}
    </Stack>
  );
}

export function Panel({
  title,
  tools,
  children,
  testId,
}: {
  title: string;
  tools?: ReactNode;
  children: ReactNode;
  testId?: string;
}): ReactNode {
  return (
    <Paper p="md" data-testid={testId}>
      <Group justify="space-between" mb="xs">
        <Title order={2} size="h5">
          {title}
        </Title>
        <Group gap="xs">{tools}</Group>
      </Group>
      <Stack gap="xs">{children}</Stack>
    </Paper>
  );
}

/** Labels and their values, with a header when there is more than one value to a label. */
export function Facts({ head, rows }: { head?: string[]; rows: ReactNode[][] }): ReactNode {
  return <Table data={{ head, body: rows }} />;
}

export function Warning({ children, testId = 'failure' }: { children: ReactNode; testId?: string }): ReactNode {
  return children ? (
    <Alert
      variant="default"
      py="xs"
      styles={{ root: { borderInlineStart: '4px solid var(--mantine-color-error)' } }}
      data-testid={testId}
    >
      {children}
    </Alert>
  ) : null;
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}): ReactNode {
  const { t } = useLingui();
  if (!query.error) return query.data === undefined ? <Skeleton height={120} /> : children(query.data);
  return (
    <>
      <Warning>
        <Group>
          {query.error.message}
          <Button size="xs" onClick={() => query.refetch()}>{t`Try again`}</Button>
        </Group>
      </Warning>
      {query.data === undefined ? null : children(query.data)}
    </>
  );
}
