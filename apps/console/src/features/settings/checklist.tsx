import { useLingui } from '@lingui/react/macro';
import { Group, Paper, Text } from '@mantine/core';
import { Circle, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormat } from '~/ui';
import { EditSetting, type Settings } from './edit-setting';

export function Checklist({ items, checklist }: Settings): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  return (
    <Paper px="md" py={4} data-testid="checklist">
      {checklist.map((step) => {
        const setting = items.find(({ key }) => key === step.key);
        return (
          <Group key={step.text.en} className="ruled" mih={43}>
            {step.done ? (
              <CircleCheck size={18} color="var(--gain)" role="img" aria-label={t`Done.`} />
            ) : (
              <Circle size={18} color="var(--mantine-color-dimmed)" role="img" aria-label={t`Waiting`} />
            )}
            <Text flex="1 1 240px">{text(step.text)}</Text>
            {setting ? (
              <Group gap="sm" ms="auto">
                <Text fw={700}>
                  <bdi>{text(setting.shown)}</bdi>
                </Text>
                {step.done ? null : <EditSetting setting={setting} label={t`Confirm or change`} />}
              </Group>
            ) : null}
          </Group>
        );
      })}
    </Paper>
  );
}
