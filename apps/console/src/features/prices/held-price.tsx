import type { Answer } from '@goldsilver/client';
import { formatPercent } from '@goldsilver/domain/format';
import { toPercent } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, Mark, useFormat, useMetalNames, Warning } from '~/ui';

type Held = Answer<'get', '/operator/prices'>['held'][number];

export function HeldPrice({ id, metal, lastSell, typedBy, ...quote }: Held): ReactNode {
  const { t } = useLingui();
  const { figure, language } = useFormat();
  const mine = useGet('/operator/me').data?.id === typedBy;
  const [name, buy, sell] = [useMetalNames()[metal], figure(quote.buy), figure(quote.sell)];
  const move = formatPercent(toPercent(BigInt(quote.sell - lastSell), BigInt(lastSell)) ?? '0', language);
  const question = t`${name} is paused. The new price, ${buy} to buy and ${sell} to sell, is a move of ${move}.`;
  const review = (state: 'confirmed' | 'discarded'): Promise<unknown> =>
    api.post('/operator/prices/held/{id}', { path: { id }, body: { state } });
  const tools = mine ? (
    <Mark tone="waiting">{t`Awaiting a second operator`}</Mark>
  ) : (
    <>
      <Action testId="discard" label={t`Discard the price`} question={question} send={() => review('discarded')} />
      <Action main testId="confirm" label={t`Confirm the price`} question={question} send={() => review('confirmed')} />
    </>
  );
  return (
    <Warning testId="held-price" tools={tools}>
      {question}
    </Warning>
  );
}
