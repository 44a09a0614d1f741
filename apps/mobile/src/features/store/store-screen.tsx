import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { POLL_MS, usePages, useUnlocked } from '~/api/hooks';
import { HaltNotice } from '~/features/prices/halt-notice';
import {
  Badge,
  Button,
  Choices,
  Empty,
  IconButton,
  Inline,
  Loaded,
  Money,
  Screen,
  Stack,
  Text,
  useCrowded,
} from '~/ui';
import { CartButton } from './cart-button';
import { type Product, ProductPicture } from './product-picture';

export function StoreScreen(): ReactNode {
  const { t } = useLingui();
  const [kind, setKind] = useState<Product['kind'] | 'all'>('all');
  const pages = usePages('/products', { query: { kind: kind === 'all' ? undefined : kind }, refetchInterval: POLL_MS });
  const width = useCrowded() ? '100%' : '48%';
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
                  style={({ pressed }) => ({ width, opacity: pressed ? 0.7 : 1 })}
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
