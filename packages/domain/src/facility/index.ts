import { addJalaliMonths, type Day } from '../calendar/index.ts';
import type { Rial } from '../money/index.ts';

export const termsInMonths = [3, 6, 12] as const;

export interface Instalment {
  dueDate: Day;
  amountRial: Rial;
}

/** No interest: the instalments add up to the principal, and the last takes the remainder. */
export function instalmentSchedule(principalRial: Rial, months: number, approvedOn: Day): Instalment[] {
  const share = principalRial / BigInt(months);
  return Array.from({ length: months }, (_, index) => ({
    dueDate: addJalaliMonths(approvedOn, index + 1),
    amountRial: index < months - 1 ? share : principalRial - share * BigInt(months - 1),
  }));
}
