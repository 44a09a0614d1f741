import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { Tone } from '~/ui';

export type Facility = Schemas['Facility'];

export function useFacilityWords(): Record<Facility['state'], { title: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    requested: { title: t`Awaiting approval`, tone: 'waiting' },
    active: { title: t`Active`, tone: 'good' },
    repaid: { title: t`Repaid`, tone: 'good' },
    defaulted: { title: t`In default`, tone: 'bad' },
    rejected: { title: t`Not completed`, tone: 'plain' },
  };
}
