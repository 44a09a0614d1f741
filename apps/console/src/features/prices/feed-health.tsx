import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { Figures, Loaded, Mark, Panel, useFormat, useMetalNames, Warning } from '~/ui';

function FeedState({
  price,
  paused,
}: {
  price?: { stale: boolean; marketClosed: boolean };
  paused: boolean;
}): ReactNode {
  const { t } = useLingui();
  if (paused) return <Mark tone="waiting">{t`Paused`}</Mark>;
  if (!price || price.stale) return <Mark tone="bad">{t`Stale`}</Mark>;
  return <Mark tone="good">{price.marketClosed ? t`Our own quote` : t`Live`}</Mark>;
}

export function FeedHealth(): ReactNode {
  const { t } = useLingui();
  const [{ figure, moment }, metalNames] = [useFormat(), useMetalNames()];
  const prices = useGet('/prices', { refetchInterval: POLL_MS }).data?.items;
  const sources: Record<string, string> = {
    console: t`Typed in the console`,
    push: t`Sent by our own system`,
    brsapi: 'BrsApi',
    navasan: t`Navasan`,
  };
  return (
    <Panel title={t`Price feeds`} testId="feeds">
      <Loaded query={useGet('/operator/prices', { refetchInterval: POLL_MS })}>
        {({ feeds, held }) => (
          <>
            <Figures
              head={[t`Metal`, t`Source`, t`Customer buys at`, t`Customer sells at`, t`Last price`, t`State`]}
              rows={feeds.map(({ metal, source }) => {
                const price = prices?.find((item) => item.metal === metal);
                const paused = held.some((row) => row.metal === metal);
                return [
                  metalNames[metal],
                  sources[source],
                  price && figure(price.buy),
                  price && figure(price.sell),
                  price && moment(price.at),
                  prices && <FeedState key="state" price={price} paused={paused} />,
                ];
              })}
            />
            {feeds
              .filter(({ source, problem }) => problem && source !== 'console')
              .map(({ metal, problem }) => {
                const name = metalNames[metal];
                return (
                  <Warning key={metal} testId="feed-problem">
                    {t`${name}: the feed gave no new price.`}
                    <Text size="xs" c="dimmed">
                      <bdi>{problem}</bdi>
                    </Text>
                  </Warning>
                );
              })}
          </>
        )}
      </Loaded>
    </Panel>
  );
}
