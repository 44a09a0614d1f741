import { bankOfCard, bankOfSheba, parseCardNumber, parseSheba } from '@goldsilver/domain/identifiers';
import { compact } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useOnline, useSave } from '~/api/hooks';
import { Button, Failure, FormField, goBack, inGroups, keepCaret, Screen, Text, useFormat } from '~/ui';

export function NewCardScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const { control, handleSubmit } = useForm<{ cardNumber: string; iban?: string }>();
  const add = useSave((body: { cardNumber: string; iban?: string }) => api.post('/cards', { body }), goBack);
  const submit = (): unknown =>
    handleSubmit(({ cardNumber, iban }) => add.mutate({ cardNumber, iban: iban?.trim() || undefined }))();
  return (
    <Screen
      title={t`Add a card`}
      footer={<Button label={t`Save`} disabled={!useOnline()} busy={add.isPending} onPress={submit} testID="submit" />}
    >
      <Text>{t`The card and its account must be in your own name.`}</Text>
      <FormField
        control={control}
        name="cardNumber"
        label={t`Card number`}
        parse={parseCardNumber}
        tidy={(text) => inGroups(compact(text), 4)}
        onChange={keepCaret}
        numeric
        autoFocus
        autoComplete="cc-number"
        hint={(text) => bankOfCard(text)?.[language]}
      />
      <FormField
        control={control}
        name="iban"
        label={t`Sheba`}
        parse={parseSheba}
        numeric
        optional
        hint={(text) =>
          bankOfSheba(text)?.[language] ?? t`The 24 digits after IR. Leave it empty and we will look it up.`
        }
        onSubmitEditing={submit}
      />
      <Failure error={add.error} />
    </Screen>
  );
}
