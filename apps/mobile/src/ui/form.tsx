import type { Parsed } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Field, type FieldProps, PinField } from './field';
import { useFormat } from './use-format';

interface Props<Values extends FieldValues> extends Omit<FieldProps, 'hint'> {
  control: Control<Values>;
  name: Path<Values>;
  /** The domain's own reader, which the server uses too. */
  parse?(text: string): Parsed<unknown>;
  hint?: string | ((text: string) => string | undefined);
  /** Tidies what is typed or pasted, before it is shown. */
  tidy?(text: string): string;
  optional?: boolean;
  pin?: boolean;
}

/** A field of a react-hook-form form. Its test id is its name. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  parse,
  hint,
  tidy,
  optional,
  pin,
  ...props
}: Props<Values>): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  function validate(text: string): string | true {
    if (!text?.trim()) return optional || t`Fill this in.`;
    const parsed = parse?.(text);
    return !parsed || parsed.ok || parsed.text[language];
  }
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [Input, value] = [pin ? PinField : Field, field.value ?? ''];
  return (
    <Input
      testID={name}
      {...props}
      value={value}
      ref={field.ref}
      onChangeText={(text) => field.onChange(tidy?.(text) ?? text)}
      onBlur={field.onBlur}
      hint={typeof hint === 'function' ? hint(value) : hint}
      error={fieldState.error?.message}
    />
  );
}
