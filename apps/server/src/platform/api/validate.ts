import type { Text } from '@goldsilver/domain/format';
import { z } from 'zod';
import { invalidRequest, type Refusal } from '../refusal.ts';

const persian = z.locales.fa().localeError;

function describe(issue: z.core.$ZodIssue, field: string): Text {
  if (issue.code === 'custom' && issue.params?.text) return issue.params.text as Text;
  const fa = persian(issue as z.core.$ZodRawIssue);
  return { en: `${field}: ${issue.message}`, fa: `${typeof fa === 'string' ? fa : 'مقدار نامعتبر است'} (${field})` };
}

/** The parsed value, or a refusal that names the first field at fault. */
export function validate<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  whole = 'body',
): { value: Value } | { error: Refusal } {
  const result = schema.safeParse(data);
  if (result.success) return { value: result.data };
  // Parsed again to learn the input of each issue, which the Persian message names and valid requests need not pay for.
  const [issue] = schema.safeParse(data, { reportInput: true }).error?.issues ?? result.error.issues;
  const field = issue?.path.join('.') || whole;
  return { error: invalidRequest(field, issue ? describe(issue, field) : { en: field, fa: field }) };
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const result = validate(schema, data);
  if ('error' in result) throw result.error;
  return result.value;
}
