import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet } from '~/api/hooks';
import { addressText } from '~/features/addresses/use-address';
import { CancelButton } from '~/features/confirm/cancel-button';
import { useShipmentWords } from '~/features/store/shipment-words';
import { Loaded, Plate, Receipt, Screen, Text, Timeline, useFormat, useId } from '~/ui';

export function DeliveryScreen(): ReactNode {
  const { t } = useLingui();
  const [format, words, path] = [useFormat(), useShipmentWords(), { id: useId() }];
  const query = useGet('/deliveries/{id}', { path, refetchInterval: POLL_MS });
  const cancel = (
    <CancelButton
      label={t`Cancel the delivery`}
      sentence={t`The metal and the fee are yours to use again.`}
      send={(proof) => api.post('/deliveries/{id}/cancel', { path, ...proof })}
    />
  );
  return (
    <Screen
      title={t`Physical delivery`}
      footer={(query.data?.state === 'requested' || query.data?.state === 'preparing') && cancel}
    >
      <Loaded query={query}>
        {(row) => (
          <Receipt
            {...row}
            {...words[row.state]}
            headline={[t`Weight`, format.weight(row.grams, row.metal)]}
            facts={[
              [t`Delivery fee`, format.money(row.feeRial)],
              [t`Deliver to`, addressText(row.address)],
              [t`Serial numbers`, row.serials && format.code(row.serials)],
              [t`Parcel number`, row.shipmentCode && format.code(row.shipmentCode)],
            ]}
          >
            {row.handoverCode ? (
              <Plate label={t`Hand-over code`}>
                <Text bold size="figure" colour="onPlate" testID="handover-code">
                  {format.code(row.handoverCode)}
                </Text>
                <Text
                  size="small"
                  colour="onPlateMuted"
                >{t`Give it to the courier only when the parcel is in your hands.`}</Text>
              </Plate>
            ) : null}
            {row.state === 'cancelled' ? null : (
              <Timeline
                steps={(['requested', 'preparing', 'shipped', 'delivered'] as const).map((state) => [
                  words[state].title,
                  row.timeline[state],
                ])}
              />
            )}
          </Receipt>
        )}
      </Loaded>
    </Screen>
  );
}
