import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline } from '~/api/hooks';
import { CancelButton } from '~/features/confirm/cancel-button';
import { confirm } from '~/features/confirm/confirmation';
import { Button, inOwnOrder, Loaded, Receipt, Screen, Shares, useFormat, useId } from '~/ui';
import { type Facility, useFacilityWords } from './facility-words';
import { Schedule } from './schedule';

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

export function FacilityScreen(): ReactNode {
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
            note={
              row.state === 'requested'
                ? t`The weight and dates are fixed on approval.`
                : row.note && inOwnOrder(row.note)
            }
            headline={[t({ message: 'Amount', context: 'money' }), format.money(row.principalRial)]}
            facts={[
              [t`Weight`, format.weight(row.grams, row.metal)],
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
