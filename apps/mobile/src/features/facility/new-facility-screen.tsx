import { tehranDay } from '@goldsilver/domain/calendar';
import { instalmentSchedule } from '@goldsilver/domain/facility';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { useGet, useOnline } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { HaltNotice } from '~/features/prices/halt-notice';
import { MetalChoice } from '~/features/prices/metal-choice';
import {
  AmountField,
  Badge,
  Banner,
  Button,
  Choices,
  Empty,
  Hint,
  Loaded,
  Money,
  Plate,
  Row,
  Screen,
  Section,
  Text,
  useAmount,
  useFormat,
} from '~/ui';
import { useFacilityWords } from './facility-words';
import { Schedule } from './schedule';

export function NewFacilityScreen(): ReactNode {
  const { t } = useLingui();
  const [format, amount, online, words] = [useFormat(), useAmount('money'), useOnline(), useFacilityWords()];
  const [metal, setMetal] = useState<Metal>('gold');
  const [term, setTerm] = useState<'3' | '6' | '12'>('6');
  const [eligibility, facilities] = [useGet('/facilities/eligibility'), useGet('/facilities').data?.items ?? []];
  const eligible = eligibility.data?.reasons.length === 0;
  const error =
    amount.value && amount.value > BigInt(eligibility.data?.limitRial ?? 0) ? t`That is over your limit.` : undefined;
  const principal = error ? undefined : amount.value;

  function review(): void {
    if (!principal) return;
    const [total, name, count] = [format.money(principal), format.metal(metal), format.digits(term)];
    confirm({
      title: t`Buy in instalments`,
      sentence: t`Once approved, we buy ${total} of ${name} for you at that moment's price, and you repay the same sum in ${count} monthly instalments.`,
      amountRial: principal,
      receiptPath: '/facilities',
      send: (proof) =>
        api.post('/facilities', {
          ...proof,
          body: { metal, principalRial: String(principal), termMonths: Number(term) as 3 | 6 | 12 },
        }),
    });
  }

  return (
    <Screen
      title={t`Buy in instalments`}
      footer={
        eligible && <Button label={t`Continue`} disabled={!online || !principal} onPress={review} testID="review" />
      }
    >
      <HaltNotice scope="facility" />
      {facilities.length > 0 ? (
        <Section>
          {facilities.map(({ id, principalRial, createdAt, state }) => (
            <Row
              key={id}
              label={format.money(principalRial)}
              hint={format.moment(createdAt)}
              value={<Badge label={words[state].title} tone={words[state].tone} />}
              to={`/facilities/${id}`}
              testID="facility"
            />
          ))}
        </Section>
      ) : null}
      <Loaded query={eligibility}>
        {({ limitRial, reasons }) =>
          reasons.length > 0 ? (
            <>
              {facilities.length > 0 ? null : (
                <Empty
                  icon="calendar"
                  title={t`Buy now, and pay monthly`}
                  text={t`You repay exactly what you take, with no guarantor.`}
                />
              )}
              {reasons.map((reason) => (
                <Banner key={reason} testID="reason">
                  {reason}
                </Banner>
              ))}
            </>
          ) : (
            <>
              <Plate label={t`Your limit`}>
                <Money onPlate size="figure" rial={limitRial} testID="limit" />
                <Text size="small" colour="onPlateMuted">{t`You repay exactly what you take, with no guarantor.`}</Text>
              </Plate>
              <MetalChoice value={metal} onChange={setMetal} />
              <AmountField
                amount={amount}
                label={t({ message: 'Amount', context: 'money' })}
                error={error}
                testID="amount"
              />
              <Choices
                label={t`Term`}
                testID="term"
                value={term}
                onChange={setTerm}
                options={{ '3': t`3 months`, '6': t`6 months`, '12': t`12 months` }}
              />
              {principal ? (
                <Schedule instalments={instalmentSchedule(principal, Number(term), tehranDay(new Date()))} />
              ) : null}
              <Hint>{t`The usual commission is part of the purchase. The metal stays locked until the last instalment, and if one is long overdue we may sell enough of it to clear the debt.`}</Hint>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
