import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { IconButton } from '~/ui';
import { useCart } from './cart';

export function CartButton(): ReactNode {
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
