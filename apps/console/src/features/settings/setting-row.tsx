import { useLingui } from '@lingui/react/macro';
import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Dialog, List, Mark, useFormat } from '~/ui';
import { EditSetting, type Setting } from './edit-setting';

export function SettingRow({ setting }: { setting: Setting }): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const [showsHistory, { open, close }] = useDisclosure();
  const proposed = setting.proposed && text(setting.proposed);
  return (
    <Group className="ruled" data-testid={setting.key}>
      <Text flex="1 1 280px">{text(setting.label)}</Text>
      {proposed ? <Mark tone="waiting">{t`Awaiting approval: ${proposed}`}</Mark> : null}
      <Group gap={6} ms="auto" justify="end">
        <Text fw={700} me={6}>
          <bdi>{text(setting.shown)}</bdi>
        </Text>
        <EditSetting setting={setting} label={t`Edit`} />
        <Button onClick={open} aria-haspopup="dialog" data-testid="history">{t`History`}</Button>
      </Group>
      <Dialog wide opened={showsHistory} onClose={close} title={text(setting.label)}>
        <List plain url="/operator/audit" fixed={{ subjectId: setting.key }} omit={['action', 'subject']} />
      </Dialog>
    </Group>
  );
}
