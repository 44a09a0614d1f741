import type { Schemas } from '@goldsilver/client';
import { parsePhone, parsePostalCode } from '@goldsilver/domain/identifiers';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useGet, useMe, useSave } from '~/api/hooks';
import { Button, directionOf, Failure, FormField, Heading, inOwnOrder, OwnWords, Row, Section } from '~/ui';

type Address = Schemas['Address'];

export function addressText({ province, city, line }: Address): string {
  return inOwnOrder([...new Set([province, city]), line].join(directionOf(province) === 'ltr' ? ', ' : '، '));
}

/** A saved address or a new one. `withAddress` calls back only when the address is whole. */
export function useAddress(): { control: ReactNode; withAddress(then: (address: Address) => void): void } {
  const { t } = useLingui();
  const me = useMe().data;
  const form = useForm<Address>({ defaultValues: { recipient: me?.fullName ?? '', phone: me?.phone } });
  const saved = useGet('/addresses').data?.items ?? [];
  const [chosenId, choose] = useState<string>();
  const chosen = chosenId === 'new' ? undefined : (saved.find(({ id }) => id === chosenId) ?? saved[0]);
  const forget = useSave((id: string) => api.delete('/addresses/{id}', { path: { id } }));
  const control = (
    <>
      <Heading>{t`Deliver to`}</Heading>
      {saved.length > 0 ? (
        <Section>
          {saved.map(({ id, address }) => (
            <Row
              key={id}
              label={inOwnOrder(address.recipient)}
              hint={
                <OwnWords size="small" colour="muted">
                  {addressText(address)}
                </OwnWords>
              }
              selected={id === chosen?.id}
              onPress={() => choose(id)}
              testID="saved-address"
            />
          ))}
          <Row label={t`A new address`} selected={!chosen} onPress={() => choose('new')} testID="new-address" />
        </Section>
      ) : null}
      {chosen ? (
        <Button
          kind="quiet"
          label={t`Forget this address`}
          onPress={() => forget.mutate(chosen.id)}
          testID="forget-address"
        />
      ) : (
        <>
          <FormField control={form.control} name="recipient" label={t`Recipient`} autoComplete="name" maxLength={100} />
          <FormField
            control={form.control}
            name="phone"
            label={t`Mobile number`}
            parse={parsePhone}
            numeric
            inputMode="tel"
          />
          <FormField control={form.control} name="province" label={t`Province`} maxLength={50} />
          <FormField control={form.control} name="city" label={t`City`} maxLength={50} />
          <FormField
            control={form.control}
            name="line"
            label={t`Street and number`}
            autoComplete="street-address"
            multiline
            maxLength={300}
          />
          <FormField
            control={form.control}
            name="postalCode"
            label={t`Postal code`}
            parse={parsePostalCode}
            numeric
            autoComplete="postal-code"
          />
        </>
      )}
      <Failure error={forget.error} />
    </>
  );
  return { control, withAddress: (then) => (chosen ? then(chosen.address) : void form.handleSubmit(then)()) };
}
