import type { Input } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, FileButton, type Item, List, Page } from '~/ui';

function OrderActions({ item: { id, state } }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const move = (
    body: Input<'post', '/operator/store-orders/{id}/state'>['body'],
    command: { requestId: string },
  ): Promise<unknown> => api.post('/operator/store-orders/{id}/state', { ...command, path: { id }, body });
  return (
    <>
      <FileButton
        icon={<Printer size={14} />}
        label={t`Slip`}
        path={`/operator/store-orders/${id}/slip`}
        testId="slip"
      />
      {state === 'paid' && (
        <Action testId="pack" label={t`Pack`} send={(_values, command) => move({ state: 'packed' }, command)} />
      )}
      {state === 'packed' && (
        <Action
          testId="ship"
          label={t`Ship`}
          fields={{ shipmentCode: { label: t`Parcel number`, kind: 'code' } }}
          send={(values, command) => move({ state: 'shipped', ...values }, command)}
        />
      )}
      {state === 'shipped' && (
        <Action
          testId="deliver"
          label={t`Mark delivered`}
          send={(_values, command) => move({ state: 'delivered' }, command)}
        />
      )}
      {(state === 'paid' || state === 'packed') && (
        <Action
          testId="cancel"
          label={t`Cancel`}
          submit={t`Cancel the order`}
          question={t`The customer gets back exactly what they paid.`}
          send={(_values, command) => move({ state: 'cancelled' }, command)}
        />
      )}
    </>
  );
}

export function StoreOrdersPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Store orders`}>
      <List url="/operator/store-orders" actions={(item) => <OrderActions item={item} />} />
    </Page>
  );
}
