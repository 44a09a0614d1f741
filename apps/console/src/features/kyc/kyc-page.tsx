import { tehranDay } from '@goldsilver/domain/calendar';
import { useLingui } from '@lingui/react/macro';
import { Button } from '@mantine/core';
import { CheckCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { Empty, type Item, List, Loaded, Page } from '~/ui';
import { Review } from './review';

const MOST_AT_HAND = 200;

export function KycPage(): ReactNode {
  const { t } = useLingui();
  const backlog = useGet('/operator/attention').data?.queues.find(({ name }) => name === 'kyc');
  // The list comes newest first, so a queue too long for one page is worked from its oldest day.
  const to = backlog?.oldestAt && backlog.count > MOST_AT_HAND ? tehranDay(new Date(backlog.oldestAt)) : undefined;
  const queue = useGet('/operator/kyc', {
    query: { state: 'pending', limit: MOST_AT_HAND, to },
    refetchInterval: POLL_MS,
  });
  const waiting = (queue.data?.items ?? []).toReversed() as Item[];
  const [chosenId, choose] = useState('');
  // The review on screen stays put while others arrive, so that a key press decides the one that was read.
  // Ids sort by time, so once it is decided, the one after it comes up.
  const review = waiting.find(({ id }) => id >= chosenId) ?? waiting[0];
  if (review && review.id !== chosenId) choose(review.id);
  const step = (by: number): void =>
    choose(waiting.at((waiting.findIndex(({ id }) => id === chosenId) + by) % waiting.length)?.id ?? '');

  function open(id: string): void {
    choose(id);
    scrollTo({ top: 0 });
  }

  return (
    <Page title={t`Identity reviews`} about={t`The oldest comes first. Each viewing of a photo is logged.`}>
      <Loaded query={queue}>
        {({ columns }) =>
          review ? (
            <Review columns={columns} item={review} onStep={step} />
          ) : (
            <Empty icon={CheckCheck} testId="queue-empty">{t`No one is waiting.`}</Empty>
          )
        }
      </Loaded>
      <List
        url="/operator/kyc"
        omit={['birthDate']}
        actions={({ id }) =>
          waiting.some((item) => item.id === id) && (
            <Button onClick={() => open(id)} data-testid="open-review">{t`Review`}</Button>
          )
        }
      />
    </Page>
  );
}
