import { tomanInWords } from '@goldsilver/domain/format';
import { parseRial } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { FileInput, NativeSelect, PasswordInput, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { DayInput } from './day-input';
import { LongInput } from './long-input';
import { useFormat } from './use-format';

export interface FormField {
  label: string;
  /** `rial` and `whole` are read as people type them, and reach the server as plain digits. */
  kind?: 'text' | 'long' | 'code' | 'rial' | 'whole' | 'day' | 'file' | 'password';
  choices?: Record<string, string>;
  /** Texts that a press adds to a long field. */
  suggestions?: readonly string[];
  /** Whether an amount whose unit another field chooses is in rials. */
  inRials?(values: Record<string, string>): boolean;
  initial?: string | null;
  /** `unmarked` where only the server knows whether it may be empty. */
  optional?: boolean | 'unmarked';
  hint?: string;
  autoComplete?: string;
}

interface Props {
  name: string;
  field: FormField;
  form: UseFormReturnType<Record<string, string>>;
}

export function FormInput({ name, field, form }: Props): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const { label, kind = 'text', choices, suggestions, optional, hint, autoComplete = 'off' } = field;
  const value = form.values[name] ?? '';
  const amount = kind === 'rial' || field.inRials?.(form.values) ? parseRial(value) : undefined;
  const set = (next: string): void => form.setFieldValue(name, next);
  const props = {
    ...form.getInputProps(name),
    value,
    name,
    label: optional === true ? t`${label} (optional)` : label,
    description: amount?.ok ? tomanInWords(amount.value, language) : hint,
    inputWrapperOrder: ['label', 'input', 'description', 'error'] as 'label'[],
    // A dialog focuses the first field that has this.
    'data-autofocus': true,
    'data-testid': `field-${name}`,
  };
  if (choices)
    return (
      <NativeSelect
        {...props}
        data={Object.entries(choices).map(([choice, text]) => ({ value: choice, label: text }))}
      />
    );
  switch (kind) {
    case 'long':
      return <LongInput {...props} suggestions={suggestions} onChange={set} />;
    case 'day':
      return <DayInput {...props} onChange={set} />;
    case 'file':
      return <FileInput {...props} placeholder={t`Choose a file`} value={(value || null) as File | null} />;
    case 'password':
      return (
        <PasswordInput
          {...props}
          autoComplete={autoComplete}
          visibilityToggleButtonProps={{ 'aria-label': t`Show the password`, 'data-testid': 'show-password' }}
        />
      );
    default:
      return <TextInput {...props} dir={kind === 'text' ? undefined : 'ltr'} autoComplete={autoComplete} />;
  }
}
