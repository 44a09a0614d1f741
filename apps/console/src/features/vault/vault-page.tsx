import type { Answer } from '@goldsilver/client';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, Facts, ImportButton, List, Loaded, Page, Panel, useCommonFields, useFormat } from '~/ui';

export function MetalCover({ items }: Answer<'get', '/operator/vault'>): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  return (
    <Panel title={t`Metal cover, in grams`} testId="metal-cover">
      <Facts
        head={[t`Metal`, t`Held in the vault`, t`Owed to customers`, t`Free to sell`]}
        rows={items.map(({ metal, heldGrams, owedGrams, freeGrams }) => [
          metal === 'gold' ? t`Gold` : t`Silver`,
          ...[heldGrams, owedGrams, freeGrams].map(figure),
        ])}
      />
    </Panel>
  );
}

export function VaultPage(): ReactNode {
  const { t } = useLingui();
  const { metal, grams, amount } = useCommonFields();
  const tools = (
    <>
      <ImportButton
        label={t`Import bars`}
        url="/operator/vault/import"
        note={t`Sent for a second operator's approval.`}
      />
      <Action
        main
        testId="move"
        label={t`Record metal in or out`}
        fields={{
          direction: { label: t`Direction`, choices: { in: t`In`, out: t`Out` } },
          metal,
          weightGrams: grams,
          purity: { label: t`Purity`, kind: 'whole' },
          serial: { label: t`Serial numbers`, kind: 'code', optional: true },
          receipt: { label: t`Receipt` },
          costRial: { ...amount, label: t`Cost (rials)` },
        }}
        send={(values, command) =>
          api.post('/operator/vault/movements', {
            ...command,
            body: {
              ...values,
              metal: values.metal as Metal,
              direction: values.direction as 'in' | 'out',
              purity: Number(values.purity),
              serial: values.serial || undefined,
            },
          })
        }
      />
    </>
  );
  return (
    <Page title={t`Vault`} tools={tools}>
      <Loaded query={useGet('/operator/vault')}>{(cover) => <MetalCover {...cover} />}</Loaded>
      <List url="/operator/vault/movements" />
    </Page>
  );
}
