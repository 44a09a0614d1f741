import { metals } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { ImportButton, Page } from '~/ui';
import { FeedHealth } from './feed-health';
import { ActiveHalt, DeclareHalt } from './halts';
import { HeldPrice } from './held-price';
import { MetalPanel } from './metal-panel';

export function PricesPage(): ReactNode {
  const { t } = useLingui();
  const desk = useGet('/operator/prices', { refetchInterval: POLL_MS }).data;
  const tools = (
    <>
      <ImportButton label={t`Import history`} url="/operator/prices/import" />
      <DeclareHalt />
    </>
  );
  return (
    <Page title={t`Prices`} tools={tools}>
      {desk?.held.map((held) => (
        <HeldPrice key={held.id} {...held} />
      ))}
      {desk?.halts.map((halt) => (
        <ActiveHalt key={halt.scope} {...halt} />
      ))}
      <FeedHealth />
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        {metals.map((metal) => (
          <MetalPanel key={metal} metal={metal} />
        ))}
      </SimpleGrid>
    </Page>
  );
}
