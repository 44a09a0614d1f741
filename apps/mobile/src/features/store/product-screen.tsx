import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/hooks';
import { Button, Facts, Loaded, Money, Screen, useFormat, useId } from '~/ui';
import { addToCart, useCart } from './cart';
import { CartButton } from './cart-button';
import { ProductPicture } from './product-picture';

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
                [t`Or from your metal`, product.priceGrams && format.weight(product.priceGrams, product.metal)],
                [t`In stock`, format.digits(product.stock), 'stock'],
              ]}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
