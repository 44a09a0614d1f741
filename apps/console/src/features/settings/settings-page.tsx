import { searchKey } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useGet } from '~/api/client';
import { Empty, Loaded, Page, PageTabs, Panel, SearchBox, useFilters, useFormat } from '~/ui';
import { Checklist } from './checklist';
import type { Setting } from './edit-setting';
import { SettingRow } from './setting-row';

function SettingGroups({ items }: { items: Setting[] }): ReactNode {
  const { t } = useLingui();
  const [{ text }, [{ q = '' }]] = [useFormat(), useFilters()];
  const titles: Record<string, string> = {
    dealer: t`The dealer`,
    trading: t`Trading`,
    prices: t`Prices`,
    deposits: t`Deposits`,
    withdrawals: t`Withdrawals`,
    facility: t`Facilities`,
    vault: t`Vault`,
    transfers: t`Transfers`,
    delivery: t`Deliveries`,
    store: t`Store`,
    support: t`Support`,
    notices: t`Support`,
    identity: t`Account safety`,
    ledger: t`Account safety`,
  };
  const titleOf = ({ key }: Setting): string => titles[key.slice(0, key.indexOf('.'))] ?? t`The dealer`;
  const found = items.filter((item) => searchKey(titleOf(item) + text(item.label) + item.key).includes(searchKey(q)));
  const order = Object.values(titles);
  return (
    <Stack>
      <SearchBox label={t`Find a setting`} />
      {found.length === 0 && <Empty>{t`No setting has that name.`}</Empty>}
      {[...Map.groupBy(found, titleOf)]
        .sort(([a], [b]) => order.indexOf(a) - order.indexOf(b))
        .map(([title, settings]) => (
          <Panel key={title} title={title}>
            <div>
              {settings.map((setting) => (
                <SettingRow key={setting.key} setting={setting} />
              ))}
            </div>
          </Panel>
        ))}
    </Stack>
  );
}

export function SettingsPage(): ReactNode {
  const { t } = useLingui();
  const { figure } = useFormat();
  return (
    <Page title={t`Settings`} about={t`A change needs no restart. One that bears on money needs a second operator.`}>
      <Loaded query={useGet('/operator/settings')}>
        {(settings) => {
          const [done, all] = [settings.checklist.filter((step) => step.done), settings.checklist].map(({ length }) =>
            figure(length),
          );
          return (
            <PageTabs
              tabs={[
                ['all', t`All settings`, <SettingGroups key="all" items={settings.items} />],
                ['checklist', t`Before going live (${done} of ${all})`, <Checklist key="checklist" {...settings} />],
              ]}
            />
          );
        }}
      </Loaded>
    </Page>
  );
}
