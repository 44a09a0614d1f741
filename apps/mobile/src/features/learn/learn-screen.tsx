import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { usePages } from '~/api/hooks';
import { Button, Empty, PagedList, Row, Screen } from '~/ui';

export function LearnScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      title={t`Learn`}
      scrolls={false}
      footer={<Button label={t`Book a free consultation`} to="/consultation" testID="book" />}
    >
      <PagedList pages={usePages('/articles')} empty={<Empty icon="learn" title={t`Nothing here yet`} />}>
        {({ id, title, kind }) => (
          <Row icon={kind === 'video' ? 'play' : 'learn'} label={title} to={`/learn/${id}`} testID={kind} />
        )}
      </PagedList>
    </Screen>
  );
}
