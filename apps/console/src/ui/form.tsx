import { isUnknownOutcome, Problem } from '@goldsilver/client';
import { parseRial } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { queries } from '~/api/client';
import { type FormField, FormInput } from './form-input';
import { Warning } from './states';
import { useFormat } from './use-format';

export type FormFields = Record<string, FormField>;

type Values<Fields> = {
  -readonly [Name in keyof Fields]: Fields[Name] extends { choices: infer Choices } ? keyof Choices & string : string;
};

export interface FormProps<Fields extends FormFields, Result> {
  label: string;
  /** The button's words, where they are not the label. */
  submit?: string;
  fields?: Fields;
  /** In two columns. */
  wide?: boolean;
  /** The request id stays the same while an outcome is unknown, so that trying again cannot do the work twice. */
  send(values: Values<Fields>, command: { requestId: string }): Promise<Result>;
  onEdit?(): void;
  onDone?(result: Result): void;
}

function figureIn({ kind }: FormField, value = ''): ReturnType<typeof parseRial> | undefined {
  return value && (kind === 'rial' || kind === 'whole') ? parseRial(value) : undefined;
}

/** Nothing counts as done before the server agrees, and what was typed survives a refusal. */
export function Form<const Fields extends FormFields, Result>({
  label,
  submit = label,
  fields,
  wide,
  send,
  onEdit,
  onDone,
}: FormProps<Fields, Result>): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const entries = Object.entries<FormField>(fields ?? {});
  const requestId = useRef(uuid());
  const fieldAtFault = (error: Error | null): string | undefined =>
    entries.find(([name]) => error instanceof Problem && error.figures.field === name)?.[0];

  function faultIn(field: FormField, value: string): string | undefined {
    const figure = figureIn(field, value);
    if (figure && !figure.ok) return text(figure.text);
    if (field.optional || String(value ?? '').trim()) return undefined;
    return field.kind === 'day' ? t`Enter a date, or pick one from the calendar.` : t`Fill this in.`;
  }

  const form = useForm<Record<string, string>>({
    initialValues: Object.fromEntries(
      entries.map(([name, { initial, choices }]) => [name, initial ?? Object.keys(choices ?? {})[0] ?? '']),
    ),
    validate: Object.fromEntries(entries.map(([name, field]) => [name, (value: string) => faultIn(field, value)])),
    onValuesChange: onEdit,
  });

  const save = useMutation({
    mutationFn(typed: Record<string, string>) {
      const values = entries.map(([name, field]) => {
        const figure = figureIn(field, typed[name]);
        return [name, figure?.ok ? String(figure.value) : typed[name]];
      });
      return send(Object.fromEntries(values), { requestId: requestId.current });
    },
    onSuccess(result) {
      requestId.current = uuid();
      form.reset();
      onDone?.(result);
      void queries.invalidateQueries();
    },
    onError(error) {
      if (!isUnknownOutcome(error)) requestId.current = uuid();
      const name = fieldAtFault(error);
      if (name) form.setFieldError(name, error.message);
    },
  });

  return (
    <form onSubmit={form.onSubmit((values) => (save.isPending ? undefined : save.mutate(values)))}>
      <Stack gap="sm">
        {entries.length > 0 && (
          <SimpleGrid cols={{ base: 1, sm: wide ? 2 : 1 }} spacing="sm">
            {entries.map(([name, field]) => (
              <FormInput key={name} name={name} field={field} form={form} />
            ))}
          </SimpleGrid>
        )}
        <Warning>{!fieldAtFault(save.error) && save.error?.message}</Warning>
        <Button type="submit" size="sm" variant="filled" loading={save.isPending} data-autofocus data-testid="submit">
          {submit}
        </Button>
      </Stack>
    </form>
  );
}

export function fileBody(file: unknown): FormData {
  const body = new FormData();
  body.set('file', file as File);
  return body;
}
