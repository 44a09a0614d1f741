import { metals } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { POLL_MS, useGet, usePortfolio, useUnlocked } from '~/api/hooks';
import { HaltNotice } from '~/features/prices/halt-notice';
import { PriceSection } from '~/features/prices/price-section';
import { usePrices } from '~/features/prices/use-quote';
import { Empty, IconButton, Loaded, Money, Plate, Row, Screen, Section } from '~/ui';
import { useFirstSteps } from './first-steps';
import { LanguageSwitch } from './language-switch';
import { StepCard } from './step-card';

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const [step, unlocked, portfolio] = [useFirstSteps(), useUnlocked(), usePortfolio().data];
  const unread = useGet('/notices/unread', { enabled: unlocked, refetchInterval: POLL_MS }).data?.count;
  return (
    <Screen
      tab
      title={t`Gold & Silver`}
      tools={
        unlocked ? (
          <IconButton
            icon="bell"
            label={unread ? t`Notices, some unread` : t`Notices`}
            marked={Boolean(unread)}
            to="/notices"
            testID="notices"
          />
        ) : (
          <LanguageSwitch />
        )
      }
    >
      {unlocked && portfolio && portfolio.totalRial !== '0' ? (
        <Plate label={t`Total assets`}>
          <Money onPlate size="figure" rial={portfolio.totalRial} testID="home-total" />
        </Plate>
      ) : null}
      {step ? <StepCard step={step} /> : null}
      <HaltNotice />
      <Loaded query={usePrices()}>
        {({ items }) =>
          items.length > 0 ? (
            metals.map((metal) => (
              <PriceSection key={metal} metal={metal} leads={metal === 'gold' && !(unlocked && step?.action)} />
            ))
          ) : (
            <Empty icon="chart" title={t`No prices yet`} />
          )
        }
      </Loaded>
      <Section>
        <Row
          icon="shield"
          label={t`Is my gold there?`}
          hint={t`Check it yourself, every day`}
          to="/reserves"
          testID="home-reserves"
        />
        <Row
          icon="store"
          label={t`Store`}
          hint={t`Bars and jewellery, delivered to your door`}
          to="/store"
          testID="home-store"
        />
      </Section>
    </Screen>
  );
}
