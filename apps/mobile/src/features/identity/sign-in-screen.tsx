import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useMe } from '~/api/hooks';
import { useSignedIn } from '~/state/session';
import { goBack, Loaded, Screen } from '~/ui';
import { CodeSteps } from './code-steps';
import { PinScreen } from './pin-screen';
import { TermsScreen } from './terms-screen';
import { UnlockScreen } from './unlock-screen';

function Leave(): ReactNode {
  useEffect(goBack, []);
  return null;
}

/** Shows whichever step the account still needs, so that leaving halfway loses nothing. */
export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const [signedIn, me] = [useSignedIn(), useMe()];
  if (!signedIn) return <CodeSteps />;
  if (!me.data)
    return (
      <Screen title={t`Sign in`}>
        <Loaded query={me}>{() => null}</Loaded>
      </Screen>
    );
  if (me.data.pinRequired) return <UnlockScreen />;
  if (!me.data.termsAccepted) return <TermsScreen />;
  if (!me.data.hasPin) return <PinScreen />;
  return me.data.kycState === 'none' ? <Redirect href="/verify" /> : <Leave />;
}
