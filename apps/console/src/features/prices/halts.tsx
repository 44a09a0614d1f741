import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, useFormat, Warning } from '~/ui';

type Halt = Answer<'get', '/operator/prices'>['halts'][number];

function useScopeNames(): Record<Halt['scope'], string> {
  const { t } = useLingui();
  return {
    gold: t`Trading gold`,
    'gold.buy': t`Buying gold`,
    'gold.sell': t`Selling gold`,
    silver: t`Trading silver`,
    'silver.buy': t`Buying silver`,
    'silver.sell': t`Selling silver`,
    deposits: t`Deposits`,
    withdrawals: t`Withdrawals`,
    transfers: t`Transfers`,
    store: t`Store`,
    delivery: t`Deliveries`,
    facility: t`Facilities`,
  };
}

export function DeclareHalt(): ReactNode {
  const { t } = useLingui();
  return (
    <Action
      testId="halt"
      label={t`Declare a halt`}
      fields={{
        scope: { label: t`What stops`, choices: useScopeNames() },
        fa: { label: t`Public notice, in Persian`, kind: 'long' },
        en: { label: t`Public notice, in English`, kind: 'long' },
      }}
      send={({ scope, ...body }) => api.put('/operator/halts/{scope}', { path: { scope }, body })}
    />
  );
}

export function ActiveHalt({ scope, notice }: Halt): ReactNode {
  const { t } = useLingui();
  const [{ text }, name] = [useFormat(), useScopeNames()[scope]];
  const resume = (
    <Action
      testId="resume"
      label={t`End the halt`}
      question={t`${name} will open to customers at once.`}
      send={() => api.delete('/operator/halts/{scope}', { path: { scope } })}
    />
  );
  return (
    <Warning testId="active-halt" tools={resume}>
      <b>{t`Halted: ${name}.`}</b> <bdi>{text(notice)}</bdi>
    </Warning>
  );
}
