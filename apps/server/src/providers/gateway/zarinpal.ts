import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { PaymentGateway } from './index.ts';

const WRONG_AMOUNT = -50;

const fields = z.object({
  code: z.number(),
  authority: z.string().optional(),
  status: z.string().optional(),
  ref_id: z.coerce.string().nullish(),
  card_pan: z.string().nullish(),
});
/** Whichever of `data` and `errors` is unused is an empty array or object. */
const answer = z.union([
  z.object({ data: fields }).transform(({ data }) => data),
  z.object({ errors: fields }).transform(({ errors }) => errors),
]);

export function zarinpal(options: Connection & { merchantId: string }): PaymentGateway {
  const call = (step: string, json: object): Promise<z.infer<typeof fields>> =>
    callProvider('ZarinPal', options, `/pg/v4/payment/${step}.json`, answer, {
      json: { merchant_id: options.merchantId, ...json },
    });

  return {
    name: 'zarinpal',
    payUrl: (token) => `${options.url}/pg/StartPay/${token}`,
    async create({ depositId, amountRial, cardNumber, phone, callbackUrl }) {
      const metadata = { mobile: phone, order_id: depositId, card_pan: cardNumber, auto_verify: false };
      const { code, authority } = await call('request', {
        amount: Number(amountRial),
        currency: 'IRR',
        description: 'واریز به کیف پول',
        callback_url: callbackUrl,
        metadata,
      });
      if (code !== 100 || !authority) throw new Error(`ZarinPal refused the payment with code ${code}`);
      return authority;
    },
    async verify({ token: authority, amountRial }) {
      // Verify cannot tell a payer who is still at the bank from one who gave up, so the inquiry comes first.
      const { status } = await call('inquiry', { authority });
      if (status === 'IN_BANK') return { state: 'open' };
      if (status === 'FAILED' || status === 'REVERSED') return { state: 'failed' };
      const { code, ref_id, card_pan } = await call('verify', { authority, amount: Number(amountRial) });
      if (code === WRONG_AMOUNT) return { state: 'wrong_amount' };
      if ((code !== 100 && code !== 101) || !ref_id) throw new Error(`ZarinPal answered verify with code ${code}`);
      return { state: 'paid', receipt: ref_id, amountRial, maskedCard: card_pan ?? '' };
    },
    reverse: async ({ token }) => (await call('reverse', { authority: token })).code === 100,
  };
}
