import { useLingui } from '@lingui/react/macro';
import { AppShell, Box, Burger, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Outlet, useLocation } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useGet, useSession } from '~/api/client';
import { useHasRole } from '~/features/operators/roles';
import { SignInPage } from '~/features/operators/sign-in-page';
import { useIdleSignOut } from '~/features/operators/sign-out';
import { CustomerSearch } from './customer-search';
import { NoSuchPage } from './dead-ends';
import { DisplayTools } from './display-tools';
import { pageAt } from './pages';
import { Sidebar } from './sidebar';

function Desk(): ReactNode {
  const { t } = useLingui();
  const [opened, { toggle, close }] = useDisclosure();
  const [hasRole, me] = [useHasRole(), useGet('/operator/me').data];
  const roles = pageAt(useLocation().pathname.split('/').at(-1) ?? '')?.roles;
  return (
    <AppShell
      layout="alt"
      header={{ height: 48 }}
      navbar={{ width: 224, breakpoint: 'sm', collapsed: { mobile: !opened } }}
      padding="md"
    >
      <AppShell.Header px="md" zIndex={102}>
        <Group h="100%" gap={8} wrap="nowrap">
          <Burger opened={opened} onClick={toggle} hiddenFrom="sm" size="sm" aria-label={t`Menu`} data-testid="menu" />
          <Box w={300} miw={0} me="auto">
            <CustomerSearch />
          </Box>
          <DisplayTools />
        </Group>
      </AppShell.Header>
      <Sidebar opened={opened} onPick={close} />
      <AppShell.Main>{me && roles && !hasRole(...roles) ? <NoSuchPage /> : <Outlet />}</AppShell.Main>
    </AppShell>
  );
}

export function Shell(): ReactNode {
  useIdleSignOut();
  return useSession(({ token }) => token) ? <Desk /> : <SignInPage />;
}
