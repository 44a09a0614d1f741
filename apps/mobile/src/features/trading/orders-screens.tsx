import type { Schemas } from '@goldsilver/client';
import { sum } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, usePages } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import {
  Badge,
  Button,
  Choices,
  Empty,
  Hallmark,
  Loaded,
  PagedList,
  Receipt,
  Row,
  Screen,
  Section,
  type Tone,
  useFormat,
  useId,
} from '~/ui';

type Order = Schemas['Order'];

function useOrderWords(): (order: Order) => { title: string; status: string; tone: Tone } {
  const { t } = useLingui();
  const format = useFormat();
  const statuses: Record<Order['status'], [string, Tone]> = {
    open: [t`Open`, 'waiting'],
    partial: [t`Partly filled`, 'waiting'],
    filled: [t`Filled`, 'good'],
    cancelled: [t`Cancelled`, 'plain'],
    rejected: [t`Rejected`, 'bad'],
  };
  return (order) => {
    const [grams, name, [status, tone]] = [
      format.grams(order.grams),
      format.metal(order.metal),
      statuses[order.status],
    ];
    return { status, tone, title: order.side === 'buy' ? t`Buy ${grams} of ${name}` : t`Sell ${grams} of ${name}` };
  };
}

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
          return (
            <Row
              start={<Hallmark metal={order.metal} />}
              label={title}
              hint={format.moment(order.createdAt)}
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

export function OrderScreen(): ReactNode {
  const { t } = useLingui();
  const [format, wordsFor, path] = [useFormat(), useOrderWords(), { id: useId() }];
  const query = useGet('/orders/{id}', { path, refetchInterval: POLL_MS });
  const isOpen = query.data?.status === 'open' || query.data?.status === 'partial';

  const footer = isOpen ? (
    <CancelButton
      label={t`Cancel the order`}
      sentence={t`What is not yet filled is cancelled, and what it set aside is yours to use again.`}
      send={(proof) => api.post('/orders/{id}/cancel', { path, ...proof })}
    />
  ) : (
    <Button kind="plain" label={t`See my portfolio`} to="/portfolio" testID="see-portfolio" />
  );
  return (
    <Screen title={t`Receipt`} footer={footer}>
      <Loaded query={query}>
        {(order) => {
          const { title, status, tone } = wordsFor(order);
          const total = (key: 'commissionRial' | 'totalRial'): string | false =>
            order.trades.length > 0 && format.money(sum(order.trades.map((trade) => BigInt(trade[key]))));
          return (
            <Receipt
              {...order}
              title={status}
              note={title}
              tone={tone}
              facts={[
                [t`Your price for a gram`, order.limitPrice !== null && format.money(order.limitPrice)],
                [t`Stop-loss`, order.stopPrice !== null && format.money(order.stopPrice)],
                [t`Set aside`, order.lockedRial !== '0' && format.money(order.lockedRial)],
                [t`Commission`, total('commissionRial'), 'receipt-commission'],
                [order.side === 'buy' ? t`You paid` : t`You received`, total('totalRial'), 'receipt-total'],
              ]}
            >
              {order.trades.length > 0 ? (
                <Section>
                  {order.trades.map((trade) => {
                    const price = format.money(trade.price);
                    return (
                      <Row
                        key={trade.id}
                        label={format.grams(trade.grams)}
                        hint={order.type === 'market' ? undefined : format.moment(trade.executedAt)}
                        value={t`${price} a gram`}
                        testID="fill"
                      />
                    );
                  })}
                </Section>
              ) : null}
            </Receipt>
          );
        }}
      </Loaded>
    </Screen>
  );
}
