import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Image, Pressable, View } from 'react-native';
import { serverUrl } from '~/api/client';
import { POLL_MS, useGet, usePages, useUnlocked } from '~/api/hooks';
import { HaltNotice } from '~/features/prices/halt-notice';
import {
  Badge,
  Button,
  Choices,
  Empty,
  Facts,
  IconButton,
  Inline,
  Loaded,
  Money,
  radius,
  Screen,
  Stack,
  Text,
  useColours,
  useFormat,
  useId,
} from '~/ui';
import { addToCart, useCart } from './cart';

type Product = Schemas['Product'];

export function ProductPicture({
  product: { pictureUrl },
  width = '100%',
}: {
  product: Product;
  width?: number | '100%';
}): ReactNode {
  return (
    <View
      aria-hidden
      style={{
        width,
        aspectRatio: 1,
        borderRadius: radius.section,
        overflow: 'hidden',
        backgroundColor: useColours().sunken,
      }}
    >
      {pictureUrl ? <Image source={{ uri: serverUrl + pictureUrl }} style={{ flex: 1 }} /> : null}
    </View>
  );
}

function CartButton(): ReactNode {
  const { t } = useLingui();
  return (
    <IconButton
      icon="cart"
      label={t`Cart`}
      marked={useCart(({ items }) => Object.keys(items).length > 0)}
      to="/cart"
      testID="open-cart"
    />
  );
}

export function StoreScreen(): ReactNode {
  const { t } = useLingui();
  const [kind, setKind] = useState<Product['kind'] | 'all'>('all');
  const pages = usePages('/products', { query: { kind: kind === 'all' ? undefined : kind }, refetchInterval: POLL_MS });
  const products = pages.data?.pages.flatMap(({ items }) => items) ?? [];
  const orders = useUnlocked() && (
    <IconButton icon="truck" label={t`My store orders`} to="/store-orders" testID="open-store-orders" />
  );
  return (
    <Screen
      tab
      title={t`Store`}
      tools={
        <>
          {orders}
          <CartButton />
        </>
      }
    >
      <HaltNotice scope="store" />
      <Choices
        chips
        label={t`Type`}
        testID="kind"
        value={kind}
        onChange={setKind}
        options={{ all: t`All`, goldBar: t`Gold bars`, silverBar: t`Silver bars`, jewellery: t`Jewellery` }}
      />
      <Loaded query={pages}>
        {() =>
          products.length === 0 ? (
            <Empty icon="store" title={t`Nothing on sale here yet`} />
          ) : (
            <Inline
              gap="l"
              style={{ flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between', columnGap: 0 }}
            >
              {products.map((product) => (
                <Pressable
                  key={product.id}
                  role="button"
                  onPress={() => router.push(`/products/${product.id}`)}
                  testID="product"
                  style={({ pressed }) => ({ width: '48%', opacity: pressed ? 0.7 : 1 })}
                >
                  <Stack gap="xs">
                    <ProductPicture product={product} />
                    <Text>{product.title}</Text>
                    {product.stock === 0 ? (
                      <Badge tone="plain" label={t`Out of stock`} />
                    ) : (
                      product.priceRial && <Money rial={product.priceRial} size="small" />
                    )}
                  </Stack>
                </Pressable>
              ))}
            </Inline>
          )
        }
      </Loaded>
      {pages.hasNextPage ? (
        <Button kind="plain" label={t`Show more`} onPress={pages.fetchNextPage} testID="more" />
      ) : null}
    </Screen>
  );
}

export function ProductScreen(): ReactNode {
  const { t } = useLingui();
  const [format, id] = [useFormat(), useId()];
  const query = useGet('/products/{id}', { path: { id }, refetchInterval: POLL_MS });
  const [stock, inCart] = [query.data?.stock ?? 0, useCart(({ items }) => items[id] ?? 0)];
  return (
    <Screen
      title={query.data?.title ?? t`Store`}
      tools={<CartButton />}
      footer={
        <Button
          label={query.data?.stock === 0 ? t`Out of stock` : t`Add to cart`}
          disabled={stock === 0}
          onPress={() => inCart < stock && addToCart(id, 1)}
          to="/cart"
          testID="add-to-cart"
        />
      }
    >
      <Loaded query={query}>
        {(product) => (
          <>
            <ProductPicture product={product} />
            {product.priceRial ? <Money rial={product.priceRial} size="title" testID="product-price" /> : null}
            <Facts
              facts={[
                [t`Weight`, format.grams(product.weightGrams)],
                [t`Purity`, format.digits(product.purity)],
                [t`Making fee, included`, format.money(product.makingFeeRial)],
                [t`VAT, included`, product.vatRial !== '0' && product.vatRial && format.money(product.vatRial)],
                [
                  t`Or from your metal`,
                  product.priceGrams && `${format.grams(product.priceGrams)} ${format.metal(product.metal)}`,
                ],
                [t`In stock`, format.digits(product.stock), 'stock'],
              ]}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
