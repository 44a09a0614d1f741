import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Choices } from '~/ui';
import { useMetalTitles } from './use-quote';

export function MetalChoice(props: { value: Metal; onChange(metal: Metal): void }): ReactNode {
  const { t } = useLingui();
  return <Choices label={t`Metal`} testID="metal" options={useMetalTitles()} {...props} />;
}
