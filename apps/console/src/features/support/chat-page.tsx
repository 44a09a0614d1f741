import { useLingui } from '@lingui/react/macro';
import { Anchor, Button, Grid, Group, NavLink, Paper, Stack, Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import { type ReactNode, useState } from 'react';
import { api, useGet } from '~/api/client';
import { AccountSummary } from '~/features/customers/account-summary';
import { Action, Form, type Item, Loaded, Page, Panel, useFilters, useFormat } from '~/ui';

const CHAT_POLL_MS = 1_000;

function Conversation({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const [draft, setDraft] = useState('');
  const messages =
    useGet('/operator/chat/{id}', { path: { id }, query: { limit: 200 }, refetchInterval: CHAT_POLL_MS }).data?.items ??
    [];
  const replies = (useGet('/operator/replies').data?.items ?? []) as Item[];
  return (
    <Stack gap="xs">
      <Paper
        p="sm"
        h="48vh"
        tabIndex={0}
        style={{ display: 'flex', flexDirection: 'column-reverse', gap: 8, overflowY: 'auto' }}
      >
        {messages.map(({ id: key, text, fromOperator, sentAt }) => (
          <Paper
            key={key}
            p="xs"
            maw="80%"
            bg={fromOperator ? 'var(--ground)' : undefined}
            style={{ alignSelf: fromOperator ? 'end' : 'start' }}
            data-testid={fromOperator ? 'reply' : 'message'}
          >
            <Text size="sm" dir="auto" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
              {text}
            </Text>
            <Text size="xs" c="dimmed">
              {moment(sentAt)}
            </Text>
          </Paper>
        ))}
      </Paper>
      <Form
        key={draft}
        label={t`Send`}
        fields={{ text: { label: t`Reply`, kind: 'long', initial: draft } }}
        send={(body) => api.post('/operator/chat/{id}', { path: { id }, body })}
        onDone={() => setDraft('')}
      />
      <Panel
        title={t`Saved replies`}
        tools={
          <Action
            testId="save-reply"
            label={t`Add`}
            fields={{ text: { label: t`Reply`, kind: 'long' } }}
            send={(body) => api.post('/operator/replies', { body })}
          />
        }
      >
        {replies.map((reply) => (
          <Group key={reply.id} wrap="nowrap" gap="xs">
            <Button
              flex={1}
              size="compact-sm"
              fw={400}
              justify="start"
              onClick={() => setDraft(reply.text ?? '')}
              data-testid="saved-reply"
            >
              {reply.text?.slice(0, 70)}
            </Button>
            <Action
              testId="remove-reply"
              label={t`Remove`}
              send={() => api.delete('/operator/replies/{id}', { path: { id: reply.id } })}
            />
          </Group>
        ))}
      </Panel>
    </Stack>
  );
}

export function ChatPage(): ReactNode {
  const { t } = useLingui();
  const [{ figure }, [{ customer: id = '' }, setFilters]] = [useFormat(), useFilters()];
  const customer = useGet('/operator/customers/{id}', { path: { id }, enabled: id !== '' }).data;
  return (
    <Page title={t`Chat`}>
      <Grid>
        <Grid.Col span={{ base: 12, md: 3 }}>
          <Paper>
            <Loaded query={useGet('/operator/chat', { query: { limit: 200 }, refetchInterval: CHAT_POLL_MS })}>
              {({ items }) =>
                items.length === 0 ? (
                  <Text p="md" c="dimmed">{t`Nothing here.`}</Text>
                ) : (
                  items.map(({ customerId, fullName, text, unread, state }) => (
                    <NavLink
                      key={customerId}
                      component="button"
                      bg={customerId === id ? 'var(--ground)' : undefined}
                      fw={state === 'waiting' ? 700 : 400}
                      label={fullName}
                      description={text}
                      rightSection={unread !== '0' && figure(unread ?? 0)}
                      onClick={() => setFilters({ customer: customerId ?? '' })}
                      data-testid="conversation"
                    />
                  ))
                )
              }
            </Loaded>
          </Paper>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }}>{id ? <Conversation key={id} id={id} /> : null}</Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          {customer ? (
            <Stack>
              <AccountSummary customer={customer} />
              <Anchor component={Link} to={`/customers/${id}`}>{t`More details`}</Anchor>
            </Stack>
          ) : null}
        </Grid.Col>
      </Grid>
    </Page>
  );
}
