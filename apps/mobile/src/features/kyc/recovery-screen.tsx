import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { POLL_MS, useGet } from '~/api/hooks';
import { Banner, Button, Empty, inOwnOrder, Screen, useFormat } from '~/ui';
import { IdentityForm } from './identity-form';

export function RecoveryScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const { purpose = 'pin' } = useLocalSearchParams<{ purpose?: string }>();
  const recovery = useGet('/recovery', { refetchInterval: POLL_MS }).data;
  const [askingAgain, setAskingAgain] = useState(false);
  const title = t`Recover your account`;
  if (recovery?.state === 'pending') {
    return (
      <Screen title={title}>
        <Empty
          icon="clock"
          testID="recovery-pending"
          title={t`We are checking your details`}
          text={t`We will send an SMS with the result. Stay signed in on this device.`}
        />
      </Screen>
    );
  }
  if (recovery?.state === 'verified' && !askingAgain) {
    return (
      <Screen title={title} footer={<Button label={t`Go to Home`} to="/" testID="go-home" />}>
        <Empty
          icon="done"
          testID="recovered"
          title={t`Your account is restored`}
          text={t`Use your new PIN from now on.`}
        >
          <Button kind="quiet" label={t`Make a new request`} onPress={() => setAskingAgain(true)} testID="ask-again" />
        </Empty>
      </Screen>
    );
  }
  return (
    <IdentityForm title={title} purpose={purpose}>
      {recovery?.note ? <Banner tone="bad">{inOwnOrder(recovery.note[language])}</Banner> : null}
      <Banner icon="shield">{t`An SMS code alone cannot open your savings, so a person checks your identity. Then your new PIN works, other devices are signed out, and outflows wait for a safety period.`}</Banner>
    </IdentityForm>
  );
}
