import { useLingui } from '@lingui/react/macro';
import { Box, Grid, Group, Paper, Stack, Text, UnstyledButton } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { AccountSummary } from '~/features/customers/account-summary';
import { Empty, ExportButtons, Loaded, Mark, Pills, useFilters } from '~/ui';
import { CHAT_POLL_MS, Conversation } from './conversation';

function Conversations(): ReactNode {
  const { t } = useLingui();
  const [{ customer, state }, setFilters] = useFilters();
  const query = { limit: 200, state: state ? ('waiting' as const) : undefined };
  return (
    <Loaded query={useGet('/operator/chat', { query, refetchInterval: CHAT_POLL_MS })}>
      {({ items }) =>
        items.length === 0 ? (
          <Empty>{t`No one is waiting.`}</Empty>
        ) : (
          <Paper mah={{ base: 200, lg: '70vh' }} style={{ overflowY: 'auto' }}>
            {items.map((item) => (
              <UnstyledButton
                key={item.customerId}
                className="ruled"
                w="100%"
                px="sm"
                py={8}
                ta="start"
                aria-current={item.customerId === customer}
                onClick={() => setFilters({ customer: item.customerId ?? '' })}
                data-testid="conversation"
              >
                <Box flex={1} miw={0}>
                  <Text truncate fw={item.unread === '0' ? 400 : 700}>
                    <bdi>{item.fullName}</bdi>
                  </Text>
                  <Text size="xs" c="dimmed" truncate dir="auto" w="fit-content" maw="100%">
                    {item.text}
                  </Text>
                </Box>
                {item.state === 'waiting' && <Mark tone="waiting">{t`Waiting`}</Mark>}
              </UnstyledButton>
            ))}
          </Paper>
        )
      }
    </Loaded>
  );
}

export function Inbox(): ReactNode {
  const { t } = useLingui();
  const [{ customer: id = '', state = '' }, setFilters] = useFilters();
  const customer = useGet('/operator/customers/{id}', { path: { id }, enabled: id !== '' }).data;
  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <Pills
          label={t`State`}
          choices={{ '': t`All`, waiting: t`Waiting` }}
          value={state}
          onChange={(next) => setFilters({ state: next })}
          testId="state"
        />
        <Group gap={6}>
          <ExportButtons path="/operator/chat" query={{ state }} />
        </Group>
      </Group>
      <Grid columns={24}>
        <Grid.Col span={{ base: 24, lg: 6 }}>
          <Conversations />
        </Grid.Col>
        <Grid.Col span={{ base: 24, lg: id ? 11 : 18 }}>
          {id ? (
            <Conversation key={id} id={id} name={customer?.fullName ?? t`Customer`} />
          ) : (
            <Empty icon={MessageCircle}>{t`Choose a conversation to read and answer it.`}</Empty>
          )}
        </Grid.Col>
        {customer ? (
          <Grid.Col span={{ base: 24, lg: 7 }}>
            <Stack>
              <AccountSummary customer={customer} />
            </Stack>
          </Grid.Col>
        ) : null}
      </Grid>
    </Stack>
  );
}
