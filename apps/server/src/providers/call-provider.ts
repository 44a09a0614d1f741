import type { z } from 'zod';
import { ProviderFault } from './provider-fault.ts';

export interface Connection {
  url: string;
  timeoutMs?: number;
}

interface Call {
  json?: object;
  form?: Record<string, string>;
  headers?: Record<string, string>;
}

/** By the name of the error that `fetch` throws. Any other comes from reading the answer. */
const persianCauses: Record<string, string> = {
  TimeoutError: 'سرویس‌دهنده در مهلت مقرر پاسخ نداد',
  TypeError: 'ارتباط با سرویس‌دهنده برقرار نشد',
};

/**
 * One call, read by `schema` whatever its HTTP status, since providers put their errors in the body.
 * It throws on silence or nonsense, and the error names only the provider: addresses and bodies hold keys and codes.
 */
export async function callProvider<Answer>(
  name: string,
  { url, timeoutMs = 10_000 }: Connection,
  path: string,
  schema: z.ZodType<Answer>,
  { json, form, headers }: Call = {},
): Promise<Answer> {
  try {
    const response = await fetch(url + path, {
      method: json || form ? 'POST' : 'GET',
      headers: { accept: 'application/json', ...(json && { 'content-type': 'application/json' }), ...headers },
      body: form ? new URLSearchParams(form) : JSON.stringify(json),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return schema.parse(JSON.parse(await response.text(), keepLongNumbers));
  } catch (error) {
    const cause = (error as Error).name;
    throw new ProviderFault({
      en: `${name} gave no usable answer (${cause})`,
      fa: persianCauses[cause] ?? 'پاسخ سرویس‌دهنده قابل استفاده نبود',
    });
  }
}

/** A receipt number can be too long for a JavaScript number. */
function keepLongNumbers(_key: string, value: unknown, context?: { source?: string }): unknown {
  return Number.isInteger(value) && !Number.isSafeInteger(value) ? context?.source : value;
}
