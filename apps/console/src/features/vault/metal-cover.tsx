import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Figures, Panel, useFormat, useMetalNames } from '~/ui';

export function MetalCover({ items }: Answer<'get', '/operator/vault'>): ReactNode {
  const { t } = useLingui();
  const [{ figure }, metalNames] = [useFormat(), useMetalNames()];
  return (
    <Panel title={t`Metal cover, in grams`} testId="metal-cover">
      <Figures
        head={[t`Metal`, t`Held in the vault`, t`Owed to customers`, t`Free to sell`]}
        rows={items.map(({ metal, heldGrams, owedGrams, freeGrams }) => [
          metalNames[metal],
          ...[heldGrams, owedGrams, freeGrams].map(figure),
        ])}
      />
    </Panel>
  );
}
