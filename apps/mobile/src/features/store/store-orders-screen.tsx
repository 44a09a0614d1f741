import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { usePages } from '~/api/hooks';
import { Badge, Empty, PagedList, Row, Screen, useFormat } from '~/ui';
import { useShipmentWords } from './shipment-words';

export function StoreOrdersScreen(): ReactNode {
  const { t } = useLingui();
  const [format, words] = [useFormat(), useShipmentWords()];
  return (
    <Screen title={t`My store orders`} scrolls={false}>
      <PagedList pages={usePages('/store-orders')} empty={<Empty icon="truck" title={t`No orders here`} />}>
        {({ id, items, createdAt, state }) => (
          <Row
            label={items.map(({ title }) => title[format.language]).join(' + ')}
            hint={format.moment(createdAt)}
            value={<Badge label={words[state].title} tone={words[state].tone} />}
            to={`/store-orders/${id}`}
            testID="store-order"
          />
        )}
      </PagedList>
    </Screen>
  );
}
