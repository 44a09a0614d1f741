import { formatNumber } from '@goldsilver/domain/format';
import type { z } from 'zod';

const mustBe: Record<string, string> = {
  int: 'باید عدد صحیح باشد',
  number: 'باید عدد باشد',
  string: 'باید به صورت متن فرستاده شود',
  boolean: 'باید بله یا خیر باشد',
};

/** A lone Persian zero is only a dot. */
function figure(value: number | bigint): string {
  return Number(value) === 0 ? 'صفر' : formatNumber(value, 'fa');
}

function tooSmall({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): string {
  if (origin === 'string' || origin === 'array')
    return Number(minimum) === 1
      ? 'نباید خالی باشد'
      : `باید دست‌کم ${figure(minimum)} ${origin === 'string' ? 'نویسه' : 'مورد'} داشته باشد`;
  return inclusive ? `نباید کمتر از ${figure(minimum)} باشد` : `باید بیشتر از ${figure(minimum)} باشد`;
}

function tooBig({ origin, maximum, inclusive }: z.core.$ZodIssueTooBig): string {
  if (origin === 'string' || origin === 'array')
    return `نباید بیشتر از ${figure(maximum)} ${origin === 'string' ? 'نویسه' : 'مورد'} داشته باشد`;
  return inclusive ? `نباید بیشتر از ${figure(maximum)} باشد` : `باید کمتر از ${figure(maximum)} باشد`;
}

function causeOf(issue: z.core.$ZodIssue, given: unknown): string {
  const isChoice = issue.code === 'invalid_value' || (issue.code === 'invalid_union' && issue.discriminator);
  if (given === undefined || given === null) return isChoice ? 'را انتخاب کنید' : 'را وارد کنید';
  if (isChoice) return 'باید یکی از گزینه‌های مجاز باشد';
  if (issue.code === 'too_small') return tooSmall(issue);
  if (issue.code === 'too_big') return tooBig(issue);
  return (issue.code === 'invalid_type' && mustBe[issue.expected]) || 'معتبر نیست';
}

/** What is wrong with the value `given` for the field called `name`. Zod's own Persian names its types in English. */
export function persianFault(issue: z.core.$ZodIssue, name: string, given: unknown): string {
  return `«${name}» ${causeOf(issue, given)}.`;
}
