import { useLingui } from '@lingui/react/macro';
import { AppShell, Badge, Box, Button, Group, NavLink, ScrollArea, Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { ChangePassword } from '~/features/operators/change-password';
import { useHasRole, useRoleNames } from '~/features/operators/roles';
import { signOut } from '~/features/operators/sign-out';
import { useFormat } from '~/ui';
import { Brand } from './brand';
import { groups, type PageEntry } from './pages';

function PageLink({ page, onPick }: { page: PageEntry; onPick(): void }): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  const { path, label, search, icon: Icon } = page;
  const count = useGet('/operator/attention').data?.queues.find(({ name }) => name === path)?.count;
  return (
    <NavLink
      renderRoot={(props) => (
        <Link
          {...props}
          to={`/${path}`}
          search={count ? search : undefined}
          activeOptions={{ exact: !path, includeSearch: false }}
        />
      )}
      label={t(label)}
      leftSection={<Icon size={16} />}
      rightSection={
        count ? (
          <Badge c="var(--mantine-color-black)" fz="xs" px={6} miw={22}>
            {figure(count)}
          </Badge>
        ) : null
      }
      onClick={onPick}
      data-testid={`nav-${path || 'today'}`}
    />
  );
}

/** On a narrow window it shows only while `opened`. */
export function Sidebar({ opened, onPick }: { opened: boolean; onPick(): void }): ReactNode {
  const { t } = useLingui();
  const [hasRole, roleNames, me] = [useHasRole(), useRoleNames(), useGet('/operator/me').data];
  // The one poll behind every count and alert in the console.
  useGet('/operator/attention', { refetchInterval: POLL_MS });
  const open = groups
    .map(({ label, pages }) => ({ label, pages: pages.filter(({ roles }) => !roles || hasRole(...roles)) }))
    .filter(({ pages }) => pages.length > 0);
  return (
    <AppShell.Navbar
      className="sidebar"
      visibleFrom={opened ? undefined : 'sm'}
      bg="var(--plate)"
      p={8}
      withBorder={false}
    >
      <Box px={8} h={36}>
        <Brand />
      </Box>
      <AppShell.Section grow component={ScrollArea} type="auto" scrollbarSize={6}>
        {open.map(({ label, pages }) => (
          <div key={label.id}>
            <Text fz={12} c="gold.3" px={8} pt={7}>
              {t(label)}
            </Text>
            {pages.map((page) => (
              <PageLink key={page.path} page={page} onPick={onPick} />
            ))}
          </div>
        ))}
      </AppShell.Section>
      <footer>
        <Text size="xs" p={4} truncate data-testid="operator-name">
          <bdi>{me?.name}</bdi> {me && `(${roleNames[me.role]})`}
        </Text>
        <Group gap={6}>
          <ChangePassword />
          <Button onClick={signOut} data-testid="sign-out">{t`Sign out`}</Button>
        </Group>
      </footer>
    </AppShell.Navbar>
  );
}
