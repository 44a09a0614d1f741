import type { Answer } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { Action, type FormField, useFormat } from '~/ui';

export type Settings = Answer<'get', '/operator/settings'>;
export type Setting = Settings['items'][number];

const inputKinds: Record<string, FormField['kind']> = { rial: 'rial', integer: 'whole', text: 'text' };

export function EditSetting({ setting, label }: { setting: Setting; label: string }): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const { key, kind, choices, value, money } = setting;
  const present = text(setting.shown);
  const field: FormField = {
    label: text(setting.label),
    hint: t`Now: ${present}`,
    initial: String(value),
    choices: choices && Object.fromEntries(choices.map((choice) => [String(choice.value), text(choice.label)])),
    optional: kind === 'text' ? 'unmarked' : false,
    kind: inputKinds[kind] ?? 'code',
  };
  const read = (typed: string): Setting['value'] =>
    kind === 'boolean' ? typed === 'true' : kind === 'integer' ? Number(typed) : typed;
  return (
    <Action
      testId="edit"
      label={label}
      submit={money ? t`Send for approval` : t`Save`}
      question={money ? t`This takes effect once a second operator approves it.` : undefined}
      fields={{ value: field }}
      send={(values, command) =>
        api.put('/operator/settings/{key}', { ...command, path: { key }, body: { value: read(values.value) } })
      }
    />
  );
}
