import type { Schemas } from '@goldsilver/client';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { serverUrl } from '~/api/client';
import { radius, useColours } from '~/ui';

export type Product = Schemas['Product'];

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
