import { useLingui } from '@lingui/react/macro';
import { Button } from '@mantine/core';
import { SignpostBig } from 'lucide-react';
import type { ReactNode } from 'react';
import { Empty, LinkButton, Page, Warning } from '~/ui';

export function NoSuchPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Page not available`}>
      <Empty icon={SignpostBig} testId="no-page" tools={<LinkButton label={t`Go to Today`} to="/" testId="home" />}>
        {t`This page does not exist, or is not open to your role.`}
      </Empty>
    </Page>
  );
}

/** Usually a page's script that could not be fetched, with no network or after an upgrade. */
export function BrokenPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Page not available`}>
      <Warning tools={<Button onClick={() => location.reload()} data-testid="reload">{t`Try again`}</Button>}>
        {t`This page could not be opened. Check your connection.`}
      </Warning>
    </Page>
  );
}
