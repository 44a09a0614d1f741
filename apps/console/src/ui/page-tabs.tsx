import { Tabs } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useFilters } from './use-filters';

export type Tab = [name: string, label: string, content: ReactNode];

/** The tab is in the address. Changing it drops the filters, which belonged to the last one. */
export function PageTabs({ tabs }: { tabs: Tab[] }): ReactNode {
  const [[{ tab }], navigate] = [useFilters(), useNavigate()];
  return (
    <Tabs
      value={(tabs.find(([name]) => name === tab) ?? tabs[0])?.[0]}
      onChange={(next) => navigate({ to: '.', search: { tab: next }, resetScroll: false })}
      keepMounted={false}
    >
      <Tabs.List mb="sm">
        {tabs.map(([name, label]) => (
          <Tabs.Tab
            key={name}
            value={name}
            px={{ base: 6, sm: tabs.length > 10 ? 6 : 'sm' }}
            data-testid={`tab-${name}`}
          >
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(([name, , content]) => (
        <Tabs.Panel key={name} value={name}>
          {content}
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
