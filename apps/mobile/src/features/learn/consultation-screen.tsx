import { tehranDay, timeOfDay } from '@goldsilver/domain/calendar';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { useGet, useOnline, useSave } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import { Button, Choices, Empty, Failure, Loaded, Screen, Stack, Text, useFormat } from '~/ui';

export function ConsultationScreen(): ReactNode {
  const { t } = useLingui();
  const [format, online, slots] = [useFormat(), useOnline(), useGet('/consultations/slots')];
  const booked = useGet('/consultations').data?.items.find(
    ({ state, slotAt }) => state === 'booked' && Date.parse(slotAt) > Date.now(),
  );
  const [slotAt, choose] = useState<string>();
  const book = useSave(() => api.post('/consultations', { body: { slotAt: slotAt ?? '' } }));
  const title = t`Free consultation`;
  if (booked) {
    const cancel = (
      <CancelButton
        label={t`Cancel the consultation`}
        sentence={t`The time is freed for someone else.`}
        send={() => api.post('/consultations/{id}/cancel', { path: { id: booked.id } })}
      />
    );
    return (
      <Screen title={title} footer={cancel}>
        <Empty
          testID="booked"
          icon="calendar"
          title={format.moment(booked.slotAt)}
          text={t`We will call your mobile number then.`}
        />
      </Screen>
    );
  }
  const dayOf = (at: string): string => tehranDay(new Date(at));
  return (
    <Screen
      title={title}
      footer={
        slots.data?.items.length !== 0 && (
          <Button
            label={t`Book`}
            disabled={!online || !slotAt}
            busy={book.isPending}
            onPress={book.mutate}
            testID="submit"
          />
        )
      }
    >
      <Loaded query={slots}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="calendar"
              title={t`No free times at present`}
              text={t`New times are added often. You can also write to support.`}
            >
              <Button kind="plain" label={t`Support`} to="/support" testID="ask-support" />
            </Empty>
          ) : (
            [...new Set(items.map(dayOf))].map((day) => (
              <Stack key={day} gap="s">
                <Text bold>{format.day(day)}</Text>
                <Choices
                  chips
                  label={format.day(day)}
                  testID="slot"
                  value={slotAt}
                  onChange={choose}
                  options={Object.fromEntries(
                    items.filter((at) => dayOf(at) === day).map((at) => [at, format.digits(timeOfDay(new Date(at)))]),
                  )}
                />
              </Stack>
            ))
          )
        }
      </Loaded>
      <Failure error={book.error} />
    </Screen>
  );
}
