import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll } from 'vitest';

export interface MockCall {
  path: string;
  query: Record<string, string>;
  // biome-ignore lint/suspicious/noExplicitAny: a mock reads whatever the adapter sent
  body: any;
  headers: IncomingHttpHeaders;
}

/**
 * A provider on loopback. While `silent`, it does the work and then drops the answer.
 * `answer` gives JSON, a `Response` for another HTTP status, or undefined to leave the caller waiting.
 */
export function useMock(answer: (call: MockCall) => unknown) {
  const mock = { url: '', silent: false, calls: [] as MockCall[] };
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', mock.url);
    const sent = await text(request);
    const body = request.headers['content-type']?.includes('json')
      ? JSON.parse(sent)
      : Object.fromEntries(new URLSearchParams(sent));
    const call = { path: url.pathname, query: Object.fromEntries(url.searchParams), body, headers: request.headers };
    mock.calls.push(call);
    const json = answer(call);
    if (mock.silent) response.destroy();
    else if (json instanceof Response) response.writeHead(json.status).end(await json.text());
    else if (json !== undefined)
      response
        .setHeader('content-type', 'application/json')
        .end(typeof json === 'string' ? json : JSON.stringify(json));
  });
  beforeAll(async () => {
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    mock.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return mock;
}
