import { signedText } from '@goldsilver/domain/confirmation';
import type { Language } from '@goldsilver/domain/format';
import { Problem } from './problem.ts';
import type { Answer, Input, Method, PathFor } from './routes.ts';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

const noAnswer = {
  en: 'The server did not answer. Check your connection and try again.',
  fa: 'پاسخی از سرور نرسید. اتصال خود را بررسی و دوباره تلاش کنید.',
};

/** What makes a request a command. Sending the same `requestId` again never does the work twice. */
export interface Proof {
  requestId: string;
  pin?: string;
  sign?(text: string): string;
}

export interface ApiOptions {
  baseUrl: string;
  language(): Language;
  token(): string | undefined;
  /** Called when the token is refused. It resolves to true once there is a fresh one to try. */
  renew(): Promise<boolean>;
}

export interface Call extends Partial<Proof> {
  path?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** The input can be left out when a route needs none. */
export type Arguments<Given> = object extends Given ? [input?: Given] : [input: Given];
type Caller<M extends Method> = <P extends PathFor<M>>(
  path: P,
  ...input: Arguments<Input<M, P> & Partial<Proof>>
) => Promise<Answer<M, P>>;

export type Api = { [M in Method]: Caller<M> } & {
  /** For files, pages and routes chosen at run time. It throws a `Problem` as the others do. */
  send(method: Method, path: string, call?: Call): Promise<Response>;
};

function addressOf(template: string, { path = {}, query = {} }: Call): string {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : [[name, String(value)]],
  );
  const address = template.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(path[name] ?? ''));
  return given.length > 0 ? `${address}?${new URLSearchParams(given)}` : address;
}

/** It calls `fetch` with a plain address and body, since a signature covers those exact bytes. */
export function createApi({ baseUrl, language, token, renew }: ApiOptions): Api {
  const unanswered = (): Problem => new Problem({ status: 0, code: 'no_answer', detail: noAnswer[language()] });

  async function send(method: Method, template: string, call: Call = {}, renewed = false): Promise<Response> {
    const { body, requestId, pin, sign } = call;
    const [path, bearer] = [addressOf(template, call), token()];
    const isForm = body instanceof FormData;
    const json = isForm || body === undefined ? '' : JSON.stringify(body);
    const headers = {
      'accept-language': language(),
      ...(json && { 'content-type': 'application/json' }),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(requestId && { 'idempotency-key': requestId }),
      ...(pin && { 'x-pin': pin }),
      ...(requestId && sign && { 'x-signature': sign(signedText({ method, path, requestId, body: json })) }),
    };
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), isForm ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers,
      body: isForm ? body : json || undefined,
      signal: abort.signal,
    })
      .catch(() => Promise.reject(unanswered()))
      .finally(() => clearTimeout(timer));
    if (response.ok) return response;

    // Anything else is a proxy speaking, and says nothing of what the server did.
    if (!response.headers.get('content-type')?.includes('problem+json')) throw unanswered();
    const problem = new Problem(await response.json());
    if (problem.code === 'unauthenticated' && bearer && !renewed && template !== '/auth/refresh' && (await renew()))
      return send(method, template, call, true);
    throw problem;
  }

  const json = (method: Method) => async (path: string, call?: Call) =>
    (await send(method, path, call)).json().catch(() => Promise.reject(unanswered()));
  return { send, get: json('get'), post: json('post'), put: json('put'), delete: json('delete') } as Api;
}
