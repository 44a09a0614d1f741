import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { useMe, useSave } from '~/api/hooks';
import { Button, Failure, Row, Screen, Section } from '~/ui';

export function TermsScreen(): ReactNode {
  const { t } = useLingui();
  const accept = useSave(() => api.post('/me/terms'));
  const asks = useMe().data?.termsAccepted === false;
  return (
    <Screen
      title={t`Terms and risks`}
      footer={
        asks && (
          <Button
            label={t`I understand and accept`}
            busy={accept.isPending}
            onPress={accept.mutate}
            testID="accept-terms"
          />
        )
      }
    >
      <Section>
        <Row
          icon="chart"
          label={t`Prices can fall`}
          hint={t`You may get back less than you paid. Neither we nor the state guarantees a price.`}
        />
        <Row
          icon="trade"
          label={t`You trade with us`}
          hint={t`We buy a little below the price at which we sell, and each trade has a commission that you see before confirming.`}
        />
        <Row
          icon="shield"
          label={t`Your metal is in the vault`}
          hint={t`We sell only what we hold, and keep yours with no fee and no time limit.`}
        />
        <Row
          icon="card"
          label={t`Only your own bank account`}
          hint={t`Money comes from your own card, and goes back to your own account on bank working days.`}
        />
      </Section>
      <Failure error={accept.error} />
    </Screen>
  );
}
