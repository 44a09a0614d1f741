import type { FastifyReply } from 'fastify';
import { customerCaller } from '../../ledger/index.ts';
import { withBrowserForms } from '../../platform/api/browser-forms.ts';
import { idParams } from '../../platform/api/fields.ts';
import { sendPage } from '../../platform/api/html-page.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { type Api, needsRequestId, originOf, route } from '../../platform/api/routes.ts';
import { countAttempt } from '../../platform/attempts.ts';
import { markup } from '../../platform/markup.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { depositSchema, depositView } from './deposit-view.ts';
import { operatorRoutes } from './operator-routes.ts';
import { gatewayOf, getDeposit } from './read-deposit.ts';
import { settleDeposit } from './settle-deposit.ts';
import { depositRequest, openPayment, startDeposit } from './start-deposit.ts';
import type { Deposit } from './tables.ts';

const passages = {
  out: { en: 'Go to the payment page', fa: 'رفتن به درگاه پرداخت' },
  back: { en: 'Return to the app', fa: 'بازگشت به برنامه' },
};

export function routes(api: Api, services: Services): void {
  const { db, clock, runner, config, log } = services;
  const response = { 200: depositSchema };

  /** A page rather than a redirect: gateways check that the payer comes from our site, and phones want a tap to open an app. */
  async function forward(
    reply: FastifyReply,
    deposit: Deposit,
    passage: keyof typeof passages,
    url: string,
  ): Promise<FastifyReply> {
    if (url.startsWith('/')) return reply.redirect(url, 303);
    const { language } = await getUser(db, deposit.user_id);
    const title = passages[passage][language];
    return sendPage(reply, {
      language,
      title,
      forwardTo: url,
      body: markup`<a class="button main" href="${url}">${title}</a>`,
    });
  }

  const goBack = (reply: FastifyReply, deposit: Deposit): Promise<FastifyReply> =>
    forward(reply, deposit, 'back', `${deposit.return_to === 'app' ? 'goldsilver://' : '/app/'}deposits/${deposit.id}`);

  api.post(
    '/deposits',
    route(
      'customer',
      'Start a deposit; send the payer to `redirectUrl`',
      { body: depositRequest, response },
      needsRequestId,
    ),
    async (request) => {
      const { id } = await runner.run(startDeposit, request.body, customerCaller(request));
      const origin = originOf(request, config);
      return depositView(await openPayment(services, id, origin), origin);
    },
  );

  api.get('/deposits/:id', route('customer', 'A deposit', { params: idParams, response }), async (request) =>
    depositView(await getOwned(db, 'deposits', request.params.id, request.customer.id), originOf(request, config)),
  );

  api.get(
    '/deposits/:id/pay',
    route('visitor', "Forwards the payer's browser to the gateway", { params: idParams }),
    async ({ params }, reply) => {
      const deposit = await getDeposit(db, params.id);
      const gateway = gatewayOf(services, deposit);
      return gateway && deposit.token && deposit.status === 'pending'
        ? forward(reply, deposit, 'out', gateway.payUrl(deposit.token))
        : goBack(reply, deposit);
    },
  );

  withBrowserForms(api, (forms) =>
    forms.route({
      ...route('visitor', "Where the gateway sends the payer back. It only prompts the server's own check", {
        params: idParams,
      }),
      method: ['GET', 'POST'],
      url: '/deposits/:id/callback',
      async handler({ params, query, body }, reply) {
        const deposit = await getDeposit(db, params.id);
        await countAttempt(db, { key: `callbacks ${deposit.id}`, most: 30, minutes: 10 }, clock.now());
        const fields = { ...(query as object), ...(body as object) };
        await settleDeposit(services, deposit, fields).catch((err) => log.warn({ err }, 'a deposit is still unknown'));
        return goBack(reply, deposit);
      },
    }),
  );

  operatorRoutes(api, services);
}
