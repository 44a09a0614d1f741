import { randomUUID } from 'node:crypto';
import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import pMap from 'p-map';
import { beforeAll, expect, test } from 'vitest';
import { address, form, sampleBar } from './api.ts';
import { photo } from './people.ts';
import { customerWithEverything, readRoutes } from './routes.ts';
import { brokenBodies, brokenHeaders, goodValue, spoiltValues } from './spoil-request.ts';
import { useServer } from './use-server.ts';

const server = useServer();
/** Moving the clock by centuries would leave the other routes nothing to work on. */
const SKIPPED = ['POST /sandbox/clock'];
let routes;
let owner;
let ids;
let samples;

beforeAll(async () => {
  routes = (await readRoutes(server)).filter(({ name }) => !SKIPPED.includes(name));
  const everything = await customerWithEverything(server);
  owner = everything.owner;
  const [now, bar, picture] = [await server.now(), await sampleBar(server), await photo()];
  ids = [...everything.owned, ['/products', bar.id], ['/chat', owner.id]];
  samples = [
    [/^(file|idCard|selfie)$/, picture],
    [/^cardId$/, owner.cardId],
    [/^productId$/, bar.id],
    [/^(id|upTo|cursor)$/, randomUUID()],
    [/Rial$|^amount$/, '6000000'],
    [/^(buy|sell|price)$/, 9_000_000],
    [/^(birthDate|day|from|to)$/, addDays(tehranDay(now), -1)],
    [/^date$/, addDays(tehranDay(now), 1)],
    [/^(at|slotAt)$/, now.toISOString()],
    [/^(pin|newPin|code)$/, owner.pin],
    [/assword$/, 'a long sample password'],
    [/^username$/, 'admin1'],
    [/^(fullName|name)$/, 'نمونه'],
    [/^nationalId$/, '7400001231'],
    [/^cardNumber$/, '6037997599999993'],
    [/^times$/, '10:00'],
    [/^key$/, 'dealer.name'],
  ];
});

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed();
const asForm = (value) =>
  form(
    Object.fromEntries(
      Object.entries(value ?? {}).map(([key, item]) => [key, Buffer.isBuffer(item) ? item : asText(item)]),
    ),
  );

/** The id of a real thing where there is one, so that a request gets past "not found". */
async function idFor(path, caller) {
  const list = path.slice(0, path.indexOf('/{id}'));
  if (list === '/operator/customers') return (await server.trader()).id;
  const known =
    list === '/me/devices' ? undefined : ids.find(([prefix]) => list.replace('/operator', '') === prefix)?.[1];
  return known ?? (await caller.send('GET', list)).body.items?.[0]?.id ?? randomUUID();
}

/** A good request, and all those that differ from it in one way. */
async function requestsFor({ method, path, operation }, caller) {
  const id = path.includes('{id}') && (await idFor(path, caller));
  const sample = (name, { type }) =>
    (name === 'id' && id) ||
    (samples.find(([pattern]) => pattern.test(name))?.[1] ??
      address[name] ??
      { integer: 1, boolean: true }[type] ??
      '1');
  const parameters = (place) => {
    const found = (operation.parameters ?? []).filter((parameter) => parameter.in === place);
    return {
      properties: Object.fromEntries(found.map(({ name, schema }) => [name, schema])),
      required: found.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const [type, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const parts = {
    properties: { path: parameters('path'), query: parameters('query'), ...(content && { body: content.schema }) },
    required: ['path', 'query', 'body'],
  };
  function spell(value) {
    const query = Object.entries(Object(value?.query)).map(([key, item]) => [key, asText(item)]);
    const url = `${path.replace(/\{(\w+)\}/g, (_match, key) => encodeURIComponent(asText(value?.path?.[key])))}?${new URLSearchParams(query)}`;
    return { url, body: type === 'multipart/form-data' ? asForm(value?.body) : value?.body, value };
  }

  const good = spell(goodValue(parts, sample));
  const spoilt = spoiltValues(parts, sample).map(spell);
  const twice = Object.keys(parts.properties.query.properties).map((name) => ({
    ...good,
    url: `${good.url}&${name}=1&${name}=2`,
  }));
  const raw =
    method === 'GET'
      ? []
      : brokenBodies.map(([contentType, bytes]) => ({ ...good, bytes, headers: { 'content-type': contentType } }));
  const distinct = new Map(spoilt.map((request) => [request.url + JSON.stringify(request.value?.body), request]));
  return {
    good,
    bad: [...distinct.values(), ...twice, ...raw, ...brokenHeaders.map((headers) => ({ ...good, headers }))],
  };
}

/** Routes that act on the account itself get a new one, which they may freeze or sign out. */
function callerOf(path) {
  if (path.startsWith('/operator')) return server.operator();
  if (path === '/kyc') return server.trader({ kyc: 'none' });
  return /^\/(me|auth|recovery)\b/.test(path) ? server.trader() : owner;
}

test('no malformed request to any route gives a 500, or a refusal without a code and a reason', {
  timeout: 900_000,
}, async () => {
  const [faults, badAlready] = [[], []];
  let count = 0;
  for (const route of routes) {
    await server.price();
    const caller = await callerOf(route.path);
    const { good, bad } = await requestsFor(route, caller);
    async function send({ url, body, bytes, headers, value }) {
      const answer = await caller.send(route.method, url, bytes === undefined ? body : new Blob([bytes]), headers);
      const { status, code, detail } = answer.body ?? {};
      if (answer.status >= 500 || (answer.status >= 400 && !(status && code && detail)))
        faults.push(
          `${answer.status} ${route.method} ${url.slice(0, 120)} ${JSON.stringify([headers, value?.body]).slice(0, 200)}`,
        );
      count++;
      return answer;
    }
    await pMap(bad, send, { concurrency: 4 });
    const { status, body } = await send(good);
    if (status === 400) badAlready.push(`${route.name} ${body.field}`);
  }
  expect(faults).toEqual([]);
  // Else the others would be refused for the same fault, and prove nothing.
  expect(badAlready.filter((line) => !/(import|video) file$/.test(line))).toEqual([]);
  expect(count).toBeGreaterThan(8_000);
});

test('no cell of any import gives a 500', async () => {
  const admin = await server.operator();
  const cells = spoiltValues({ type: 'string' }, () => '').map((value) => asText(value).replaceAll(',', ''));
  const imports = routes.filter(({ method, path }) => method === 'POST' && path.endsWith('/import'));
  expect(imports.length).toBeGreaterThan(4);
  for (const { path } of imports) {
    const [header, example] = parse(await admin.get(`${path}/template?format=csv`), { bom: true });
    // Each row has a key of its own, unless that is the cell being spoilt, so that none is dropped as a repeat.
    const rows = example.flatMap((_cell, place) =>
      [...cells, '\u0001'].map((cell, index) =>
        example.map((good) => good.replace(/^[A-Z]+-/, `$&${place}-${index}-`)).with(place, cell),
      ),
    );
    const { status, body } = await admin.send('POST', path, form({ file: Buffer.from(stringify([header, ...rows])) }));
    expect([path, status, body.rowCount + body.problemCount]).toEqual([path, 200, rows.length]);
  }
  const [proposal] = (await admin.get('/operator/approvals')).items;
  expect((await server.approve(proposal)).kind).toBe('vault.move');
});

test('no value of any setting gives a 500', async () => {
  const admin = await server.operator();
  const values = ['string', 'integer'].flatMap((type) => spoiltValues({ type }, () => ''));
  for (const { key } of server.services.features.flatMap(({ settings }) => settings ?? [])) {
    const answers = await pMap(values, (value) => admin.send('PUT', `/operator/settings/${key}`, { value }), {
      concurrency: 4,
    });
    expect([key, values.filter((_value, index) => answers[index].status >= 500)]).toEqual([key, []]);
  }
});
