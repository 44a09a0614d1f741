import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, fileBody, type Item, List, Page, useCommonFields } from '~/ui';

function SaveArticle({ item }: { item?: Item }): ReactNode {
  const { t } = useLingui();
  return (
    <Action
      main={!item}
      testId={item ? 'edit' : 'add'}
      label={item ? t`Edit` : t`Write an article`}
      fields={{
        titleFa: { label: t`Persian title`, initial: item?.titleFa },
        bodyFa: { label: t`Persian text`, kind: 'long', initial: item?.bodyFa },
        titleEn: { label: t`English title`, initial: item?.titleEn },
        bodyEn: { label: t`English text`, kind: 'long', initial: item?.bodyEn },
        published: { label: t`State`, initial: item?.published, choices: { true: t`Published`, false: t`Draft` } },
      }}
      send={(values) =>
        api.post('/operator/articles', { body: { ...values, id: item?.id, published: values.published === 'true' } })
      }
    />
  );
}

export function ArticlesPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Articles`} tools={<SaveArticle />}>
      <List
        url="/operator/articles"
        actions={(item) => (
          <>
            <SaveArticle item={item} />
            <Action
              testId="video"
              label={t`Video`}
              fields={{ file: { label: t`An MP4 of up to 20 MB`, kind: 'file' } }}
              send={({ file }) =>
                api.post('/operator/articles/{id}/video', { path: { id: item.id }, body: fileBody(file) })
              }
            />
          </>
        )}
      />
    </Page>
  );
}

export function SlotsPage(): ReactNode {
  const { t } = useLingui();
  const { date } = useCommonFields();
  const add = (
    <Action
      main
      testId="add"
      label={t`Open times`}
      fields={{ date, times: { label: t`Times`, kind: 'code', initial: '10:00, 11:00' } }}
      send={(body) => api.post('/operator/slots', { body })}
    />
  );
  return (
    <Page title={t`Consultations`} tools={add}>
      <List
        url="/operator/slots"
        actions={({ id, state }) => (
          <>
            {state === 'booked' && (
              <Action
                testId="done"
                label={t`Carried out`}
                send={() => api.post('/operator/slots/{id}', { path: { id }, body: { state: 'done' } })}
              />
            )}
            {state !== 'done' && (
              <Action
                testId="remove"
                label={t`Remove`}
                question={t`Whoever booked it is told.`}
                send={() => api.post('/operator/slots/{id}', { path: { id }, body: { state: 'cancelled' } })}
              />
            )}
          </>
        )}
      />
    </Page>
  );
}
