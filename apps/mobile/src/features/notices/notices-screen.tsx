import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import { api, queries } from '~/api/client';
import { usePages } from '~/api/hooks';
import { Empty, Hint, Icon, inOwnOrder, PagedList, Row, Screen, Text, useFormat } from '~/ui';

export function NoticesScreen(): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const pages = usePages('/notices');
  const newest = pages.data?.pages[0]?.items.find(({ read }) => !read)?.id;
  useEffect(() => {
    // The list is not read again, so that the new ones stay marked while the customer is looking.
    if (newest)
      api.post('/notices/read', { body: { upTo: newest } }).then(
        () => queries.invalidateQueries({ queryKey: ['/notices/unread'] }),
        () => undefined,
      );
  }, [newest]);
  return (
    <Screen title={t`Notices`} scrolls={false}>
      <PagedList
        pages={pages}
        empty={
          <Empty
            icon="bell"
            title={t`No notices yet`}
            text={t`We tell you here whenever something happens to your account.`}
          />
        }
      >
        {({ title, body, link, read, createdAt }) => (
          <Row
            start={<Icon name={read ? 'bell' : 'ringing'} colour={read ? 'outline' : 'goldText'} />}
            label={title}
            to={link ?? undefined}
            testID="notice"
            hint={
              <>
                <Hint>{inOwnOrder(body)}</Hint>
                <Text size="caption" colour="muted">
                  {moment(createdAt)}
                </Text>
              </>
            }
          />
        )}
      </PagedList>
    </Screen>
  );
}
