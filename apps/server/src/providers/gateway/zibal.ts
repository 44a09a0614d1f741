import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { PaymentGateway } from './index.ts';

/** `result` is about the call, and `status` about the payment. */
const answer = z.object({
  result: z.number(),
  status: z.number().optional(),
  trackId: z.coerce.string().optional(),
  amount: z.coerce.bigint().optional(),
  cardNumber: z.string().nullish(),
});
const [WAITING, VERIFIED, PAID] = [-1, 1, 2];
const ALREADY_VERIFIED = 201;

export function zibal(options: Connection & { merchant: string }): PaymentGateway {
  async function call(step: string, json: object): Promise<z.infer<typeof answer>> {
    const found = await callProvider('Zibal', options, `/v1/${step}`, answer, {
      json: { merchant: options.merchant, ...json },
    });
    if (step === 'verify' && found.result === ALREADY_VERIFIED) return call('inquiry', json);
    if (found.result !== 100) throw new Error(`Zibal answered ${step} with result ${found.result}`);
    return found;
  }

  return {
    name: 'zibal',
    payUrl: (token) => `${options.url}/start/${token}`,
    async create({ depositId, amountRial, cardNumber, phone, callbackUrl }) {
      const { trackId } = await call('request', {
        amount: Number(amountRial),
        callbackUrl,
        orderId: depositId,
        mobile: phone,
        allowedCards: [cardNumber],
      });
      if (!trackId) throw new Error('Zibal gave no trackId');
      return trackId;
    },
    async verify({ token }) {
      const known = await call('inquiry', { trackId: token });
      if (known.status === WAITING) return { state: 'open' };
      if (known.status !== undefined && known.status > PAID) return { state: 'failed' };
      const { status, amount, cardNumber } = known.status === PAID ? await call('verify', { trackId: token }) : known;
      if (status !== VERIFIED || amount === undefined) throw new Error(`Zibal reports status ${status}`);
      // The bank's own reference can repeat between banks; the trackId cannot.
      return { state: 'paid', receipt: token, amountRial: amount, maskedCard: cardNumber ?? '' };
    },
  };
}
