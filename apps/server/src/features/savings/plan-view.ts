import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { type Plan, planPeriods, planStates } from './tables.ts';

export const planSchema = z
  .object({
    id: wire.id,
    metal: wire.metal,
    amountRial: wire.rial,
    every: z.enum(planPeriods),
    nextOn: wire.day,
    state: z.enum(planStates),
    lastResult: z.enum(['bought', 'short']).nullable(),
  })
  .meta({ id: 'Plan' });
export type PlanView = z.infer<typeof planSchema>;

export function planView({ id, metal, amount_rial, every, next_on, state, last_result }: Plan): PlanView {
  return { id, metal, every, state, amountRial: String(amount_rial), nextOn: next_on, lastResult: last_result };
}
