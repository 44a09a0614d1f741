import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { useGet, useMe, useSave } from '~/api/hooks';
import { hasBiometrics, keepBiometricSecret } from '~/device/biometrics';
import { confirm } from '~/features/confirm/confirmation';
import { Badge, Button, Failure, inOwnOrder, Loaded, PinField, Row, Screen, Section, Sheet, useFormat } from '~/ui';
import { StepNotice } from './gate';
import { HoldNotice } from './hold-notice';
import { useNextStep } from './next-step';
import { useSignOut } from './sign-out';

function BiometricsRow({ enrolled }: { enrolled: boolean }): ReactNode {
  const { t } = useLingui();
  const [pin, setPin] = useState<string>();
  const title = t`Fingerprint or face`;
  const turnOff = useSave(() => api.delete('/me/biometrics'));
  const turnOn = useSave(
    async () => {
      const { secret } = await api.post('/me/biometrics', { body: { pin: pin ?? '' } });
      await keepBiometricSecret(secret, title).catch(() => api.delete('/me/biometrics'));
    },
    () => setPin(undefined),
  );
  return (
    <>
      <Row
        icon="fingerprint"
        label={title}
        hint={turnOff.error?.message}
        toggle
        selected={enrolled}
        onPress={() => (enrolled ? turnOff.mutate() : setPin(''))}
        testID="biometrics"
      />
      {pin === undefined ? null : (
        <Sheet title={title} onClose={() => setPin(undefined)}>
          <PinField label={t`Your six-digit PIN`} autoFocus value={pin} onChangeText={setPin} testID="pin" />
          <Failure error={turnOn.error} />
          <Button label={t`Turn on`} busy={turnOn.isPending} onPress={turnOn.mutate} testID="submit" />
        </Sheet>
      )}
    </>
  );
}

function Devices(): ReactNode {
  const { t } = useLingui();
  const { moment } = useFormat();
  const devices = useGet('/me/devices').data?.items ?? [];
  const revoke = (id: string): void =>
    confirm({
      title: t`Remove this device`,
      sentence: t`That device will be signed out at once.`,
      needsPin: false,
      send: () => api.delete('/me/devices/{id}', { path: { id } }),
    });
  const platforms = new Map([
    ['Web', t`Web browser`],
    ['Android', t`Android`],
    ['iPhone', t`iPhone`],
  ]);
  return devices.length === 0 ? null : (
    <Section title={t`Devices`}>
      {devices.map(({ id, name, seenAt, current }) => (
        <Row
          key={id}
          icon="device"
          label={name ? (platforms.get(name) ?? inOwnOrder(name)) : t`Device`}
          hint={moment(seenAt)}
          testID="device"
          value={
            current ? (
              <Badge tone="good" label={t`This one`} />
            ) : (
              <Button kind="quiet" label={t`Remove`} onPress={() => revoke(id)} testID="revoke" />
            )
          }
        />
      ))}
    </Section>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [step, signOut] = [useNextStep('verified'), useSignOut()];
  const offersBiometrics = useQuery({ queryKey: ['biometrics'], queryFn: hasBiometrics, networkMode: 'always' }).data;
  const freeze = (): void =>
    confirm({
      title: t`Freeze my account`,
      sentence: t`Nothing can be bought, sold or taken out until an identity review unfreezes the account.`,
      needsPin: false,
      send: () => api.post('/me/freeze'),
    });
  return (
    <Screen title={t`Profile and security`}>
      <Loaded query={useMe()}>
        {(me) => (
          <>
            <Section>
              <Row
                icon="user"
                label={me.fullName ? inOwnOrder(me.fullName) : t`Your account`}
                hint={format.code(me.phone)}
                value={me.kycState === 'verified' && <Badge tone="good" label={t`Verified`} />}
              />
            </Section>
            {step ? <StepNotice step={step} /> : null}
            <HoldNotice />
            <Section>
              <Row icon="lock" label={t`Change PIN`} to="/pin" testID="change-pin" />
              {offersBiometrics ? <BiometricsRow enrolled={me.biometrics} /> : null}
              {me.frozen ? null : (
                <Row
                  icon="freeze"
                  label={t`Freeze my account`}
                  hint={t`If you think someone else has your phone or PIN`}
                  onPress={freeze}
                  testID="freeze"
                />
              )}
            </Section>
            <Devices />
          </>
        )}
      </Loaded>
      <Button kind="danger" label={t`Sign out`} onPress={signOut} testID="sign-out" />
    </Screen>
  );
}
