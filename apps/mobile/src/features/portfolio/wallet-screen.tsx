import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useOnline, usePages, usePortfolio } from '~/api/hooks';
import { useWithdrawalWords } from '~/features/withdrawals/withdrawal-words';
import {
  Badge,
  Button,
  Empty,
  Facts,
  Heading,
  Loaded,
  Money,
  PagedList,
  Plate,
  Row,
  Screen,
  Shares,
  useFormat,
} from '~/ui';
import { freeRial } from './free-balance';

export function WalletScreen(): ReactNode {
  const { t } = useLingui();
  const [format, offline, words] = [useFormat(), !useOnline(), useWithdrawalWords()];
  const header = (
    <Loaded query={usePortfolio()}>
      {(portfolio) => (
        <>
          <Plate label={t`Wallet balance`}>
            <Money onPlate size="figure" rial={portfolio.wallet.balanceRial} testID="balance" />
          </Plate>
          <Facts
            facts={[
              [t`Set aside`, format.money(portfolio.wallet.lockedRial), 'locked'],
              [t`Available`, format.money(freeRial(portfolio)), 'available'],
            ]}
          />
          <Heading>{t`Withdrawals`}</Heading>
        </>
      )}
    </Loaded>
  );
  const footer = (
    <Shares>
      <Button label={t`Deposit`} disabled={offline} to="/deposit" testID="wallet-deposit" />
      <Button kind="plain" label={t`Withdraw`} disabled={offline} to="/withdraw" testID="wallet-withdraw" />
    </Shares>
  );
  return (
    <Screen title={t`Wallet`} scrolls={false} footer={footer}>
      <PagedList
        pages={usePages('/withdrawals')}
        header={header}
        empty={<Empty icon="wallet" title={t`No withdrawals yet`} />}
      >
        {({ id, amountRial, createdAt, state }) => (
          <Row
            label={format.money(amountRial)}
            hint={format.moment(createdAt)}
            value={<Badge label={words[state].title} tone={words[state].tone} />}
            to={`/withdrawals/${id}`}
            testID="withdrawal"
          />
        )}
      </PagedList>
    </Screen>
  );
}
