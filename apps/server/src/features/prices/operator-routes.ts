import { tehranDay } from '@goldsilver/domain/calendar';
import { metals } from '@goldsilver/domain/money';
import { z } from 'zod';
import { done, field, idParams, wire } from '../../platform/api/fields.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import { type Api, languageOf, route, type SignedInOperator } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { forbidden, notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { checkHistory, historyColumns, storeHistory } from './import-history.ts';
import { sourceOf } from './poll-feeds.ts';
import { offerPriceIn, PRICES_CHANGED } from './publish-price.ts';
import { haltScopes } from './tables.ts';

export const priceRecord = z.object({
  metal: field.metal,
  buy: field.price,
  sell: field.price,
  at: field.instant.optional(),
});
export const priceAnswer = { 200: z.object({ state: z.enum(['published', 'held']) }) };

const deskSchema = z.object({
  feeds: z.array(
    z.object({
      metal: wire.metal,
      source: z.string(),
      checkedAt: wire.instant.nullable(),
      changedAt: wire.instant.nullable(),
      problem: z.string().nullable(),
    }),
  ),
  held: z.array(
    z.object({
      id: wire.id,
      metal: wire.metal,
      buy: wire.price,
      sell: wire.price,
      lastSell: wire.price,
      at: wire.instant,
      typedBy: wire.id.nullable(),
    }),
  ),
  halts: z.array(z.object({ scope: z.enum(haltScopes), notice: wire.text })),
});

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock, settings, signals } = services;
  const scopeParams = z.object({ scope: z.enum(haltScopes) });

  async function change(
    operator: SignedInOperator,
    action: string,
    work: Parameters<typeof audited>[3],
  ): Promise<Record<string, never>> {
    await audited(services, operator, action, async (trx, now) => {
      await signals.send(trx, PRICES_CHANGED);
      return work(trx, now);
    });
    await signals.refresh(PRICES_CHANGED);
    return {};
  }

  api.post(
    '/operator/prices',
    route(['finance'], 'Publish a price, unless it jumps', { body: priceRecord, response: priceAnswer }),
    async ({ body, operator }) => {
      const result = { state: 'held' as 'held' | 'published' };
      await change(operator, 'prices.enter', async (trx) => {
        result.state = await offerPriceIn(trx, services, { ...body, typedBy: operator.id });
        return { subjectId: body.metal, after: { ...body, ...result } };
      });
      return result;
    },
  );

  api.get(
    '/operator/prices',
    route(['finance'], 'Feed health, held prices and halts', { response: { 200: deskSchema } }),
    async (request) => {
      const health = await db.selectFrom('feed_health').selectAll().execute();
      const held = await db.selectFrom('held_prices').selectAll().where('state', '=', 'held').execute();
      return {
        feeds: metals.map((metal) => {
          const row = health.find((candidate) => candidate.metal === metal);
          return {
            metal,
            source: settings.get(sourceOf[metal]),
            checkedAt: row?.checked_at.toISOString() ?? null,
            changedAt: row?.changed_at?.toISOString() ?? null,
            problem: (languageOf(request) === 'fa' ? row?.problem_fa : null) ?? row?.problem ?? null,
          };
        }),
        held: held.map((row) => ({
          id: row.id,
          metal: row.metal,
          buy: Number(row.buy),
          sell: Number(row.sell),
          lastSell: Number(row.last_sell),
          at: row.at.toISOString(),
          typedBy: row.typed_by,
        })),
        halts: await db.selectFrom('halts').selectAll().execute(),
      };
    },
  );

  api.post(
    '/operator/prices/held/:id',
    route(['finance'], 'Confirm or discard a held price', {
      params: idParams,
      body: z.object({ state: z.enum(['confirmed', 'discarded']) }),
      response: done,
    }),
    ({ params, body, operator }) =>
      change(operator, 'prices.review', async (trx) => {
        const held = await trx
          .updateTable('held_prices')
          .set(body)
          .where('id', '=', params.id)
          .where('state', '=', 'held')
          .returningAll()
          .executeTakeFirstOrThrow(notFound);
        if (held.typed_by === operator.id)
          throw forbidden({
            en: 'Another operator must review a price that you typed.',
            fa: 'قیمتی را که خودتان وارد کرده‌اید باید اپراتور دیگری بررسی کند.',
          });
        if (body.state === 'confirmed') await offerPriceIn(trx, services, { ...held, confirmed: true });
        return { subjectId: held.metal, before: { sell: held.last_sell }, after: held };
      }),
  );

  api.put(
    '/operator/halts/:scope',
    route(['finance'], 'Halt a metal, a side or a service, with a public notice', {
      params: scopeParams,
      body: z.object({ fa: field.text(300), en: field.text(300) }),
      response: done,
    }),
    ({ params, body, operator }) =>
      change(operator, 'prices.halt', async (trx, since) => {
        await trx
          .insertInto('halts')
          .values({ ...params, notice: body, since })
          .onConflict((conflict) => conflict.column('scope').doUpdateSet({ notice: body }))
          .execute();
        return { subjectId: params.scope, after: body };
      }),
  );

  api.delete(
    '/operator/halts/:scope',
    route(['finance'], 'End a halt', { params: scopeParams, response: done }),
    ({ params, operator }) =>
      change(operator, 'prices.resume', async (trx) => ({
        subjectId: params.scope,
        before: await trx.deleteFrom('halts').where('scope', '=', params.scope).returningAll().executeTakeFirst(),
      })),
  );

  importRoute(api, {
    url: '/operator/prices/import',
    roles: ['finance'],
    summary: 'Import daily price history',
    columns: historyColumns,
    check: (table) => checkHistory(table, tehranDay(clock.now()), services.settings),
    view: (row) => ({
      ...row,
      open: Number(row.open),
      high: Number(row.high),
      low: Number(row.low),
      close: Number(row.close),
    }),
    store: (rows, { operator }) =>
      change(operator, 'prices.import', async (trx) => {
        await storeHistory(trx, rows);
        return { after: { rows: rows.length } };
      }),
  });
}
