import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useSave } from '~/api/hooks';
import { saveFile } from '~/device/platform';
import { addressText } from '~/features/addresses/use-address';
import { CancelButton } from '~/features/confirm/cancel-button';
import { Button, type Fact, Failure, Loaded, Receipt, Screen, Timeline, useFormat, useId } from '~/ui';
import { useShipmentWords } from './shipment-words';

export function StoreOrderScreen(): ReactNode {
  const { t } = useLingui();
  const [format, words, path] = [useFormat(), useShipmentWords(), { id: useId() }];
  const query = useGet('/store-orders/{id}', { path, refetchInterval: POLL_MS });
  const invoice = useSave(async () =>
    saveFile('invoice.html', await api.send('get', '/store-orders/{id}/invoice', { path })),
  );
  const cancel = (
    <CancelButton
      label={t`Cancel the order`}
      sentence={t`Exactly what you paid goes back to your account.`}
      send={(proof) => api.post('/store-orders/{id}/cancel', { path, ...proof })}
    />
  );
  return (
    <Screen title={t`Receipt`} footer={query.data?.canCancel && cancel}>
      <Loaded query={query}>
        {(order) => (
          <Receipt
            {...order}
            {...words[order.state]}
            headline={[t`Total`, format.money(order.totalRial), 'order-total']}
            facts={[
              ...order.items.map(({ title, qty }): Fact => [title[format.language], `× ${format.digits(qty)}`]),
              [t`From my metal`, order.payWith === 'metal' && format.grams(order.paidGrams)],
              [t`Deliver to`, addressText(order.address)],
              [t`Parcel number`, order.shipmentCode && format.code(order.shipmentCode), 'parcel'],
            ]}
          >
            {order.state === 'cancelled' ? null : (
              <Timeline
                steps={(['paid', 'packed', 'shipped', 'delivered'] as const).map((state) => [
                  words[state].title,
                  order.timeline[state],
                ])}
              />
            )}
          </Receipt>
        )}
      </Loaded>
      {query.data ? (
        <Button
          kind="quiet"
          icon="document"
          label={t`Invoice`}
          busy={invoice.isPending}
          onPress={invoice.mutate}
          testID="invoice"
        />
      ) : null}
      <Failure error={invoice.error} />
    </Screen>
  );
}
