import { z } from 'zod';
import { readTotals } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { type Api, type Role, roles, route } from '../../platform/api/routes.ts';
import type { Alert, Queue, Services } from '../feature.ts';
import { coverSchema, coverView } from '../vault/index.ts';
import { readDailyTrading } from './daily-trading.ts';

const attentionSchema = z.object({
  queues: z.array(z.object({ name: z.string(), label: wire.text, count: z.int(), oldestAt: wire.instant.nullable() })),
  alerts: z.array(z.object({ name: z.string(), page: z.string(), text: wire.text })),
});

const todaySchema = z.object({
  days: z.array(z.object({ day: wire.day, volumeRial: wire.rial, commissionRial: wire.rial })),
  metalCover: coverSchema,
  cashCover: z.object({ bankRial: wire.rial, gatewayRial: wire.rial, owedRial: wire.rial }),
});

export async function readAttention(
  services: Services,
  role: Role,
): Promise<{ queues: (Pick<Queue, 'name' | 'label'> & Awaited<ReturnType<Queue['measure']>>)[]; alerts: Alert[] }> {
  const queues = services.features
    .flatMap((feature) => feature.queues ?? [])
    .filter((queue) => role === 'admin' || queue.roles.includes(role));
  const alerts =
    role === 'admin' || role === 'finance' ? services.features.map((feature) => feature.alerts?.(services) ?? []) : [];
  const [measured, raised] = await Promise.all([
    Promise.all(queues.map(async ({ name, label, measure }) => ({ name, label, ...(await measure(services)) }))),
    Promise.all(alerts),
  ]);
  return { queues: measured, alerts: raised.flat() };
}

export function todayRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/operator/attention',
    route(roles, "This role's queues, and what is wrong now", { response: { 200: attentionSchema } }),
    async ({ operator }) => {
      const { queues, alerts } = await readAttention(services, operator.role);
      return { alerts, queues: queues.map((queue) => ({ ...queue, oldestAt: queue.oldestAt?.toISOString() ?? null })) };
    },
  );

  api.get(
    '/operator/today',
    route(['finance'], 'Volume, commission and cover', { response: { 200: todaySchema } }),
    async () => {
      const [days, metalCover, total] = await Promise.all([
        readDailyTrading(db, clock.now()),
        coverView(services),
        readTotals(db),
      ]);
      const cashCover = {
        bankRial: String(-total('bank', 'rial')),
        gatewayRial: String(-total('gateway', 'rial')),
        owedRial: String(total('wallet', 'rial') + total('paya', 'rial')),
      };
      return { days, metalCover, cashCover };
    },
  );
}
