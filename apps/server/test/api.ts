import { randomUUID } from 'node:crypto';

export interface Answer {
  status: number;
  // biome-ignore lint/suspicious/noExplicitAny: tests read answers freely and assert on what they find
  body: any;
  bytes: Buffer;
  headers: Headers;
}

export interface Identity {
  token?: string;
  pin?: string;
}

export type Api = ReturnType<typeof apiAt>;
export type Trader = Api & { id: string; phone: string; token: string; pin: string; cardId: string };
export type Operator = Api & { id: string; token: string };

/** Calls the API as one person. Each request gets a fresh request id and the right PIN unless `headers` says otherwise. */
export function apiAt(url: string, { token, pin }: Identity = {}) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams || body instanceof Blob);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        'idempotency-key': randomUUID(),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(pin && { 'x-pin': pin }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: json ? JSON.parse(bytes.toString()) : bytes.toString(),
      bytes,
      headers: response.headers,
    };
  }

  async function succeed(method: string, path: string, body?: unknown): Promise<Answer['body']> {
    const answer = await send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} answered ${answer.status}: ${answer.bytes}`);
    return answer.body;
  }

  return {
    send,
    /** These give the body, and throw on a refusal. */
    get: (path: string) => succeed('GET', path),
    post: (path: string, body?: unknown) => succeed('POST', path, body),
    put: (path: string, body?: unknown) => succeed('PUT', path, body),
    delete: (path: string) => succeed('DELETE', path),
    /** The problem that a POST is expected to give. */
    async refused(path: string, body?: unknown, headers?: Record<string, string>): Promise<Answer['body']> {
      const answer = await send('POST', path, body, headers);
      if (answer.status < 400) throw new Error(`POST ${path} was not refused: ${answer.bytes}`);
      return answer.body;
    },
  };
}

export function form(fields: Record<string, string | Buffer>): FormData {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') data.set(name, value);
    else data.set(name, new Blob([new Uint8Array(value)]), name);
  }
  return data;
}

/** The sandbox's own routes, as a test uses them. */
export function sandboxAt(url: string) {
  const visitor = apiAt(url);
  async function operator(role = 'admin'): Promise<Operator> {
    const made = await visitor.post('/sandbox/operators', { role });
    return { ...apiAt(url, made), ...made };
  }
  const now = async (): Promise<Date> => new Date((await visitor.get('/prices')).now);
  const moveClock = (to: string | Date) => visitor.post('/sandbox/clock', { now: to });
  async function approve(approval: { id: string }) {
    return (await operator()).post(`/operator/approvals/${approval.id}/approve`);
  }

  return {
    url,
    visitor,
    operator,
    now,
    moveClock,
    /** Has a second operator approve a proposal. */
    approve,
    async trader(options: object = {}): Promise<Trader> {
      const made = await visitor.post('/sandbox/traders', options);
      return { ...apiAt(url, made), ...made };
    },
    price: (buy = 9_000_000, sell = 8_950_000, metal = 'gold') => visitor.post('/sandbox/prices', { metal, buy, sell }),
    passSeconds: async (seconds: number) => moveClock(new Date((await now()).getTime() + seconds * 1_000)),
    async setting(key: string, value: unknown): Promise<void> {
      const { approval } = await (await operator()).put(`/operator/settings/${key}`, { value });
      if (approval) await approve(approval);
    },
  };
}

export type Sandbox = ReturnType<typeof sandboxAt>;

export function order(side: string, amount: object, metal = 'gold') {
  return { metal, side, type: 'limitPrice' in amount ? 'limit' : 'market', ...amount };
}

/** A trader's wallet and gold, in one line for a test to compare. */
export async function balances(trader: Api) {
  const { wallet, holdings } = await trader.get('/portfolio');
  return {
    rial: wallet.balanceRial,
    lockedRial: wallet.lockedRial,
    gold: holdings[0].grams,
    lockedGold: holdings[0].lockedGrams,
  };
}

export function withId(requestId = randomUUID()) {
  return { 'idempotency-key': requestId };
}

export function tally(values: unknown[]) {
  return Object.fromEntries([...Map.groupBy(values, String)].map(([value, same]) => [value, same.length]));
}

export const address = {
  recipient: 'گیرندهٔ نمونه',
  phone: '09000000009',
  province: 'تهران',
  city: 'تهران',
  line: 'خیابان نمونه، پلاک ۱',
  postalCode: '1234567890',
};

/** The sample store's 1 g gold bar. */
export async function sampleBar({ visitor }: Sandbox) {
  return (await visitor.get('/products')).items.find(
    ({ weightGrams }: { weightGrams: string }) => weightGrams === '1.000',
  );
}
