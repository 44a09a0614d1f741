import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useOnline } from '~/api/hooks';
import {
  Button,
  Directed,
  Empty,
  Facts,
  IconButton,
  Inline,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  useFormat,
} from '~/ui';
import { addToCart } from './cart';
import { ProductPicture } from './product-picture';
import { totalOf, useCartLines } from './use-cart-lines';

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
                      <Directed direction="ltr">
                        <Inline gap="xs">
                          <IconButton
                            icon="minus"
                            label={t`One fewer`}
                            onPress={() => addToCart(product.id, -1)}
                            testID="one-fewer"
                          />
                          <Text bold testID="qty">
                            {format.digits(qty)}
                          </Text>
                          <IconButton
                            icon="plus"
                            label={t`One more`}
                            disabled={qty >= product.stock}
                            onPress={() => addToCart(product.id, 1)}
                            testID="one-more"
                          />
                        </Inline>
                      </Directed>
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
