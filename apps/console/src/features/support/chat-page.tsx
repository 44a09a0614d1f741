import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, List, Page, PageTabs } from '~/ui';
import { Inbox } from './inbox';

function SavedReplies(): ReactNode {
  const { t } = useLingui();
  return (
    <List
      plain
      url="/operator/replies"
      tools={
        <Action
          main
          testId="save-reply"
          label={t`Add a reply`}
          fields={{ text: { label: t`Reply`, kind: 'long' } }}
          send={(body) => api.post('/operator/replies', { body })}
        />
      }
      actions={({ id }) => (
        <Action
          testId="remove-reply"
          label={t`Remove`}
          send={() => api.delete('/operator/replies/{id}', { path: { id } })}
        />
      )}
    />
  );
}

export function ChatPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Chat`}>
      <PageTabs
        tabs={[
          ['inbox', t`Conversations`, <Inbox key="inbox" />],
          ['replies', t`Saved replies`, <SavedReplies key="replies" />],
        ]}
      />
    </Page>
  );
}
