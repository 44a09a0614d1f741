import { tomanInWords } from '@goldsilver/domain/format';
import { parseRial } from '@goldsilver/domain/typing';
import { FileInput, NativeSelect, PasswordInput, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { DayInput } from './day-input';
import { useFormat } from './use-format';

export interface FormField {
  label: string;
  /** `rial` and `whole` are read as people type them, and reach the server as plain digits. */
  kind?: 'text' | 'long' | 'code' | 'rial' | 'whole' | 'day' | 'file' | 'password';
  choices?: Record<string, string>;
  initial?: string | null;
  optional?: boolean;
  hint?: string;
}

export function FormInput({
  name,
  field,
  form,
}: {
  name: string;
  field: FormField;
  form: UseFormReturnType<Record<string, string>>;
}): ReactNode {
  const { language } = useFormat();
  const { label, kind, choices, optional, hint } = field;
  const value = form.values[name] ?? '';
  const amount = kind === 'rial' ? parseRial(value) : undefined;
  const props = {
    ...form.getInputProps(name),
    value,
    label,
    name,
    withAsterisk: !optional,
    description: amount?.ok ? tomanInWords(amount.value, language) : hint,
    inputWrapperOrder: ['label', 'input', 'description', 'error'] as 'label'[],
  };
  if (choices)
    return (
      <NativeSelect
        {...props}
        data={Object.entries(choices).map(([choice, text]) => ({ value: choice, label: text }))}
      />
    );
  if (kind === 'long') return <Textarea {...props} dir="auto" autosize minRows={3} maxRows={12} />;
  if (kind === 'day') return <DayInput {...props} onChange={(day) => form.setFieldValue(name, day)} />;
  if (kind === 'file') return <FileInput {...props} value={(value || null) as File | null} />;
  if (kind === 'password') return <PasswordInput {...props} dir="ltr" />;
  return <TextInput {...props} dir={kind && kind !== 'text' ? 'ltr' : 'auto'} autoComplete="off" />;
}
