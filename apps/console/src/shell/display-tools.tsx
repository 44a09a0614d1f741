import { useLingui } from '@lingui/react/macro';
import { ActionIcon, Badge, Button, useMantineColorScheme } from '@mantine/core';
import { SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { queries, useGet, useSession } from '~/api/client';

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
      {useGet('/config').data?.mode === 'sandbox' ? <Badge variant="filled">{t`Sandbox`}</Badge> : null}
      <Button size="xs" lang={other} onClick={switchLanguage} data-testid="language">
        {other === 'fa' ? 'فارسی' : 'English'}
      </Button>
      <ActionIcon variant="default" size={30} aria-label={t`Theme`} onClick={toggleColorScheme}>
        <SunMoon size={16} />
      </ActionIcon>
    </>
  );
}
