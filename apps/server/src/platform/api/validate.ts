import type { Text } from '@goldsilver/domain/format';
import type { z } from 'zod';
import { invalidRequest, type Refusal } from '../refusal.ts';
import { fieldNames } from './field-names.ts';
import { persianFault } from './persian-fault.ts';

const MALFORMED = 'اطلاعات درخواست ناقص یا نادرست است.';

function describe(issue: z.core.$ZodIssue, field: string, data: unknown, names: typeof fieldNames): Text {
  if (issue.code === 'custom' && issue.params?.text) return issue.params.text as Text;
  const name = names[issue.path.findLast((key) => typeof key === 'string') ?? ''];
  const given = issue.path.reduce((parent, key) => Object(parent)[key], data);
  return { en: `${field}: ${issue.message}`, fa: name ? persianFault(issue, name, given) : MALFORMED };
}

/** The parsed value, or a refusal that names the first field at fault. `names` are the fields' Persian names. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  whole = 'body',
  names = fieldNames,
): { value: Value } | { error: Refusal } {
  const result = schema.safeParse(data);
  if (result.success) return { value: result.data };
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || whole;
  return { error: invalidRequest(field, issue ? describe(issue, field, data, names) : { en: field, fa: MALFORMED }) };
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, data: unknown, names = fieldNames): Value {
  const result = validate(schema, data, 'body', names);
  if ('error' in result) throw result.error;
  return result.value;
}
