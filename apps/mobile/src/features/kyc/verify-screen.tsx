import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '~/api/hooks';
import { StepNotice } from '~/features/identity/gate';
import { useNextStep } from '~/features/identity/next-step';
import { Banner, Button, Empty, Screen, useFormat } from '~/ui';
import { IdentityForm } from './identity-form';

export function VerifyScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const [step, note] = [useNextStep('verified'), useMe().data?.kycNote];
  const title = t`Verify your identity`;
  if (step?.name === 'verify') {
    return (
      <IdentityForm title={title}>
        {note ? (
          <Banner tone="bad">{note[language]}</Banner>
        ) : (
          <Banner icon="shield">{t`Your photos are encrypted, and only our verification staff see them.`}</Banner>
        )}
        <Button
          kind="quiet"
          label={t`I have an account on an old number`}
          to="/recovery?purpose=phone"
          testID="changed-number"
        />
      </IdentityForm>
    );
  }
  return (
    <Screen
      title={title}
      footer={<Button label={t`Go to Home`} onPress={() => router.dismissTo('/')} testID="go-home" />}
    >
      {step ? <StepNotice step={step} /> : <Empty icon="done" title={t`You are verified`} testID="verified" />}
    </Screen>
  );
}
