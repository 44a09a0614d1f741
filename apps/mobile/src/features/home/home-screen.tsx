import { metals } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { POLL_MS, useGet, usePortfolio, useUnlocked } from '~/api/hooks';
import { type NextStep, useNextStep } from '~/features/identity/next-step';
import { HaltNotice } from '~/features/prices/halt-notice';
import { PriceSection } from '~/features/prices/price-section';
import { usePrices } from '~/features/prices/use-quote';
import { Empty, IconButton, Loaded, Money, Plate, Row, Screen, Section } from '~/ui';

/** From signing in to the first gram, there is always one thing to do next. */
function useFirstSteps(): NextStep | undefined {
  const { t } = useLingui();
  const [step, portfolio] = [useNextStep('verified'), usePortfolio().data];
  const hasNoMetal = portfolio?.holdings.every(({ grams }) => grams === '0.000') ?? false;
  const cards = useGet('/cards', { enabled: !step && hasNoMetal }).data?.items;
  if (step || !hasNoMetal || !cards) return step;
  const go = (to: string): NextStep['action'] => ({ label: '', to });
  if (portfolio?.wallet.balanceRial !== '0')
    return {
      name: 'buy',
      icon: 'trade',
      title: t`Buy your first gram`,
      text: t`Any amount will do: it need not be a whole gram.`,
      action: go('/trade'),
    };
  if (cards.length === 0)
    return {
      name: 'card',
      icon: 'card',
      title: t`Add your bank card`,
      text: t`Deposits and withdrawals use your own card.`,
      action: go('/cards/new'),
    };
  return {
    name: 'deposit',
    icon: 'wallet',
    title: t`Put money in your wallet`,
    text: t`Then you can buy at any hour.`,
    action: go('/deposit'),
  };
}

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const [step, unlocked, portfolio] = [useFirstSteps(), useUnlocked(), usePortfolio().data];
  const unread = useGet('/notices/unread', { enabled: unlocked, refetchInterval: POLL_MS }).data?.count;
  return (
    <Screen
      tab
      title={t`Gold & Silver`}
      tools={
        unlocked && (
          <IconButton
            icon="bell"
            label={unread ? t`Notices, some unread` : t`Notices`}
            marked={Boolean(unread)}
            to="/notices"
            testID="notices"
          />
        )
      }
    >
      {unlocked && portfolio && portfolio.totalRial !== '0' ? (
        <Plate label={t`Total assets`}>
          <Money onPlate size="figure" rial={portfolio.totalRial} testID="home-total" />
        </Plate>
      ) : null}
      {step ? (
        <Section>
          <Row
            icon={step.icon}
            label={step.name === 'sign-in' ? t`Sign in` : step.title}
            hint={step.name === 'sign-in' ? step.title : step.text}
            to={step.action?.to}
            testID={`step-${step.name}`}
          />
        </Section>
      ) : null}
      <HaltNotice />
      <Loaded query={usePrices()}>
        {({ items }) =>
          items.length > 0 ? (
            metals.map((metal) => <PriceSection key={metal} metal={metal} />)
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
