import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Image, Linking } from 'react-native';
import { type PhotoSource, pickPhoto } from '~/device/photo';
import { Banner, Button, Failure, Hint, Padded, radius, Section, Shares, Text } from '~/ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint: string;
  camera: PhotoSource;
}

export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  camera,
}: Props<Values>): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name, rules: { required: t`Add this photo.` } });
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (photo) => typeof photo === 'object' && field.onChange(photo),
  });
  return (
    <Section title={label}>
      <Padded>
        {field.value ? (
          <Image
            source={{ uri: field.value.uri }}
            alt={label}
            accessibilityLabel={label}
            resizeMode="contain"
            style={{ height: 160, borderRadius: radius.control }}
            testID={`${name}-preview`}
          />
        ) : (
          <Hint>{hint}</Hint>
        )}
        <Shares>
          <Button
            kind="plain"
            icon="camera"
            label={t`Camera`}
            onPress={() => pick.mutate(camera)}
            testID={`${name}-camera`}
          />
          <Button
            kind="plain"
            icon="picture"
            label={t`Gallery`}
            onPress={() => pick.mutate('library')}
            testID={`${name}-library`}
          />
        </Shares>
        {pick.data === 'denied' ? (
          <>
            <Banner
              tone="waiting"
              testID="permission-denied"
            >{t`We need the camera or your photos only for these two pictures, to check that the account is yours. You can allow it in the settings.`}</Banner>
            <Button
              kind="quiet"
              label={t`Open the settings`}
              onPress={() => Linking.openSettings()}
              testID="open-settings"
            />
          </>
        ) : null}
        <Failure error={pick.error} />
        {fieldState.error ? (
          <Text size="small" colour="loss" role="alert">
            {fieldState.error.message}
          </Text>
        ) : null}
      </Padded>
    </Section>
  );
}
