import { useLingui } from '@lingui/react/macro';
import { POLL_MS, useGet, usePortfolio } from '~/api/hooks';
import { type NextStep, useNextStep } from '~/features/identity/next-step';

/** From signing in to the first gram, there is always one thing to do next. */
export function useFirstSteps(): NextStep | undefined {
  const { t } = useLingui();
  const [step, portfolio] = [useNextStep('verified'), usePortfolio().data];
  const hasNoMetal = portfolio?.holdings.every(({ grams }) => grams === '0.000') ?? false;
  const cards = useGet('/cards', { enabled: !step && hasNoMetal, refetchInterval: POLL_MS }).data?.items;
  if (step || !hasNoMetal || !cards) return step;
  if (portfolio?.wallet.balanceRial !== '0')
    return {
      name: 'buy',
      icon: 'trade',
      title: t`Buy your first gram`,
      text: t`Any amount will do: it need not be a whole gram.`,
      action: { label: t`Buy gold or silver`, to: '/trade' },
    };
  const hasCard = cards.some(({ verified }) => verified);
  if (!hasCard && cards.some(({ state }) => state === 'review'))
    return {
      name: 'card-review',
      icon: 'clock',
      title: t`We are checking your card`,
      text: t`You can deposit as soon as it is verified.`,
    };
  if (!hasCard)
    return {
      name: 'card',
      icon: 'card',
      title: t`Add your bank card`,
      text: t`Deposits and withdrawals use your own card.`,
      action: { label: t`Add a card`, to: '/cards/new' },
    };
  return {
    name: 'deposit',
    icon: 'wallet',
    title: t`Put money in your wallet`,
    text: t`Then you can buy at any hour.`,
    action: { label: t`Deposit`, to: '/deposit' },
  };
}
