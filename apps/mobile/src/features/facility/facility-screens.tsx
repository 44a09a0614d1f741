import type { Schemas } from '@goldsilver/client';
import { tehranDay } from '@goldsilver/domain/calendar';
import { instalmentSchedule } from '@goldsilver/domain/facility';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import { confirm } from '~/features/confirm/confirmation';
import { HaltNotice } from '~/features/prices/halt-notice';
import { useMetalTitles } from '~/features/prices/use-quote';
import {
  AmountField,
  Badge,
  Banner,
  Button,
  Choices,
  Hint,
  Icon,
  Loaded,
  Money,
  Plate,
  Receipt,
  Row,
  Screen,
  Section,
  Shares,
  Text,
  type Tone,
  useAmount,
  useFormat,
  useId,
} from '~/ui';

type Facility = Schemas['Facility'];

function useFacilityWords(): Record<Facility['state'], { title: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    requested: { title: t`Awaiting approval`, tone: 'waiting' },
    active: { title: t`Active`, tone: 'good' },
    repaid: { title: t`Repaid`, tone: 'good' },
    defaulted: { title: t`In default`, tone: 'bad' },
    rejected: { title: t`Not completed`, tone: 'plain' },
  };
}

function Schedule({
  instalments,
}: {
  instalments: { dueDate: string; amountRial: bigint | string; paidAt?: string | null }[];
}): ReactNode {
  const { t } = useLingui();
  const { day } = useFormat();
  return (
    <Section title={t`Instalments`}>
      {instalments.map(({ dueDate, amountRial, paidAt }) => (
        <Row
          key={dueDate}
          start={<Icon name={paidAt ? 'done' : 'circle'} colour={paidAt ? 'gain' : 'outline'} />}
          label={day(dueDate)}
          hint={paidAt ? t`Paid` : undefined}
          value={<Money rial={amountRial} testID="instalment" />}
        />
      ))}
    </Section>
  );
}

export function FacilityScreen(): ReactNode {
  const { t } = useLingui();
  const [format, amount, online, titles, words] = [
    useFormat(),
    useAmount('money'),
    useOnline(),
    useMetalTitles(),
    useFacilityWords(),
  ];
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
            reasons.map((reason) => (
              <Banner key={reason} testID="reason">
                {reason}
              </Banner>
            ))
          ) : (
            <>
              <Plate label={t`Your limit`}>
                <Money onPlate size="figure" rial={limitRial} testID="limit" />
                <Text size="small" colour="onPlateMuted">{t`You repay exactly what you take, with no guarantor.`}</Text>
              </Plate>
              <Choices label={t`Metal`} testID="metal" value={metal} onChange={setMetal} options={titles} />
              <AmountField amount={amount} label={t`Amount of money`} error={error} testID="amount" />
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

function FacilityActions({ facility: { id, state, owedRial, instalments } }: { facility: Facility }): ReactNode {
  const { t } = useLingui();
  const [{ money }, offline] = [useFormat(), !useOnline()];
  if (state === 'requested')
    return (
      <CancelButton
        label={t`Withdraw the request`}
        sentence={t`Nothing has been bought, and you owe nothing.`}
        send={(proof) => api.post('/facilities/{id}/cancel', { path: { id }, ...proof })}
      />
    );
  function pay(all: boolean): void {
    const amountRial = BigInt(all ? owedRial : (instalments.find(({ paidAt }) => !paidAt)?.owedRial ?? 0));
    const total = money(amountRial);
    confirm({
      title: t`Instalment`,
      sentence: t`${total} is paid from your wallet.`,
      amountRial,
      send: (proof) => api.post('/facilities/{id}/pay', { path: { id }, body: { all }, ...proof }),
    });
  }
  return (
    <Shares>
      <Button label={t`Pay one now`} disabled={offline} onPress={() => pay(false)} testID="pay-one" />
      <Button kind="plain" label={t`Pay off`} disabled={offline} onPress={() => pay(true)} testID="pay-off" />
    </Shares>
  );
}

export function FacilityDetailScreen(): ReactNode {
  const { t } = useLingui();
  const [format, words] = [useFormat(), useFacilityWords()];
  const query = useGet('/facilities/{id}', { path: { id: useId() }, refetchInterval: POLL_MS });
  const isOpen = query.data && query.data.state !== 'repaid' && query.data.state !== 'rejected';
  return (
    <Screen title={t`Buy in instalments`} footer={isOpen && <FacilityActions facility={query.data} />}>
      <Loaded query={query}>
        {(row) => (
          <Receipt
            {...row}
            {...words[row.state]}
            note={row.state === 'requested' ? t`The weight and dates are fixed on approval.` : row.note}
            facts={[
              [t`Amount of money`, format.money(row.principalRial)],
              [t`Weight`, `${format.grams(row.grams)} ${format.metal(row.metal)}`],
              [t`Locked`, row.lockedGrams !== '0.000' && format.grams(row.lockedGrams)],
              [t`Still owed`, row.owedRial !== '0' && format.money(row.owedRial), 'owed'],
            ]}
          >
            {row.instalments.length > 0 ? <Schedule instalments={row.instalments} /> : null}
          </Receipt>
        )}
      </Loaded>
    </Screen>
  );
}
