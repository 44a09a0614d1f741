import { useLingui } from '@lingui/react/macro';
import { Box, Flex, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Form, LinkButton, Loaded, Panel, useFormat } from '~/ui';

export const CHAT_POLL_MS = 1_000;

export function Conversation({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const messages = useGet('/operator/chat/{id}', {
    path: { id },
    query: { limit: 200 },
    refetchInterval: CHAT_POLL_MS,
  });
  const suggestions = useGet('/operator/replies').data?.items.map(({ text }) => text ?? '');
  return (
    <Panel title={name} tools={<LinkButton label={t`Customer's page`} to={`/customers/${id}`} testId="customer" />}>
      <Loaded query={messages}>
        {({ items }) => (
          <Flex
            direction="column-reverse"
            gap={8}
            h="40vh"
            role="log"
            aria-label={t`Chat`}
            tabIndex={0}
            style={{ overflowY: 'auto' }}
          >
            {items.length === 0 && <Text c="dimmed" m="auto">{t`No messages yet. You can write the first.`}</Text>}
            {items.map(({ id: key, text, fromOperator, sentAt }) => (
              <Box
                key={key}
                className="sunken"
                py={8}
                maw="85%"
                bg={fromOperator ? 'var(--gold-wash)' : undefined}
                style={{ alignSelf: fromOperator ? 'end' : 'start' }}
                data-testid={fromOperator ? 'reply' : 'message'}
              >
                <bdi className="prose">{text}</bdi>
                <Text fz={12} c="dimmed">
                  {moment(sentAt)}
                </Text>
              </Box>
            ))}
          </Flex>
        )}
      </Loaded>
      <Form
        label={t`Send`}
        fields={{ text: { label: t`Reply`, kind: 'long', suggestions, hint: t`Ctrl+Enter sends it.` } }}
        send={(body) => api.post('/operator/chat/{id}', { path: { id }, body })}
      />
    </Panel>
  );
}
