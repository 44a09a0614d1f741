import { gramsFigure, moneyFigure, tomanInWords, unitNames } from '@goldsilver/domain/format';
import { parseGrams, parseRial, parseToman } from '@goldsilver/domain/typing';
import { type ReactNode, useState } from 'react';
import { Field, type FieldProps } from './field';
import { groupTyped, ungrouped } from './group-typed';
import { keepCaret } from './keep-caret';
import { useFormat } from './use-format';

export interface Amount {
  kind: 'money' | 'grams';
  text: string;
  /** Rials or milligrams; undefined while the text is empty, zero or unreadable. */
  value: bigint | undefined;
  error: string | undefined;
  type(text: string): void;
  set(value: bigint | undefined): void;
}

/** An amount as it is typed: grams, or money in the unit that the customer has chosen to see. */
export function useAmount(kind: Amount['kind']): Amount {
  const { language, unit } = useFormat();
  // Text typed in one unit is dropped when the unit changes, or it would be read tenfold.
  const [typed, setTyped] = useState({ text: '', unit });
  const text = typed.unit === unit ? typed.text : '';
  const type = (next: string): void => setTyped({ text: next, unit });
  const parsed = text.trim()
    ? (kind === 'grams' ? parseGrams : unit === 'toman' ? parseToman : parseRial)(text)
    : undefined;
  return {
    kind,
    text,
    type,
    value: (parsed?.ok && parsed.value) || undefined,
    error: parsed && !parsed.ok ? parsed.text[language] : undefined,
    set: (value) =>
      type(
        value === undefined
          ? ''
          : kind === 'grams'
            ? ungrouped(gramsFigure(value, language))
            : moneyFigure(value, language, unit),
      ),
  };
}

export function AmountField({ amount, error, hint, ...props }: FieldProps & { amount: Amount }): ReactNode {
  const { language, unit } = useFormat();
  const isMoney = amount.kind === 'money';
  return (
    <Field
      numeric
      large
      inputMode={isMoney ? 'numeric' : 'decimal'}
      maxLength={24}
      end={unitNames[isMoney ? unit : 'gram'][language]}
      {...props}
      value={amount.text}
      onChange={isMoney ? keepCaret : undefined}
      onChangeText={(text) => amount.type(isMoney ? groupTyped(amount.text, text, language) : text)}
      hint={isMoney && amount.value ? tomanInWords(amount.value, language) : hint}
      error={amount.error ?? error}
    />
  );
}
