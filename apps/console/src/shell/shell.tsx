import { useLingui } from '@lingui/react/macro';
import { AppShell, Badge, Burger, Button, Group, NavLink, ScrollArea, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Link, Outlet } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { POLL_MS, useGet, useSession } from '~/api/client';
import { ChangePassword } from '~/features/operators/change-password';
import { SignInPage } from '~/features/operators/sign-in-page';
import { signOut, useIdleSignOut } from '~/features/operators/sign-out';
import { useHasRole } from '~/features/operators/use-role';
import { useFormat } from '~/ui';
import { DisplayTools } from './display-tools';
import { groups } from './pages';

function Sidebar({ onPick }: { onPick(): void }): ReactNode {
  const { t } = useLingui();
  const [{ figure }, hasRole, queues] = [
    useFormat(),
    useHasRole(),
    useGet('/operator/attention', { refetchInterval: POLL_MS }).data?.queues,
  ];
  return groups.map(({ label, pages }) => {
    const open = pages.filter(({ roles }) => !roles || hasRole(...roles));
    return open.length === 0 ? null : (
      <div key={label.id}>
        <Text size="xs" c="gold.3" px="sm" pt="xs">
          {t(label)}
        </Text>
        {open.map(({ path, search, icon: Icon, ...page }) => {
          const count = queues?.find(({ name }) => name === path)?.count;
          return (
            <NavLink
              key={path}
              renderRoot={(props) => (
                <Link
                  {...props}
                  to={`/${path}`}
                  search={search}
                  activeOptions={{ exact: !path, includeSearch: false }}
                />
              )}
              label={t(page.label)}
              leftSection={<Icon size={16} />}
              rightSection={
                count ? (
                  <Badge variant="filled" size="sm">
                    {figure(count)}
                  </Badge>
                ) : null
              }
              onClick={onPick}
              data-testid={`nav-${path || 'today'}`}
            />
          );
        })}
      </div>
    );
  });
}

function Desk(): ReactNode {
  const { t } = useLingui();
  const [opened, { toggle, close }] = useDisclosure();
  return (
    <AppShell
      layout="alt"
      header={{ height: 48 }}
      navbar={{ width: 230, breakpoint: 'sm', collapsed: { mobile: !opened } }}
      padding="md"
    >
      <AppShell.Header px="md" zIndex={102}>
        <Group h="100%" gap="xs" wrap="nowrap">
          <Burger opened={opened} onClick={toggle} hiddenFrom="sm" size="sm" aria-label={t`Menu`} />
          <Text size="sm" me="auto" data-testid="operator-name">
            {useGet('/operator/me').data?.name}
          </Text>
          <DisplayTools />
          <Button size="xs" onClick={signOut} data-testid="sign-out">{t`Sign out`}</Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className="sidebar" bg="var(--plate)" p="xs" withBorder={false}>
        <Text fw={700} size="lg" c="gold.5" px="sm">{t`Gold & Silver`}</Text>
        <AppShell.Section grow component={ScrollArea}>
          <Sidebar onPick={close} />
          <Group p="sm">
            <ChangePassword />
          </Group>
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main>
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}

export function Shell(): ReactNode {
  useIdleSignOut();
  return useSession(({ token }) => token) ? <Desk /> : <SignInPage />;
}
