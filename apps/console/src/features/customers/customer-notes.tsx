import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, Panel, useFormat } from '~/ui';

export function CustomerNotes({ customer: { id, notes } }: { customer: Schemas['Customer'] }): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const add = (
    <Action
      testId="add-note"
      label={t`Add a note`}
      fields={{ text: { label: t`Note`, kind: 'long' } }}
      send={(body) => api.post('/operator/customers/{id}/notes', { path: { id }, body })}
    />
  );
  return (
    <Panel title={t`Notes`} testId="notes" tools={add}>
      <Box mah={210} py={4} tabIndex={0} style={{ overflowY: 'auto' }}>
        {notes.length === 0 && <Text c="dimmed">{t`No notes yet. Only operators see them.`}</Text>}
        {notes.map((note) => (
          <div key={note.id} className="ruled">
            <div>
              <bdi className="prose">{note.text}</bdi>
              <Text size="xs" c="dimmed">
                <bdi>{note.author}</bdi> – {moment(note.at)}
              </Text>
            </div>
          </div>
        ))}
      </Box>
    </Panel>
  );
}
