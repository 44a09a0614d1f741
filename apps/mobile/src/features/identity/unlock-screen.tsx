import { parseCode } from '@goldsilver/domain/identifiers';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useSave } from '~/api/hooks';
import { Button, Failure, FormField, Screen, Text } from '~/ui';
import { useSignOut } from './sign-out';

export function UnlockScreen(): ReactNode {
  const { t } = useLingui();
  const { control, handleSubmit } = useForm<{ pin: string }>();
  const unlock = useSave((body: { pin: string }) => api.post('/auth/unlock', { body }));
  const signOut = useSignOut();
  const submit = (): unknown => handleSubmit((values) => unlock.mutate(values))();
  return (
    <Screen
      title={t`Enter your PIN`}
      footer={<Button label={t`Continue`} busy={unlock.isPending} onPress={submit} testID="submit" />}
    >
      <Text>{t`This device is new to us. After your PIN you can trade at once, while anything that leaves your account waits for a safety period.`}</Text>
      <FormField
        pin
        control={control}
        name="pin"
        label={t`Your six-digit PIN`}
        parse={parseCode}
        autoFocus
        onSubmitEditing={submit}
      />
      <Failure error={unlock.error} />
      <Button kind="quiet" label={t`I forgot my PIN`} to="/recovery?purpose=pin" testID="forgot-pin" />
      <Button kind="quiet" label={t`Sign out`} onPress={signOut} testID="sign-out" />
    </Screen>
  );
}
