import { useLingui } from '@lingui/react/macro';
import { useMe } from '~/api/hooks';
import { useSignedIn } from '~/state/session';
import { type IconName, inOwnOrder } from '~/ui';

export interface NextStep {
  name: string;
  icon: IconName;
  title: string;
  text: string;
  action?: { label: string; to: string };
}

export type Need = 'signed-in' | 'verified';

/** What stands between this person and what they need, and what they can do about it. */
export function useNextStep(need: Need): NextStep | undefined {
  const { t, i18n } = useLingui();
  const [signedIn, me] = [useSignedIn(), useMe().data];
  if (!signedIn) {
    return {
      name: 'sign-in',
      icon: 'user',
      title: t`Start with your mobile number`,
      text: t`An account is free, and so is keeping your metal in our vault.`,
      action: { label: t`Sign in`, to: '/sign-in' },
    };
  }
  if (!me) return undefined;
  if (me.pinRequired)
    return {
      name: 'unlock',
      icon: 'lock',
      title: t`Enter your PIN`,
      text: t`This device is new to us, so we need your PIN once.`,
      action: { label: t`Continue`, to: '/sign-in' },
    };
  if (need === 'signed-in') return undefined;
  if (!me.hasPin)
    return {
      name: 'pin',
      icon: 'lock',
      title: t`Choose a PIN`,
      text: t`It confirms every trade and payment.`,
      action: { label: t`Continue`, to: '/sign-in' },
    };
  if (me.kycState === 'pending')
    return {
      name: 'pending',
      icon: 'clock',
      title: t`Verification pending`,
      text: t`We are checking your details, and will send an SMS when you can trade.`,
    };
  if (me.kycState !== 'verified') {
    const reason = me.kycNote?.[i18n.locale === 'fa' ? 'fa' : 'en'];
    const title = reason ? t`We could not verify you` : t`Verify your identity`;
    return {
      name: 'verify',
      icon: 'id',
      title,
      text: reason ? inOwnOrder(reason) : t`It takes your national ID card and a selfie.`,
      action: { label: reason ? t`Try again` : t`Start`, to: '/verify' },
    };
  }
  if (me.frozen)
    return {
      name: 'frozen',
      icon: 'freeze',
      title: t`Your account is frozen`,
      text: t`Your savings are safe. An identity review unfreezes it.`,
      action: { label: t`Unfreeze`, to: '/recovery?purpose=unfreeze' },
    };
  return undefined;
}
