import { fromGrams, metals, sum, toGrams, worstPrice } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline, usePortfolio } from '~/api/hooks';
import { useAddress } from '~/features/addresses/use-address';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/hold-notice';
import { freeGrams, freeRial } from '~/features/portfolio/free-balance';
import { Banner, Button, inOwnOrder, Row, Screen, Section, useFormat } from '~/ui';
import { useCart } from './cart';
import { CartScreen } from './cart-screen';
import { totalOf, useCartLines } from './use-cart-lines';

export function CheckoutScreen(): ReactNode {
  const { t } = useLingui();
  const [format, online, address, portfolio, lines] = [
    useFormat(),
    useOnline(),
    useAddress(),
    usePortfolio().data,
    useCartLines().data ?? [],
  ];
  const [payWith, setPayWith] = useState<'wallet' | 'metal'>('wallet');
  const rules = useGet('/trading/rules', { refetchInterval: POLL_MS }).data;
  const total = totalOf(lines);
  const weights = metals
    .map((metal) => ({
      metal,
      milligrams: sum(
        lines.map(({ product, qty }) =>
          product.metal === metal ? fromGrams(product.priceGrams ?? '0') * BigInt(qty) : 0n,
        ),
      ),
    }))
    .filter(({ milligrams }) => milligrams > 0n);
  const costs = {
    wallet: format.money(total),
    metal: weights.map(({ metal, milligrams }) => format.weight(milligrams, metal)).join(' + '),
  };
  const short =
    portfolio &&
    (payWith === 'wallet'
      ? total > freeRial(portfolio)
      : weights.some(({ metal, milligrams }) => milligrams > freeGrams(portfolio, metal)));

  const review = (): void =>
    address.withAddress((to) => {
      if (!rules) return;
      const [cost, city] = [costs[payWith], inOwnOrder(to.city)];
      // The same tolerance as a market order. Past it nothing is bought, and the screen shows the new total.
      const most = (shown: bigint): bigint => worstPrice('buy', shown, BigInt(rules.slippagePpm));
      const bound =
        payWith === 'wallet'
          ? { maxTotalRial: String(most(total)) }
          : { maxGrams: toGrams(most(sum(weights.map(({ milligrams }) => milligrams)))) };
      confirm({
        title: t`Check out`,
        sentence: t`You pay ${cost}, and we send your order to ${city}.`,
        amountRial: payWith === 'wallet' ? total : undefined,
        receiptPath: '/store-orders',
        send: (proof) =>
          api.post('/store-orders', {
            ...proof,
            body: {
              items: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
              payWith,
              address: to,
              ...bound,
            },
          }),
        onDone: () => useCart.setState({ items: {} }),
      });
    });

  if (lines.length === 0) return <CartScreen />;
  return (
    <Screen
      title={t`Check out`}
      footer={
        <Button label={t`Pay`} disabled={!online || !rules || short !== false} onPress={review} testID="review" />
      }
    >
      <HoldNotice />
      <Section title={t`How to pay`}>
        <Row
          icon="wallet"
          label={t`From the wallet`}
          hint={costs.wallet}
          selected={payWith === 'wallet'}
          onPress={() => setPayWith('wallet')}
          testID="pay-wallet"
        />
        <Row
          icon="trade"
          label={t`From my metal`}
          hint={costs.metal}
          selected={payWith === 'metal'}
          onPress={() => setPayWith('metal')}
          testID="pay-metal"
        />
      </Section>
      {short ? <Banner tone="bad" testID="short">{t`That is more than you have available.`}</Banner> : null}
      {address.control}
    </Screen>
  );
}
