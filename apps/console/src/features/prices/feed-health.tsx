import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { Facts, Loaded, Panel, useFormat } from '~/ui';

export function FeedHealth(): ReactNode {
  const { t } = useLingui();
  const { figure, moment } = useFormat();
  const prices = useGet('/prices', { refetchInterval: POLL_MS }).data?.items;
  return (
    <Panel title={t`Price feeds`} testId="feeds">
      <Loaded query={useGet('/operator/prices', { refetchInterval: POLL_MS })}>
        {({ feeds }) => (
          <Facts
            head={[t`Metal`, t`Source`, t`Buy`, t`Sell`, t`Time`, t`State`]}
            rows={feeds.map(({ metal, source, problem }) => {
              const price = prices?.find((item) => item.metal === metal);
              const fault = (source !== 'console' && problem) || (price?.stale !== false && t`Stale`);
              const state = (
                <Text key="state" size="sm" c={fault ? 'var(--mantine-color-error)' : 'var(--gain)'}>
                  {fault || (price?.marketClosed ? t`Our own quote` : t`Live`)}
                </Text>
              );
              return [
                metal === 'gold' ? t`Gold` : t`Silver`,
                source,
                price && figure(price.buy),
                price && figure(price.sell),
                price && moment(price.at),
                state,
              ];
            })}
          />
        )}
      </Loaded>
    </Panel>
  );
}
