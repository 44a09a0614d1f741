import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, SimpleGrid, Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import { Circle, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { Action, type FormField, Loaded, Page, Panel, useFormat } from '~/ui';

type Setting = Answer<'get', '/operator/settings'>['items'][number];

function SettingRow({ setting: { key, label, kind, choices, value, money } }: { setting: Setting }): ReactNode {
  const { t } = useLingui();
  const { text, figure } = useFormat();
  const options: Record<string, string> | undefined =
    kind === 'boolean'
      ? { true: t`On`, false: t`Off` }
      : choices && Object.fromEntries(choices.map((choice) => [choice, choice]));
  const field: FormField = {
    label: text(label),
    initial: String(value),
    choices: options,
    optional: kind === 'text',
    kind: kind === 'rial' ? 'rial' : kind === 'integer' ? 'whole' : 'text',
  };
  const units: Record<string, string> = { rial: t`Rial`, grams: t`g`, percent: t`%` };
  const typed = (entered: string): Setting['value'] =>
    kind === 'boolean' ? entered === 'true' : kind === 'integer' ? Number(entered) : entered;
  return (
    <Group wrap="nowrap" gap="xs" data-testid={key}>
      <Text size="sm" flex={1}>
        {text(label)}
      </Text>
      <Text size="sm" fw={700}>
        <bdi>{options?.[String(value)] ?? (kind in units || kind === 'integer' ? figure(String(value)) : value)}</bdi>{' '}
        {units[kind]}
      </Text>
      <Action
        testId="edit"
        label={t`Edit`}
        question={money ? t`This takes effect once a second operator approves it.` : undefined}
        fields={{ value: field }}
        send={(values, command) =>
          api.put('/operator/settings/{key}', { ...command, path: { key }, body: { value: typed(values.value) } })
        }
      />
      <Button
        size="compact-sm"
        renderRoot={(props) => <Link {...props} to="/audit" search={{ q: key }} />}
      >{t`History`}</Button>
    </Group>
  );
}

export function SettingsPage(): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const titles: Record<string, string> = {
    dealer: t`The dealer`,
    identity: t`Account safety`,
    ledger: t`Limits`,
    prices: t`Prices`,
    trading: t`Trade`,
    deposits: t`Deposits`,
    withdrawals: t`Withdrawals`,
    vault: t`Vault`,
    transfers: t`Transfers`,
    facility: t`Facilities`,
    store: t`Store`,
    delivery: t`Deliveries`,
    support: t`Support`,
  };
  return (
    <Page title={t`Settings`}>
      <Loaded query={useGet('/operator/settings')}>
        {({ items, checklist }) => (
          <>
            <Panel title={t`Before going live`} testId="checklist">
              <SimpleGrid cols={{ base: 1, md: 2 }} verticalSpacing={4}>
                {checklist.map((item) => (
                  <Group key={item.text.en} gap="xs" wrap="nowrap">
                    {item.done ? (
                      <CircleCheck size={16} color="var(--gain)" role="img" aria-label={t`Done.`} />
                    ) : (
                      <Circle size={16} role="img" aria-label={t`Pending`} />
                    )}
                    <Text size="sm">{text(item.text)}</Text>
                  </Group>
                ))}
              </SimpleGrid>
            </Panel>
            {[...Map.groupBy(items, ({ key }) => key.slice(0, key.indexOf('.')))].map(([group, settings]) => (
              <Panel key={group} title={titles[group] ?? group}>
                {settings.map((setting) => (
                  <SettingRow key={setting.key} setting={setting} />
                ))}
              </Panel>
            ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}
