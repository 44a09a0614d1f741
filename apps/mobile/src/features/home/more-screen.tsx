import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { POLL_MS, useGet, useUnlocked } from '~/api/hooks';
import { Badge, Row, Screen, Section, useFormat } from '~/ui';
import { Display } from './display-section';
import { LanguageSwitch } from './language-switch';

export function MoreScreen(): ReactNode {
  const { t } = useLingui();
  const { digits } = useFormat();
  const unread = useGet('/support/unread', { enabled: useUnlocked(), refetchInterval: POLL_MS }).data?.count;
  return (
    <Screen tab title={t`More`} tools={<LanguageSwitch />}>
      <Section>
        <Row icon="user" label={t`Profile and security`} to="/profile" testID="more-profile" />
        <Row icon="card" label={t`Bank cards`} to="/cards" testID="more-cards" />
        <Row icon="history" label={t`History`} to="/history" testID="more-history" />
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
