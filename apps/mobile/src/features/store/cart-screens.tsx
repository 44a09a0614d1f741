import { hasCode, type Schemas } from '@goldsilver/client';
import { fromGrams, metals, sum, toGrams, worstPrice } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { useQueries } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useOnline, usePortfolio } from '~/api/hooks';
import { useAddress } from '~/features/addresses/use-address';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/gate';
import { freeGrams, freeRial } from '~/features/portfolio/free-balance';
import { Banner, Button, Empty, Facts, IconButton, Inline, Loaded, Row, Screen, Section, Text, useFormat } from '~/ui';
import { addToCart, useCart } from './cart';
import { ProductPicture } from './store-screens';

type Line = { product: Schemas['Product']; qty: number };

/** The cart at live prices. A product that is no longer on sale drops out of it. */
function useCartLines(): { data: Line[] | undefined; error: Error | null; isPaused: boolean; refetch(): unknown } {
  const entries = Object.entries(useCart(({ items }) => items));
  async function read(id: string, qty: number): Promise<Schemas['Product']> {
    return api.get('/products/{id}', { path: { id } }).catch((error) => {
      if (hasCode(error, 'not_found')) addToCart(id, -qty);
      throw error;
    });
  }
  const results = useQueries({
    queries: entries.map(([id, qty]) => ({
      queryKey: ['/products/{id}', { path: { id } }],
      queryFn: () => read(id, qty),
      refetchInterval: POLL_MS,
    })),
  });
  const lines = results.flatMap(({ data: product }, index) =>
    product ? [{ product, qty: entries[index]?.[1] ?? 0 }] : [],
  );
  return {
    data: lines.length === entries.length ? lines : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    isPaused: results.some(({ isPaused }) => isPaused),
    refetch: () => results.map(({ refetch }) => refetch()),
  };
}

const totalOf = (lines: Line[]): bigint =>
  sum(lines.map(({ product, qty }) => BigInt(product.priceRial ?? 0) * BigInt(qty)));

export function CartScreen(): ReactNode {
  const { t } = useLingui();
  const [format, cart, online] = [useFormat(), useCartLines(), useOnline()];
  return (
    <Screen
      title={t`Cart`}
      footer={
        Boolean(cart.data?.length) && (
          <Button label={t`Check out`} disabled={!online} to="/checkout" testID="check-out" />
        )
      }
    >
      <Loaded query={cart}>
        {(lines) =>
          lines.length === 0 ? (
            <Empty icon="cart" title={t`Your cart is empty`}>
              <Button kind="plain" label={t`Store`} to="/store" testID="to-store" />
            </Empty>
          ) : (
            <>
              <Section>
                {lines.map(({ product, qty }) => (
                  <Row
                    key={product.id}
                    start={<ProductPicture product={product} width={64} />}
                    label={product.title}
                    hint={format.money(totalOf([{ product, qty }]))}
                    value={
                      <Inline gap="xs">
                        <IconButton
                          icon="plus"
                          label={t`One more`}
                          disabled={qty >= product.stock}
                          onPress={() => addToCart(product.id, 1)}
                          testID="one-more"
                        />
                        <Text bold testID="qty">
                          {format.digits(qty)}
                        </Text>
                        <IconButton
                          icon="minus"
                          label={t`One fewer`}
                          onPress={() => addToCart(product.id, -1)}
                          testID="one-fewer"
                        />
                      </Inline>
                    }
                  />
                ))}
              </Section>
              <Facts facts={[[t`Total`, format.money(totalOf(lines)), 'cart-total']]} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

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
    metal: weights.map(({ metal, milligrams }) => `${format.grams(milligrams)} ${format.metal(metal)}`).join(' + '),
  };
  const short =
    portfolio &&
    (payWith === 'wallet'
      ? total > freeRial(portfolio)
      : weights.some(({ metal, milligrams }) => milligrams > freeGrams(portfolio, metal)));

  const review = (): void =>
    address.withAddress((to) => {
      const [cost, city] = [costs[payWith], to.city];
      // The same tolerance as a market order. Past it nothing is bought, and the screen shows the new total.
      const bound =
        payWith === 'wallet'
          ? { maxTotalRial: String(worstPrice('buy', total)) }
          : { maxGrams: toGrams(worstPrice('buy', sum(weights.map(({ milligrams }) => milligrams)))) };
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
      footer={<Button label={t`Pay`} disabled={!online || short !== false} onPress={review} testID="review" />}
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
