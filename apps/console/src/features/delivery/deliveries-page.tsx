import type { Input } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, type Item, List, Page } from '~/ui';

function DeliveryActions({ item: { id, state, grams } }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const move = (
    body: Input<'post', '/operator/deliveries/{id}/state'>['body'],
    command: { requestId: string },
  ): Promise<unknown> => api.post('/operator/deliveries/{id}/state', { ...command, path: { id }, body });
  const parcel = {
    grams: {
      label: t`Grams packed, at the held fineness`,
      kind: 'code',
      initial: grams,
      hint: t`The rest goes back to the customer.`,
    },
    serials: { label: t`Serial numbers`, kind: 'code', hint: t`Separated by commas.` },
    shipmentCode: { label: t`Parcel number`, kind: 'code' },
  } as const;
  return (
    <>
      {state === 'requested' && (
        <Action
          testId="prepare"
          label={t`Prepare`}
          send={(_values, command) => move({ state: 'preparing' }, command)}
        />
      )}
      {state === 'preparing' && (
        <Action
          testId="ship"
          label={t`Ship`}
          fields={parcel}
          send={(values, command) => move({ state: 'shipped', ...values }, command)}
        />
      )}
      {state === 'shipped' && (
        <Action
          testId="hand-over"
          label={t`Hand over`}
          fields={{ code: { label: t`Hand-over code`, kind: 'code', hint: t`The customer reads it from their app.` } }}
          send={(values, command) => move({ state: 'delivered', ...values }, command)}
        />
      )}
      {(state === 'requested' || state === 'preparing') && (
        <Action
          testId="cancel"
          label={t`Cancel`}
          submit={t`Cancel the delivery`}
          question={t`The metal and the fee are released to the customer.`}
          send={(_values, command) => move({ state: 'cancelled' }, command)}
        />
      )}
    </>
  );
}

export function DeliveriesPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Deliveries`}>
      <List url="/operator/deliveries" actions={(item) => <DeliveryActions item={item} />} />
    </Page>
  );
}
