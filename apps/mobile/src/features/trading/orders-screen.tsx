import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { POLL_MS, usePages } from '~/api/hooks';
import { Badge, Choices, Empty, Hallmark, Hint, PagedList, Row, Screen, useFormat } from '~/ui';
import { useOrderWords } from './order-words';

export function OrdersScreen(): ReactNode {
  const { t } = useLingui();
  const [format, wordsFor] = [useFormat(), useOrderWords()];
  const [state, setState] = useState<'open' | 'past'>('open');
  return (
    <Screen title={t`Orders`} scrolls={false}>
      <PagedList
        pages={usePages('/orders', { query: { state }, refetchInterval: state === 'open' && POLL_MS })}
        header={
          <Choices
            label={t`Orders`}
            testID="orders"
            value={state}
            onChange={setState}
            options={{ open: t`Open`, past: t`Past` }}
          />
        }
        empty={
          <Empty
            icon="list"
            title={t`No orders here`}
            text={t`An order at a price that you set waits here until the market reaches it.`}
          />
        }
      >
        {(order) => {
          const { title, status, tone } = wordsFor(order);
          const ownPrice = order.limitPrice ?? order.stopPrice;
          const price = ownPrice && format.money(ownPrice);
          return (
            <Row
              start={<Hallmark metal={order.metal} />}
              label={title}
              hint={
                <>
                  {price ? <Hint>{t`${price} a gram`}</Hint> : null}
                  <Hint>{format.moment(order.createdAt)}</Hint>
                </>
              }
              value={<Badge label={status} tone={tone} />}
              to={`/orders/${order.id}`}
              testID="order"
            />
          );
        }}
      </PagedList>
    </Screen>
  );
}
