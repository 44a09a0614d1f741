import { useLingui } from '@lingui/react/macro';
import { ActionIcon, Button, useMantineColorScheme } from '@mantine/core';
import { SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { queries, useGet, useSession } from '~/api/client';
import { Mark } from '~/ui';

export function DisplayTools(): ReactNode {
  const { t } = useLingui();
  const other = useSession(({ language }) => (language === 'fa' ? 'en' : 'fa'));
  const { toggleColorScheme } = useMantineColorScheme();
  function switchLanguage(): void {
    useSession.setState({ language: other });
    void queries.invalidateQueries();
  }
  return (
    <>
      {useGet('/config').data?.mode === 'sandbox' ? <Mark tone="waiting">{t`Sandbox`}</Mark> : null}
      <Button lang={other} onClick={switchLanguage} data-testid="language">
        {other === 'fa' ? 'فارسی' : 'English'}
      </Button>
      <ActionIcon
        variant="default"
        size={30}
        aria-label={t`Light or dark`}
        data-testid="theme"
        onClick={toggleColorScheme}
      >
        <SunMoon size={16} />
      </ActionIcon>
    </>
  );
}
