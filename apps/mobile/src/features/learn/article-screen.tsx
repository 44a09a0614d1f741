import { useLingui } from '@lingui/react/macro';
import { lazy, type ReactNode, Suspense } from 'react';
import { serverUrl } from '~/api/client';
import { useGet } from '~/api/hooks';
import { Heading, Loaded, Screen, Text, useId } from '~/ui';

const Video = lazy(() => import('./video'));

export function ArticleScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Learn`}>
      <Loaded query={useGet('/articles/{id}', { path: { id: useId() } })}>
        {({ title, body, videoUrl }) => (
          <>
            <Heading size="title">{title}</Heading>
            {videoUrl ? (
              <Suspense>
                <Video url={serverUrl + videoUrl} />
              </Suspense>
            ) : null}
            <Text selectable testID="article-body">
              {body}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
