import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, ImportButton, List, Loaded, Page, useCommonFields } from '~/ui';
import { MetalCover } from './metal-cover';

export function VaultPage(): ReactNode {
  const { t } = useLingui();
  const { metal, grams, purity, amount } = useCommonFields();
  const tools = (
    <>
      <ImportButton
        label={t`Import bars`}
        url="/operator/vault/import"
        note={t`Sent for a second operator's approval.`}
      />
      <Action
        main
        wide
        question={t`This takes effect once a second operator approves it.`}
        submit={t`Send for approval`}
        testId="move"
        label={t`Record metal in or out`}
        fields={{
          direction: { label: t`Type`, choices: { in: t`Into the vault`, out: t`Out of the vault` } },
          metal,
          weightGrams: grams,
          purity,
          serial: { label: t`Serial number`, kind: 'code', optional: true },
          receipt: { label: t`Receipt` },
          costRial: { ...amount, label: t`Cost (rials)` },
        }}
        send={(values, command) =>
          api.post('/operator/vault/movements', {
            ...command,
            body: {
              ...values,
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
