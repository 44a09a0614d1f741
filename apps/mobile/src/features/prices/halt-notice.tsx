import type { Schemas } from '@goldsilver/client';
import type { ReactNode } from 'react';
import { Banner, useFormat } from '~/ui';
import { usePrices } from './use-quote';

/** The dealer's public notices for halted services: one service's, or all. */
export function HaltNotice({ scope }: { scope?: Schemas['Prices']['serviceHalts'][number]['scope'] }): ReactNode {
  const { language } = useFormat();
  return usePrices()
    .data?.serviceHalts.filter((halt) => !scope || halt.scope === scope)
    .map((halt) => (
      <Banner key={halt.scope} tone="waiting" testID="halt">
        {halt.notice[language]}
      </Banner>
    ));
}
