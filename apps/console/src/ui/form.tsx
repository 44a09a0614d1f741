import { isUnknownOutcome, Problem, type Schemas } from '@goldsilver/client';
import { parseRial } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { queries } from '~/api/client';
import { type FormField, FormInput } from './form-input';
import { Warning } from './page';
import { useFormat } from './use-format';

export interface FormProps<Name extends string, Result> {
  label: string;
  fields?: Record<Name, FormField>;
  /** The request id stays the same while an outcome is unknown, so that trying again cannot do the work twice. */
  send(values: Record<Name, string>, command: { requestId: string }): Promise<Result>;
  onDone?(result: Result): void;
}

/** Nothing counts as done before the server agrees, and what was typed survives a refusal. */
export function Form<Name extends string, Result>({ label, fields, send, onDone }: FormProps<Name, Result>): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const entries = Object.entries<FormField>(fields ?? {});
  const requestId = useRef(uuid());
  const figureIn = ({ kind }: FormField, value: string): ReturnType<typeof parseRial> | undefined =>
    value && (kind === 'rial' || kind === 'whole') ? parseRial(value) : undefined;

  const form = useForm<Record<string, string>>({
    initialValues: Object.fromEntries(
      entries.map(([name, { initial, choices }]) => [name, initial ?? Object.keys(choices ?? {})[0] ?? '']),
    ),
    validate: Object.fromEntries(
      entries.map(([name, field]) => [
        name,
        (value: string) => {
          const figure = figureIn(field, value);
          return figure && !figure.ok ? text(figure.text) : !value && !field.optional && t`Fill this in.`;
        },
      ]),
    ),
  });

  const save = useMutation({
    mutationFn(values: Record<string, string>) {
      const read = entries
        .map(([name, field]) => [name, figureIn(field, values[name] ?? '')] as const)
        .flatMap(([name, figure]) => (figure?.ok ? [[name, String(figure.value)]] : []));
      return send({ ...values, ...Object.fromEntries(read) }, { requestId: requestId.current });
    },
    onSuccess(result) {
      requestId.current = uuid();
      form.reset();
      onDone?.(result);
      void queries.invalidateQueries();
    },
    onError(error) {
      if (!isUnknownOutcome(error)) requestId.current = uuid();
      if (error instanceof Problem && error.figures.field) form.setFieldError(String(error.figures.field), true);
    },
  });

  return (
    <form onSubmit={form.onSubmit((values) => save.mutate(values))}>
      <Stack gap="sm">
        {entries.map(([name, field]) => (
          <FormInput key={name} name={name} field={field} form={form} />
        ))}
        <Warning>{save.error?.message}</Warning>
        <Button
          type="submit"
          variant="filled"
          loading={save.isPending}
          data-autofocus={entries.length === 0 || undefined}
          data-testid="submit"
        >
          {label}
        </Button>
      </Stack>
    </form>
  );
}

/** The approval in an answer, when the action needed or was one. */
export function approvalIn(result: unknown): Schemas['Approval'] | undefined {
  const answer = result as { approval?: Schemas['Approval']; proposedBy?: string };
  return answer.proposedBy ? (result as Schemas['Approval']) : (answer.approval ?? undefined);
}

export function fileBody(file: unknown): FormData {
  const body = new FormData();
  body.set('file', file as File);
  return body;
}
