import { parseCode, parsePin } from '@goldsilver/domain/identifiers';
import { compact, type Parsed, unreadable } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useMe, useSave } from '~/api/hooks';
import { Button, Failure, FormField, goBack, Screen, Text } from '~/ui';

/** Sets the first PIN, or changes it. */
export function PinScreen(): ReactNode {
  const { t } = useLingui();
  const changing = useMe().data?.hasPin;
  const { control, handleSubmit, getValues } = useForm<{ currentPin?: string; pin: string; pinAgain: string }>();
  const save = useSave(
    (body: { pin: string; currentPin?: string }) => api.put('/me/pin', { body }),
    changing ? goBack : undefined,
  );
  const differs = t`The two PINs differ.`;
  const matches = (text: string): Parsed<string> =>
    compact(text) === compact(getValues('pin') ?? '') ? parseCode(text) : unreadable('differs', differs, differs);
  const submit = (): unknown => handleSubmit(({ pin, currentPin }) => save.mutate({ pin, currentPin }))();
  return (
    <Screen
      title={changing ? t`Change PIN` : t`Choose a PIN`}
      footer={<Button label={t`Save`} busy={save.isPending} onPress={submit} testID="submit" />}
    >
      <Text>{t`These six digits confirm every trade and payment. We will never ask for them by phone or message.`}</Text>
      {changing ? <FormField pin control={control} name="currentPin" label={t`Current PIN`} parse={parseCode} /> : null}
      <FormField pin control={control} name="pin" label={t`New PIN`} parse={parsePin} />
      <FormField
        pin
        control={control}
        name="pinAgain"
        label={t`The new PIN again`}
        parse={matches}
        onSubmitEditing={submit}
      />
      <Failure error={save.error} />
    </Screen>
  );
}
