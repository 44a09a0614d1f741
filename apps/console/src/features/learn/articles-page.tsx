import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, fileBody, type Item, List, Page } from '~/ui';

function SaveArticle({ item }: { item?: Item }): ReactNode {
  const { t } = useLingui();
  return (
    <Action
      wide
      main={!item}
      submit={t`Save`}
      testId={item ? 'edit' : 'add'}
      label={item ? t`Edit` : t`Write an article`}
      fields={{
        titleFa: { label: t`Persian title`, initial: item?.titleFa },
        titleEn: { label: t`English title`, initial: item?.titleEn },
        bodyFa: { label: t`Persian text`, kind: 'long', initial: item?.bodyFa },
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
              submit={t`Save`}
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
