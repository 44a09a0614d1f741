import { hash, randomInt } from 'node:crypto';
import type { MockCall } from './mock-provider.ts';

/** A payment as the bank sees it. */
export interface MockPayment {
  token: string;
  amount: number;
  restriction: string;
  paid?: { amount: number; card: string; receipt: string };
  declined?: boolean;
  verified?: boolean;
  reversed?: boolean;
  /** SEP's thirty minutes for verifying have passed. */
  tooLate?: boolean;
}

export const payments = new Map<string, MockPayment>();

const newNumber = (): string => String(randomInt(1e11, 1e12));
const find = (match: (payment: MockPayment) => boolean): MockPayment | undefined => [...payments.values()].find(match);

function open(orderId: string, amount: number, restriction: string, token = newNumber()): string {
  payments.set(orderId, { token, amount, restriction });
  return token;
}

function zarinpal({ path, body }: MockCall): unknown {
  const ok = (data: object) => ({ data: { code: 100, ...data }, errors: [] });
  const error = (code: number) =>
    Response.json({ data: [], errors: { code, message: 'error', validations: [] } }, { status: 422 });
  if (path.endsWith('request.json'))
    return body.currency === 'IRR'
      ? ok({
          authority: open(
            body.metadata.order_id,
            body.amount,
            body.metadata.card_pan,
            `A${newNumber().padStart(35, '0')}`,
          ),
        })
      : error(-9);
  const payment = find(({ token }) => token === body.authority);
  if (!payment) return error(-54);
  if (path.endsWith('inquiry.json'))
    return ok({
      status: payment.declined ? 'FAILED' : !payment.paid ? 'IN_BANK' : payment.verified ? 'VERIFIED' : 'PAID',
    });
  if (!payment.paid) return error(-51);
  if (path.endsWith('reverse.json')) return ok(Object.assign(payment, { reversed: true }) && {});
  if (payment.paid.amount !== body.amount) return error(-50);
  const code = payment.verified ? 101 : 100;
  payment.verified = true;
  return `{"data":{"code":${code},"ref_id":9007199${payment.paid.receipt},"card_pan":"${payment.paid.card}"},"errors":[]}`;
}

function sep({ path, body }: MockCall): unknown {
  if (path === '/onlinepg/onlinepg')
    return body.action === 'token'
      ? { status: 1, token: open(body.ResNum, body.Amount, body.HashedCardNumber) }
      : { status: -1, errorCode: 5 };
  const payment = find(({ paid }) => paid?.receipt === body.RefNum);
  if (!payment?.paid) return { ResultCode: -2, Success: false, TransactionDetail: null };
  if (payment.reversed || payment.tooLate)
    return { ResultCode: payment.reversed ? 5 : -6, Success: false, TransactionDetail: null };
  const ResultCode = payment.verified ? 2 : 0;
  Object.assign(payment, path.endsWith('ReverseTransaction') ? { reversed: true } : { verified: true });
  return {
    ResultCode,
    Success: true,
    TransactionDetail: { RefNum: body.RefNum, MaskedPan: payment.paid.card, OrginalAmount: payment.paid.amount },
  };
}

function zibal({ path, body }: MockCall): unknown {
  if (path === '/v1/request')
    return { result: 100, trackId: Number(open(body.orderId, body.amount, body.allowedCards[0])) };
  const payment = find(({ token }) => token === String(body.trackId));
  if (!payment) return { result: 203 };
  if (path === '/v1/verify') {
    if (!payment.paid || payment.verified) return { result: payment.verified ? 201 : 202 };
    payment.verified = true;
  }
  return {
    result: 100,
    status: payment.declined ? 3 : !payment.paid ? -1 : payment.verified ? 1 : 2,
    amount: payment.paid?.amount ?? payment.amount,
    cardNumber: payment.paid?.card,
  };
}

/** Each gateway's documented wire format: its answers, the form of its card restriction, and its callback. */
export const gatewayMocks = {
  zarinpal: {
    answer: zarinpal,
    restriction: (card: string) => card,
    callback: ({ token }: MockPayment) => ({ method: 'GET', fields: { Authority: token, Status: 'OK' } }),
  },
  sep: {
    answer: sep,
    restriction: (card: string) => hash('md5', card).toUpperCase(),
    callback: ({ token, paid }: MockPayment) => ({
      method: 'POST',
      fields: { Token: token, State: 'OK', Status: '2', RefNum: paid?.receipt ?? 'forged' },
    }),
  },
  zibal: {
    answer: zibal,
    restriction: (card: string) => card,
    callback: ({ token }: MockPayment) => ({ method: 'GET', fields: { trackId: token, success: '1', status: '2' } }),
  },
};

export function pay(depositId: string, paid: { amount: number; card: string }): void {
  Object.assign(payments.get(depositId) ?? {}, { paid: { ...paid, receipt: newNumber() } });
}
