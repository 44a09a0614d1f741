import { formatDigits, type Text } from '@goldsilver/domain/format';
import type { Milligrams, Ppm, Rial } from '@goldsilver/domain/money';
import { z } from 'zod';
import { field, saying } from './api/fields.ts';
import type { Setting, SettingKind } from './settings.ts';

type Options = Partial<Pick<Setting, 'money' | 'needsConfirming'>>;

function define<Value>(
  kind: SettingKind,
  schema: z.ZodType<Value>,
  key: string,
  label: Text,
  initial: Setting['initial'],
  options: Options = {},
): Setting<Value> {
  return { kind, schema, key, label, initial, money: options.money ?? true, needsConfirming: options.needsConfirming };
}

/** Declares a setting by its key, label and initial value. A change needs a second operator unless `money` is false. */
export const setting = {
  rial: (key: string, label: Text, initial: string, options?: Options): Setting<Rial> =>
    define('rial', field.rialOrZero, key, label, initial, options),
  grams: (key: string, label: Text, initial: string, options?: Options): Setting<Milligrams> =>
    define('grams', field.grams, key, label, initial, options),
  time: (key: string, label: Text, initial: string, options?: Options): Setting<string> =>
    define('time', field.time, key, label, initial, options),
  boolean: (key: string, label: Text, initial: boolean, options?: Options): Setting<boolean> =>
    define('boolean', z.boolean(), key, label, initial, options),
  integer: (
    key: string,
    label: Text,
    initial: number,
    options: Options & { min: number; max: number },
  ): Setting<number> => define('integer', z.int().min(options.min).max(options.max), key, label, initial, options),
  percent(key: string, label: Text, initial: string, options: Options & { max: number }): Setting<Ppm> {
    const tooHigh = saying({
      en: `The most is ${options.max}%.`,
      fa: `حداکثر ${formatDigits(options.max, 'fa')} درصد است.`,
    });
    return define(
      'percent',
      field.percent.refine((ppm) => ppm <= options.max * 10_000, tooHigh),
      key,
      label,
      initial,
      options,
    );
  },
  choice: <Choice extends string>(
    key: string,
    label: Text,
    choices: readonly [Choice, ...Choice[]],
    options?: Options,
  ): Setting<Choice> => ({ ...define<Choice>('choice', z.enum(choices), key, label, choices[0], options), choices }),
  text: <Value>(
    key: string,
    label: Text,
    initial: string,
    schema: z.ZodType<Value>,
    options?: Options,
  ): Setting<Value> => define('text', schema, key, label, initial, options),
};
