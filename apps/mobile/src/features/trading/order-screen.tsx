import { sum } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import { Button, Loaded, Receipt, Row, Screen, Section, useFormat, useId } from '~/ui';
import { useOrderWords } from './order-words';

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
              headline={
                order.trades.length > 0
                  ? [order.side === 'buy' ? t`You paid` : t`You received`, total('totalRial'), 'receipt-total']
                  : [t`Weight`, format.weight(order.grams, order.metal)]
              }
              facts={[
                [t`Your price for a gram`, order.limitPrice !== null && format.money(order.limitPrice)],
                [t`Stop-loss`, order.stopPrice !== null && format.money(order.stopPrice)],
                [t`Set aside`, order.lockedRial !== '0' && format.money(order.lockedRial)],
                [t`Commission`, total('commissionRial'), 'receipt-commission'],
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
