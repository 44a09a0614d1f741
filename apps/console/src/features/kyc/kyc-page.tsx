import { useLingui } from '@lingui/react/macro';
import { Button, Image, Kbd, SimpleGrid, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, POLL_MS, useGet } from '~/api/client';
import { Action, Cell, Facts, type Item, List, Loaded, Page, Panel, useCommonFields, useFormat } from '~/ui';

/** Each fetch is logged as a viewing, so a photo is fetched once. */
function Photo({ id, kind, label }: { id: string; kind: 'idCard' | 'selfie'; label: string }): ReactNode {
  const { t } = useLingui();
  const photo = useQuery({
    queryKey: ['photo', id, kind],
    queryFn: async () =>
      URL.createObjectURL(
        await (await api.send('get', '/operator/kyc/{id}/photos/{kind}', { path: { id, kind } })).blob(),
      ),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <div>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      {photo.isError ? (
        <Text size="sm">{t`No photo.`}</Text>
      ) : (
        photo.data && (
          <a href={photo.data} target="_blank" rel="noreferrer">
            <Image src={photo.data} alt={label} mah={300} fit="contain" radius="md" data-testid={`photo-${kind}`} />
          </a>
        )
      )}
    </div>
  );
}

export function KycPage(): ReactNode {
  const { t } = useLingui();
  const [{ text }, { reason }] = [useFormat(), useCommonFields()];
  const queue = useGet('/operator/kyc', {
    query: { state: 'pending', limit: 200 } as object,
    refetchInterval: POLL_MS,
  });
  const waiting = (queue.data?.items ?? []).toReversed() as Item[];
  const [chosenId, choose] = useState<string>();
  const review = waiting.find(({ id }) => id === chosenId) ?? waiting[0];
  // The review on screen stays put while others arrive, so that a key press decides the one that was read.
  if (review && review.id !== chosenId) choose(review.id);
  const next = (): void => choose(waiting[(waiting.findIndex(({ id }) => id === chosenId) + 1) % waiting.length]?.id);
  useHotkeys([['KeyJ', next, { usePhysicalKeys: true }]]);

  const tools = review && (
    <>
      <Action
        key={`verify ${review.id}`}
        main
        hotkey="V"
        testId="verify"
        label={t`Verify`}
        question={review.fullName ?? ''}
        send={() => api.post('/operator/kyc/{id}/verify', { path: { id: review.id } })}
      />
      <Action
        key={`reject ${review.id}`}
        hotkey="R"
        testId="reject"
        label={t`Reject`}
        fields={{ reason: { ...reason, hint: t`The customer sees this.` } }}
        send={(body) => api.post('/operator/kyc/{id}/reject', { path: { id: review.id }, body })}
      />
      <Button size="compact-sm" onClick={next} rightSection={<Kbd size="xs">J</Kbd>}>{t`Next`}</Button>
    </>
  );
  return (
    <Page title={t`Identity reviews`}>
      <Loaded query={queue}>
        {({ columns }) =>
          review ? (
            <Panel title={review.fullName ?? ''} tools={tools} testId="review">
              <SimpleGrid cols={{ base: 1, md: 3 }}>
                <Facts
                  rows={columns
                    .filter(({ key }) => review[key])
                    .map((column) => [
                      text(column.label),
                      <Cell key={column.key} column={column} value={review[column.key]} />,
                    ])}
                />
                <Photo id={review.id} kind="idCard" label={t`ID card`} />
                <Photo id={review.id} kind="selfie" label={t`A selfie`} />
                {review.earlierReviewId ? (
                  <Photo id={review.earlierReviewId} kind="selfie" label={t`The selfie that opened the account`} />
                ) : null}
              </SimpleGrid>
            </Panel>
          ) : (
            <Text c="dimmed" data-testid="queue-empty">{t`No one is waiting.`}</Text>
          )
        }
      </Loaded>
      <List
        url="/operator/kyc"
        actions={({ id, state }) =>
          state === 'pending' && (
            <Button size="compact-sm" onClick={() => choose(id)} data-testid="open-review">{t`Review`}</Button>
          )
        }
      />
    </Page>
  );
}
