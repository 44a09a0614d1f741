import { hash } from 'node:crypto';
import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { PaymentGateway } from './index.ts';

const TOKEN_MINUTES = 20;
const VERIFY_MINUTES = 30;
const VERIFIED = [0, 2];
const REVERSED = 5;
/**
 * Not found, or reversed: this receipt holds no money, but it may be a forgery and the real one still to come.
 * "Too late" (-6) is not among them, since an earlier verify whose answer was lost may have taken the money.
 */
const NO_MONEY = [-2, REVERSED];

const tokenAnswer = z.object({
  status: z.number(),
  token: z.string().optional(),
  errorCode: z.coerce.string().optional(),
});
const receiptAnswer = z.object({
  ResultCode: z.number(),
  TransactionDetail: z
    .object({ RefNum: z.string(), MaskedPan: z.string(), OrginalAmount: z.coerce.bigint() })
    .nullish(),
});

/** Saman. Its verify is tied to neither an order nor an amount, so the caller must compare both and spend a receipt once. */
export function sep(options: Connection & { terminalId: number }): PaymentGateway {
  const aboutReceipt = (step: string, RefNum: string): Promise<z.infer<typeof receiptAnswer>> =>
    callProvider('SEP', options, `/verifyTxnRandomSessionkey/ipg/${step}Transaction`, receiptAnswer, {
      json: { RefNum, TerminalNumber: options.terminalId },
    });

  return {
    name: 'sep',
    expiresAfterMinutes: TOKEN_MINUTES + VERIFY_MINUTES,
    payUrl: (token) => `${options.url}/OnlinePG/SendToken?token=${encodeURIComponent(token)}`,
    receiptIn: ({ RefNum }) => (typeof RefNum === 'string' && /^[ -~]{1,100}$/.test(RefNum) ? RefNum : undefined),
    async create({ depositId, amountRial, cardNumber, phone, callbackUrl }) {
      const json = {
        action: 'token',
        TerminalId: String(options.terminalId),
        Amount: Number(amountRial),
        ResNum: depositId,
        RedirectUrl: callbackUrl,
        CellNumber: phone,
        TokenExpiryInMin: TOKEN_MINUTES,
        HashedCardNumber: hash('md5', cardNumber).toUpperCase(),
      };
      const { status, token, errorCode } = await callProvider('SEP', options, '/onlinepg/onlinepg', tokenAnswer, {
        json,
      });
      if (status !== 1 || !token) throw new Error(`SEP refused the payment with code ${errorCode}`);
      return token;
    },
    async verify({ receipt }) {
      if (!receipt) return { state: 'open' };
      const { ResultCode, TransactionDetail: detail } = await aboutReceipt('Verify', receipt);
      if (NO_MONEY.includes(ResultCode)) return { state: 'open' };
      if (!VERIFIED.includes(ResultCode) || !detail) throw new Error(`SEP answered verify with code ${ResultCode}`);
      return { state: 'paid', receipt: detail.RefNum, amountRial: detail.OrginalAmount, maskedCard: detail.MaskedPan };
    },
    reverse: async ({ receipt }) =>
      receipt !== undefined && [...VERIFIED, REVERSED].includes((await aboutReceipt('Reverse', receipt)).ResultCode),
  };
}
