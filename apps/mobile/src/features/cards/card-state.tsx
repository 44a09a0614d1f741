import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge } from '~/ui';

export function CardState({ state }: Pick<Schemas['Card'], 'state'>): ReactNode {
  const { t } = useLingui();
  return (
    <Badge
      label={{ verified: t`Verified`, review: t`Being checked`, rejected: t`Rejected` }[state]}
      tone={({ verified: 'good', review: 'waiting', rejected: 'bad' } as const)[state]}
    />
  );
}
