import { describe, expect, test } from 'vitest';
import { useMock } from '../../../test/mock-provider.ts';
import { sep } from './sep.ts';
import { zarinpal } from './zarinpal.ts';
import { zibal } from './zibal.ts';

let answers = [];
const mock = useMock(() => answers.shift());

const request = {
  depositId: 'deposit-1',
  amountRial: 50_000_000n,
  cardNumber: '6037991234567893',
  phone: '09121234567',
  callbackUrl: 'https://dealer.example/back',
};
const payment = { token: '77', amountRial: 50_000_000n, receipt: 'R/1+' };
const paid = { state: 'paid', amountRial: 50_000_000n, maskedCard: '603799******7893' };
const sent = () => mock.calls.map(({ path, body }) => [path, body]);

/** The adapter, against a gateway that gives these answers in turn and then hangs. */
function answering(adapter, ...inTurn) {
  answers = inTurn;
  mock.calls.length = 0;
  const timeoutMs = inTurn.length > 0 ? undefined : 100;
  return adapter({ url: mock.url, timeoutMs, merchantId: 'm', merchant: 'm', terminalId: 1234 });
}

const stateOf = (gateway) =>
  gateway.verify(payment).then(
    ({ state }) => state,
    () => 'unknown',
  );

describe('ZarinPal', () => {
  const ok = (data) => ({ data: { code: 100, ...data }, errors: [] });
  const error = (code) => Response.json({ data: [], errors: { code, message: '', validations: [] } }, { status: 422 });

  test('asks for rials from one card, and leaves verifying to us', async () => {
    const gateway = answering(zarinpal, ok({ authority: 'A1' }));
    expect(gateway.payUrl(await gateway.create(request))).toBe(`${mock.url}/pg/StartPay/A1`);
    expect(sent()).toEqual([
      [
        '/pg/v4/payment/request.json',
        {
          merchant_id: 'm',
          amount: 50_000_000,
          currency: 'IRR',
          description: 'واریز به کیف پول',
          callback_url: 'https://dealer.example/back',
          metadata: { mobile: '09121234567', order_id: 'deposit-1', card_pan: '6037991234567893', auto_verify: false },
        },
      ],
    ]);
  });

  test.each([100, 101])('verify code %d is paid, with every digit of a long receipt', async (code) => {
    const verified = `{"data":{"code":${code},"ref_id":9007199254740993,"card_pan":"603799******7893"},"errors":[]}`;
    expect(await answering(zarinpal, ok({ status: 'PAID' }), verified).verify(payment)).toEqual({
      ...paid,
      receipt: '9007199254740993',
    });
    expect(sent()[1]).toEqual([
      '/pg/v4/payment/verify.json',
      { merchant_id: 'm', authority: '77', amount: 50_000_000 },
    ]);
  });

  test.each([
    ['IN_BANK', 'open'],
    ['FAILED', 'failed'],
    ['REVERSED', 'failed'],
  ])('status %s is %s', async (status, state) => {
    expect(await stateOf(answering(zarinpal, ok({ status })))).toBe(state);
  });

  test.each([
    [-50, 'wrong_amount'],
    [-52, 'unknown'],
    [-10, 'unknown'],
    [-12, 'unknown'],
  ])('verify code %d is %s', async (code, state) => {
    expect(await stateOf(answering(zarinpal, ok({ status: 'PAID' }), error(code)))).toBe(state);
  });

  test('a refusal names its code, and a late reversal is not done', async () => {
    await expect(answering(zarinpal, error(-41)).create(request)).rejects.toThrow('code -41');
    expect(await answering(zarinpal, error(-63)).reverse(payment)).toBe(false);
  });
});

describe('SEP', () => {
  test("asks for a token with the MD5 of the customer's card", async () => {
    const gateway = answering(sep, { status: 1, token: 't/1' });
    expect(gateway.payUrl(await gateway.create(request))).toBe(`${mock.url}/OnlinePG/SendToken?token=t%2F1`);
    expect(sent()).toEqual([
      [
        '/onlinepg/onlinepg',
        {
          action: 'token',
          TerminalId: '1234',
          Amount: 50_000_000,
          ResNum: 'deposit-1',
          RedirectUrl: 'https://dealer.example/back',
          CellNumber: '09121234567',
          TokenExpiryInMin: 20,
          HashedCardNumber: '26D9BCCFC865AA374BFE4E9D63F45D7C',
        },
      ],
    ]);
  });

  test.each([0, 2])('verify code %d is paid', async (ResultCode) => {
    const TransactionDetail = { RefNum: 'R/1+', MaskedPan: '603799******7893', OrginalAmount: 50_000_000 };
    expect(await answering(sep, { ResultCode, TransactionDetail }).verify(payment)).toEqual({
      ...paid,
      receipt: 'R/1+',
    });
    expect(sent()).toEqual([
      ['/verifyTxnRandomSessionkey/ipg/VerifyTransaction', { RefNum: 'R/1+', TerminalNumber: 1234 }],
    ]);
  });

  test.each([
    [-2, 'open'],
    [5, 'open'],
    [-6, 'unknown'],
    [-104, 'unknown'],
    [-106, 'unknown'],
  ])('verify code %d is %s', async (ResultCode, state) => {
    expect(await stateOf(answering(sep, { ResultCode, Success: false, TransactionDetail: null }))).toBe(state);
  });

  test('a refusal names its code, and a late reversal is not done', async () => {
    await expect(answering(sep, { status: -1, errorCode: '8' }).create(request)).rejects.toThrow('code 8');
    expect(await answering(sep, { ResultCode: -6 }).reverse(payment)).toBe(false);
  });
});

describe('Zibal', () => {
  const verified = { result: 100, status: 1, amount: 50_000_000, cardNumber: '603799******7893' };

  test('asks for a payment from one card', async () => {
    const gateway = answering(zibal, { result: 100, trackId: 77 });
    expect(gateway.payUrl(await gateway.create(request))).toBe(`${mock.url}/start/77`);
    expect(sent()).toEqual([
      [
        '/v1/request',
        {
          merchant: 'm',
          amount: 50_000_000,
          callbackUrl: 'https://dealer.example/back',
          orderId: 'deposit-1',
          mobile: '09121234567',
          allowedCards: ['6037991234567893'],
        },
      ],
    ]);
  });

  test('when another callback verified first, the inquiry gives the details', async () => {
    const gateway = answering(zibal, { result: 100, status: 2 }, { result: 201 }, verified);
    expect(await gateway.verify(payment)).toEqual({ ...paid, receipt: '77' });
    expect(sent().map(([path]) => path)).toEqual(['/v1/inquiry', '/v1/verify', '/v1/inquiry']);
  });

  test.each([
    [{ result: 100, status: -1 }, 'open'],
    [{ result: 100, status: 3 }, 'failed'],
    [{ result: 100, status: 18 }, 'failed'],
    [{ result: 100, status: -2 }, 'unknown'],
    [{ ...verified, result: 102 }, 'unknown'],
  ])('%j is %s', async (answer, state) => {
    expect(await stateOf(answering(zibal, answer))).toBe(state);
  });

  test('a refusal names its result', async () => {
    await expect(answering(zibal, { result: 113 }).create(request)).rejects.toThrow('result 113');
  });
});

const adapters = Object.entries({ ZarinPal: zarinpal, SEP: sep, Zibal: zibal });

test.each(adapters)("a proxy's error page in front of %s leaves the outcome unknown", async (name, adapter) => {
  const gateway = answering(adapter, new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await expect(gateway.verify(payment)).rejects.toThrow(`${name} gave no usable answer (SyntaxError)`);
});

test.each(adapters)('%s times out', async (name, adapter) => {
  await expect(answering(adapter).verify(payment)).rejects.toThrow(`${name} gave no usable answer (TimeoutError)`);
});
