import { hasCode } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Image, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { api } from '~/api/client';
import { Loaded } from '~/ui';

/** Each fetch is logged as a viewing, so a photo is fetched once, and forgotten when it leaves the screen. */
export function Photo({ id, kind, label }: { id: string; kind: 'idCard' | 'selfie'; label: string }): ReactNode {
  const { t } = useLingui();
  const photo = useQuery({
    queryKey: ['photo', id, kind],
    async queryFn() {
      const response = await api.send('get', '/operator/kyc/{id}/photos/{kind}', { path: { id, kind } });
      return URL.createObjectURL(await response.blob());
    },
    staleTime: 'static',
    gcTime: 0,
  });
  useEffect(() => () => URL.revokeObjectURL(photo.data ?? ''), [photo.data]);
  return (
    <div>
      <Text c="dimmed" py={6}>
        {label}
      </Text>
      {hasCode(photo.error, 'not_found') ? (
        <Text>{t`No photo.`}</Text>
      ) : (
        <Loaded query={photo}>
          {(address) => (
            <a href={address} target="_blank" rel="noreferrer" data-testid={`open-${kind}`}>
              <Image src={address} alt={label} mah={300} fit="contain" radius="md" data-testid={`photo-${kind}`} />
            </a>
          )}
        </Loaded>
      )}
    </div>
  );
}
