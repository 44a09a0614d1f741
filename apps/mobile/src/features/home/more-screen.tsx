import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api, queries } from '~/api/client';
import { POLL_MS, useGet, useUnlocked } from '~/api/hooks';
import { type Preferences, usePreferences } from '~/state/preferences';
import { Badge, Choices, Padded, Row, Screen, Section, useFormat } from '~/ui';

function Display(): ReactNode {
  const { t } = useLingui();
  const [{ language, unit, theme }, unlocked] = [usePreferences(), useUnlocked()];
  function setLanguage(next: Preferences['language']): void {
    usePreferences.setState({ language: next });
    void queries.invalidateQueries();
    // Only the language of SMS rests on this, and it is sent again at each sign-in.
    if (unlocked) api.put('/me/language', { body: { language: next } }).catch(() => undefined);
  }
  return (
    <Section title={t`Display`}>
      <Padded>
        <Choices
          label={t`Language`}
          testID="language"
          value={language}
          onChange={setLanguage}
          options={{ fa: 'فارسی', en: 'English' }}
        />
        <Choices
          label={t`Unit of money`}
          testID="unit"
          value={unit}
          onChange={(next) => usePreferences.setState({ unit: next })}
          options={{ rial: t`Rial`, toman: t`Toman` }}
        />
        <Choices
          label={t`Theme`}
          testID="theme"
          value={theme}
          onChange={(next) => usePreferences.setState({ theme: next })}
          options={{ system: t`Auto`, light: t`Light`, dark: t`Dark` }}
        />
      </Padded>
    </Section>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useLingui();
  const { digits } = useFormat();
  const unread = useGet('/support/unread', { enabled: useUnlocked(), refetchInterval: POLL_MS }).data?.count;
  return (
    <Screen tab title={t`More`}>
      <Section>
        <Row icon="user" label={t`Profile and security`} to="/profile" testID="more-profile" />
        <Row icon="card" label={t`Bank cards`} to="/cards" testID="more-cards" />
      </Section>
      <Section>
        <Row icon="repeat" label={t`Savings plans`} to="/plans" testID="more-plans" />
        <Row icon="calendar" label={t`Buy in instalments`} to="/facility" testID="more-facility" />
        <Row icon="bell" label={t`Price alerts`} to="/alerts" testID="more-alerts" />
      </Section>
      <Section>
        <Row
          icon="chat"
          label={t`Support`}
          value={unread ? <Badge tone="bad" label={digits(unread)} testID="support-unread" /> : undefined}
          to="/support"
          testID="more-support"
        />
        <Row icon="learn" label={t`Learn`} to="/learn" testID="more-learn" />
        <Row icon="document" label={t`Terms and risks`} to="/terms" testID="more-terms" />
      </Section>
      <Display />
    </Screen>
  );
}
