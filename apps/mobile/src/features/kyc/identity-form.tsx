import { parseNationalId, parsePin } from '@goldsilver/domain/identifiers';
import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useOnline, useSave } from '~/api/hooks';
import { Button, Failure, FormField, Screen, useDayHint } from '~/ui';
import { PhotoField } from './photo-field';

interface Values {
  fullName: string;
  nationalId: string;
  birthDate: string;
  newPin: string;
  idCard: { file: Blob };
  selfie: { file: Blob };
}

/** The details and two photos that every identity review takes. With a `purpose` it is a recovery, and sets a new PIN. */
export function IdentityForm({
  title,
  purpose,
  children,
}: {
  title: string;
  purpose?: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const { control, handleSubmit, formState } = useForm<Values>();
  const send = useSave(({ idCard, selfie, ...details }: Values) => {
    const body = new FormData();
    for (const [name, value] of Object.entries({ ...details, purpose })) if (value) body.append(name, value);
    body.append('idCard', idCard.file, 'id-card.jpg');
    body.append('selfie', selfie.file, 'selfie.jpg');
    return api.post(purpose ? '/recovery' : '/kyc', { body });
  });
  // A wrong text field takes the focus, but a missing photo cannot, so this points to it.
  const [incomplete, setIncomplete] = useState<Error>();
  const submit = handleSubmit(
    (values) => send.mutate(values),
    (wrong) => {
      send.reset();
      const onlyPhotos = Object.keys(wrong).every((name) => name === 'idCard' || name === 'selfie');
      setIncomplete(onlyPhotos ? new Error(t`Some details are missing or wrong. See the notes above.`) : undefined);
    },
  );
  const { errors, submitCount } = formState;
  const footer = (
    <Button label={t`Send for review`} disabled={!useOnline()} busy={send.isPending} onPress={submit} testID="submit" />
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <FormField control={control} name="fullName" label={t`Full name`} autoComplete="name" maxLength={100} />
      <FormField control={control} name="nationalId" label={t`National ID`} parse={parseNationalId} numeric />
      <FormField
        control={control}
        name="birthDate"
        label={t`Birth date`}
        parse={parseDate}
        numeric
        hint={useDayHint('1981-08-03')}
      />
      {purpose ? <FormField pin control={control} name="newPin" label={t`New PIN`} parse={parsePin} /> : null}
      <PhotoField
        control={control}
        name="idCard"
        camera="back"
        label={t`Your national ID card`}
        hint={t`The whole card, flat and readable.`}
      />
      <PhotoField
        control={control}
        name="selfie"
        camera="front"
        label={t`A selfie`}
        hint={t`Your face in good light, without glasses or a mask.`}
      />
      <Failure key={submitCount} error={errors.idCard || errors.selfie ? incomplete : send.error} />
    </Screen>
  );
}
