import { useLingui } from '@lingui/react/macro';
import { Button, Group, Paper, Skeleton, Stack, Text } from '@mantine/core';
import { Inbox, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

interface Message {
  children: ReactNode;
  tools?: ReactNode;
  testId?: string;
}

export function Warning({ children, tools, testId = 'failure' }: Message): ReactNode {
  return children ? (
    <Group className="warning" role="alert" gap="xs" data-testid={testId}>
      <TriangleAlert size={18} color="var(--loss)" />
      <Text component="div" flex="1 1 200px">
        {children}
      </Text>
      {tools ? (
        <Group gap={6} ms="auto">
          {tools}
        </Group>
      ) : null}
    </Group>
  ) : null;
}

export function Empty({
  icon: Icon = Inbox,
  children,
  tools,
  testId = 'empty',
}: Message & { icon?: LucideIcon }): ReactNode {
  return (
    <Paper p="xl" data-testid={testId}>
      <Stack align="center" gap="xs" c="dimmed">
        <Icon size={28} />
        <Text ta="center">{children}</Text>
        {tools}
      </Stack>
    </Paper>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** After a failure, what was last read stays on screen under the warning. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Warning tools={<Button onClick={() => refetch()} data-testid="retry">{t`Try again`}</Button>}>
        {error?.message}
      </Warning>
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Stack gap="xs" role="status" aria-label={t`Loading`} data-testid="loading">
          {['40%', '100%', '90%', '95%'].map((width) => (
            <Skeleton key={width} height={28} width={width} />
          ))}
        </Stack>
      )}
    </>
  );
}
